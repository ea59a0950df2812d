import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { setCheers, type CheersState, type FeedItem } from '@/core/api/feed';
import { call } from '@/services/api';
import { refreshReads } from '@/services/queries';
import { showFailure } from '@/services/toast';

export function CheersButton({ post }: { post: FeedItem }) {
  const { t } = useTranslation();
  const [{ cheered, cheersCount }, show] = useOptimistic<CheersState>(post);

  function toggle() {
    startTransition(async () => {
      show({ cheered: !cheered, cheersCount: cheersCount + (cheered ? -1 : 1) });
      await call(setCheers, { params: { id: post.id }, body: { cheered: !cheered } }).catch(
        showFailure,
      );
      await refreshReads();
    });
  }

  return (
    <Inline gap="md">
      <Chip icon="cheers" label={t('friends.feed.cheers')} selected={cheered} onPress={toggle} />
      {cheersCount > 0 && (
        <Text variant="label" color="goldText">
          {t('friends.feed.count', { count: cheersCount })}
        </Text>
      )}
    </Inline>
  );
}
