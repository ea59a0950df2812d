import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PostCard } from '@/components/feed/PostCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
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
      <Loaded inset read={feed} height={160}>
        {(posts) => (
          <List
            data={posts}
            renderItem={({ item }) => <PostCard post={item} />}
            onEndReached={feed.loadMore}
            refreshing={false}
            onRefresh={feed.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="cheers"
                title={t('friends.feed.empty.title')}
                message={t('friends.feed.empty.message')}
                action={findFriends}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
