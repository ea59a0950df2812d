import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';

const GROUPS = [
  [
    { page: 'feed', icon: 'cheers' },
    { page: 'friends', icon: 'people' },
    { page: 'leaderboard', icon: 'trophy' },
  ],
  [
    { page: 'bookings', icon: 'ticket' },
    { page: 'concierge', icon: 'concierge' },
    { page: 'podcasts', icon: 'podcast' },
  ],
  [
    { page: 'membership', icon: 'crown' },
    { page: 'settings', icon: 'settings' },
  ],
] as const;

export default function MoreTab() {
  const { t } = useTranslation();
  const { displayName, username, membership } = useUser();
  return (
    <Screen title={t('common.tabs.more')}>
      <Card>
        <Inline gap="md">
          <IconDisc name="person" size={56} />
          <Column grow gap="xxs">
            <Text variant="subheading">{displayName}</Text>
            <Text variant="secondary">@{username}</Text>
            <Tag
              label={t(`account.membership.${membership}`)}
              tone={membership === 'member' ? 'gold' : 'neutral'}
            />
          </Column>
        </Inline>
      </Card>
      {GROUPS.map((pages) => (
        <RowGroup key={pages[0].page}>
          {pages.map(({ page, icon }) => (
            <Row
              key={page}
              icon={icon}
              title={t(`account.pages.${page}`)}
              onPress={() => router.push(`/${page}`)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
