import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StandingRow } from '@/components/leaderboard/StandingRow';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Leaderboard } from '@/core/api/leaderboards';
import { useUser } from '@/hooks/useUser';
import { useUserSwitches } from '@/hooks/useUserSwitches';
import { formatNumber } from '@/i18n/formats';

/** The traveller's own row, pinned under the list, with the switch that hides it. */
export function OwnStanding({ board }: { board: Leaderboard | undefined }) {
  const { t } = useTranslation();
  const { leaderboardVisible } = useUser();
  const { shown, change } = useUserSwitches();

  function place() {
    if (!leaderboardVisible)
      return (
        <Text variant="secondary" centred>
          {t('atlas.leaderboard.hidden')}
        </Text>
      );
    if (!board) return null;
    if (!board.own)
      return (
        <Text variant="secondary" centred>
          {t(`atlas.leaderboard.unranked.${board.resetsAt ? 'month' : 'allTime'}`)}
        </Text>
      );
    const among = { count: board.travellers, travellers: formatNumber(board.travellers) };
    return <StandingRow standing={board.own} isOwn detail={t('atlas.leaderboard.among', among)} />;
  }

  return (
    <>
      <View role="region" aria-label={t('atlas.leaderboard.ownRow')}>
        {place()}
      </View>
      <RowGroup>
        <SwitchRow
          title={t('atlas.leaderboard.visible')}
          value={shown.leaderboardVisible}

          onChange={(isVisible) => change({ leaderboardVisible: isVisible })}
        />
      </RowGroup>
    </>
  );
}
