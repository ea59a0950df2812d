import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PostCard } from '@/components/feed/PostCard';
import { LoadedList } from '@/components/ui/LoadedList';
import { Screen } from '@/components/ui/Screen';
import { getFeed } from '@/core/api/feed';
import { usePages } from '@/hooks/useApi';

export default function FeedScreen() {
  const { t } = useTranslation();
  const feed = usePages(getFeed);
  const findFriends = {
    label: t('friends.feed.empty.action'),
    onPress: () => router.push('/friends'),
  };
  return (
    <Screen
      title={t('account.pages.feed')}
      right={{ icon: 'people', ...findFriends }}
      scroll={false}
    >
      <LoadedList
        read={feed}
        data={feed.data}
        skeletonHeight={160}
        renderItem={({ item }) => <PostCard post={item} />}
        refreshing={false}
        onRefresh={feed.refetch}
        empty={{
          icon: 'cheers',
          title: t('friends.feed.empty.title'),
          message: t('friends.feed.empty.message'),
          action: findFriends,
        }}
      />
    </Screen>
  );
}
