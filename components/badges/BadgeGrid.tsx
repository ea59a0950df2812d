import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Medal } from '@/components/badges/Medal';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import type { BadgeStatus } from '@/core/atlas/passport';
import { useBadgeWording } from '@/hooks/useBadgeWording';
import { formatMoment } from '@/i18n/formats';

export const BADGES_IN_A_ROW = 3;

const MEDAL_SIZE = { inGrid: 76, inSheet: 150 };

export function BadgeGrid({ medals }: { medals: BadgeStatus[] }) {
  return (
    <View style={styles.grid}>
      {medals.map((medal) => (
        <BadgeTile key={medal.id} medal={medal} />
      ))}
    </View>
  );
}

/** A medal that opens its own story. */
export function BadgeTile({ medal }: { medal: BadgeStatus }) {
  const { t } = useTranslation();
  const describe = useBadgeWording();
  const [isOpen, setOpen] = useState(false);
  const { name, earnedAt, count, goal, tier } = medal;
  const date = earnedAt && formatMoment(earnedAt, 'date');
  const progress = t('atlas.fraction', { done: count, all: goal });
  const bar = !date && <ProgressBar label={name} fraction={count / goal} color="gold" />;

  return (
    <>
      <Touchable
        aria-label={
          date
            ? t('atlas.badges.earnedLabel', { name, date })
            : t('atlas.badges.lockedLabel', { name, progress })
        }
        onPress={() => setOpen(true)}
        style={styles.tile}
      >
        <Medal badge={medal} size={MEDAL_SIZE.inGrid} locked={!date} />
        <Text variant="label" color={date ? 'text' : 'textSoft'} centred>
          {name}
        </Text>
        {bar && (
          <View aria-hidden style={styles.bar}>
            {bar}
          </View>
        )}
        <Text variant="caption" color={date ? 'goldText' : 'textSoft'} centred>
          {date ?? progress}
        </Text>
      </Touchable>
      <Sheet visible={isOpen} title={name} onClose={() => setOpen(false)}>
        <Column align="center">
          <Medal badge={medal} size={MEDAL_SIZE.inSheet} locked={!date} />
          <Text variant="capitals" color="goldText">
            {t(`atlas.badges.tiers.${tier}`)}
          </Text>
          <Text variant="subheading" centred>
            {describe(medal)}
          </Text>
        </Column>
        {bar}
        <Text variant="secondary" centred>
          {date
            ? t('atlas.badges.earnedOn', { date })
            : count < goal
              ? progress
              : t('atlas.badges.onceSynced')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.gutter },
  tile: {
    width: `${Math.floor(1000 / BADGES_IN_A_ROW) / 10}%`,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  bar: { width: '60%' },
});
