import { useTranslation } from 'react-i18next';

import { BADGES_IN_A_ROW, BadgeTile } from '@/components/badges/BadgeGrid';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePassport } from '@/hooks/usePassport';

export default function Badges() {
  const { t } = useTranslation();
  const { read, medals } = usePassport();
  const tally = { done: medals.filter(({ earnedAt }) => earnedAt).length, all: medals.length };
  return (
    <Screen title={t('atlas.badges.title')} scroll={false}>
      <Loaded read={read} inset>
        {() => (
          <List
            data={medals}
            numColumns={BADGES_IN_A_ROW}
            renderItem={({ item }) => <BadgeTile medal={item} />}
            ListHeaderComponent={
              <Text variant="subheading" color="brand" centred>
                {t('atlas.badges.tally', tally)}
              </Text>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
