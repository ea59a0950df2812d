import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { metals } from '@/constants/medals';
import { colors, radius, size, space } from '@/constants/theme';
import type { Standing } from '@/core/api/leaderboards';
import { formatNumber } from '@/i18n/formats';

const PODIUM = [metals.gold, metals.silver, metals.bronze];
const RANK_SIZE = 38;

type StandingRowProps = {
  standing: Standing;
  isOwn: boolean;
  /** Replaces the username. */
  detail?: string;
};

/** First place is a green card, and the top three ranks are struck in metal. */
export function StandingRow({ standing, isOwn, detail }: StandingRowProps) {
  const { t } = useTranslation();
  const { rank, wineries: count } = standing;
  const name = isOwn ? t('atlas.leaderboard.you') : standing.displayName;
  const metal = PODIUM[rank - 1];
  const isLeader = rank === 1;
  const score = t('atlas.leaderboard.wineries', { count });

  return (
    <Inline
      accessible
      role="group"
      aria-label={t('atlas.leaderboard.rowLabel', { rank, name, score })}
      gap="md"
      style={[styles.row, isOwn && styles.own, isLeader && styles.leader]}
    >
      <View
        style={[styles.rank, metal && { backgroundColor: metal.body, borderColor: metal.shine }]}
      >
        <Text variant="name" maxFontSizeMultiplier={1.3}>
          {formatNumber(rank)}
        </Text>
      </View>
      <Column grow gap="xxs">
        <Text variant="name" color={isLeader ? 'onBrand' : 'text'} numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color={isLeader ? 'onBrandSoft' : 'textSoft'} numberOfLines={1}>
          {detail ?? `@${standing.username}`}
        </Text>
      </Column>
      <Text variant="heading" color={isLeader ? 'onBrand' : 'brand'}>
        {formatNumber(count)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.thumbnail,
    paddingVertical: space.sm,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.clear,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.gold, backgroundColor: colors.raised },
  leader: { backgroundColor: colors.brand },
  rank: {
    minWidth: RANK_SIZE,
    height: RANK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.clear,
  },
});
