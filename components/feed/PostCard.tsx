import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Medal } from '@/components/badges/Medal';
import { CheersButton } from '@/components/feed/CheersButton';
import { Avatar } from '@/components/friends/Avatar';
import { EntrySummary } from '@/components/journal/EntryCard';
import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/theme';
import type { FeedItem } from '@/core/api/feed';
import { useUser } from '@/hooks/useUser';
import { dotted, formatDay, formatMoment } from '@/i18n/formats';

export function PostCard({ post }: { post: FeedItem }) {
  const { t } = useTranslation();
  const isOwn = post.actor.id === useUser().id;
  const day = post.type === 'checkIn' ? formatDay(post.date) : formatMoment(post.createdAt, 'date');
  return (
    <View role="article">
      <Card>
        <Inline gap="md">
          <Avatar name={post.actor.displayName} />
          <Column grow gap="xxs">
            <Text variant="strong">{isOwn ? t('friends.feed.you') : post.actor.displayName}</Text>
            <Text variant="caption">{dotted([t(`friends.feed.did.${post.type}`), day])}</Text>
          </Column>
        </Inline>
        <Subject post={post} />
        <CheersButton post={post} />
      </Card>
    </View>
  );
}

function Subject({ post }: { post: FeedItem }) {
  switch (post.type) {
    case 'checkIn':
      return (
        <Touchable role="link" onPress={() => router.push(`/winery/${post.winery.id}`)}>
          <Inline gap="md">
            <IconDisc name="pin" tone="wine" size={size.control} />
            <Column grow gap="xxs">
              <Text variant="name">{post.winery.name}</Text>
              <Text variant="secondary">{post.winery.regionName}</Text>
            </Column>
            <Icon name="forward" size={18} color="outline" />
          </Inline>
        </Touchable>
      );
    case 'badge':
      return (
        <Inline gap="md">
          <Medal badge={post.badge} size={size.control} />
          <Column grow>
            <Text variant="name">{post.badge.name}</Text>
          </Column>
        </Inline>
      );
    case 'journal':
      return (
        <>
          <EntrySummary entry={post.entry} />
          {post.entry.note ? <Text variant="quote">{post.entry.note}</Text> : null}
        </>
      );
  }
}
