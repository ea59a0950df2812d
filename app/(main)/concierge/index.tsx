import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RequestSummary } from '@/components/concierge/RequestSummary';
import { AddButton } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { LoadedList } from '@/components/ui/LoadedList';
import { Screen } from '@/components/ui/Screen';
import { listRequests } from '@/core/api/concierge';
import { usePages } from '@/hooks/useApi';

export default function ConciergeScreen() {
  const { t } = useTranslation();
  const requests = usePages(listRequests);
  const book = { label: t('concierge.book'), onPress: () => router.push('/concierge/new') };
  return (
    <Screen title={t('account.pages.concierge')} scroll={false}>
      <LoadedList
        read={requests}
        data={requests.data}
        renderItem={({ item }) => (
          <Card onPress={() => router.push(`/concierge/${item.id}`)}>
            <RequestSummary request={item} />
          </Card>
        )}
        empty={{
          icon: 'concierge',
          title: t('concierge.empty.title'),
          message: t('concierge.empty.message'),
          action: book,
        }}
      />
      {Boolean(requests.data?.length) && <AddButton {...book} />}
    </Screen>
  );
}
