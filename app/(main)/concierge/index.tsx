import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RequestSummary } from '@/components/concierge/RequestSummary';
import { AddButton } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { listRequests } from '@/core/api/concierge';
import { usePages } from '@/hooks/useApi';

export default function ConciergeScreen() {
  const { t } = useTranslation();
  const requests = usePages(listRequests);
  const book = { label: t('concierge.book'), onPress: () => router.push('/concierge/new') };
  return (
    <Screen title={t('account.pages.concierge')} scroll={false}>
      <Loaded inset read={requests}>
        {(items) => (
          <>
            <List
              data={items}
              renderItem={({ item }) => (
                <Card onPress={() => router.push(`/concierge/${item.id}`)}>
                  <RequestSummary request={item} />
                </Card>
              )}
              onEndReached={requests.loadMore}
              ListEmptyComponent={
                <EmptyState
                  icon="concierge"
                  title={t('concierge.empty.title')}
                  message={t('concierge.empty.message')}
                  action={book}
                />
              }
            />
            {items.length > 0 && <AddButton {...book} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
