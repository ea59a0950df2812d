import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Composer } from '@/components/concierge/Composer';
import { RequestDetails } from '@/components/concierge/RequestDetails';
import { Thread } from '@/components/concierge/Thread';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { getRequest } from '@/core/api/concierge';
import { useRead } from '@/hooks/useApi';

export default function RequestScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(getRequest, { params: { id } });
  const page = useRef<ScrollView>(null);
  return (
    <Screen
      title={t('concierge.request.title')}
      scroll={false}
      footer={read.data && <Composer requestId={id} />}
    >
      <Loaded inset read={read}>
        {(request) => (
          <ScrollView
            ref={page}
            tabIndex={0}
            contentContainerStyle={styles.content}
            onContentSizeChange={() => page.current?.scrollToEnd({ animated: false })}
          >
            <RequestDetails request={request} />
            <Thread messages={request.messages} />
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.gutter, gap: space.section } });
