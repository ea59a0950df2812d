import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RegionPicker } from '@/components/catalogue/RegionPicker';
import { OwnStanding } from '@/components/leaderboard/OwnStanding';
import { StandingRow } from '@/components/leaderboard/StandingRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PickerField } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Region } from '@/core/api/catalogue';
import {
  getLeaderboard,
  LEADERBOARD_PERIODS,
  type LeaderboardPeriod,
} from '@/core/api/leaderboards';
import { useRead } from '@/hooks/useApi';
import { useUser } from '@/hooks/useUser';
import { formatMoment } from '@/i18n/formats';

type RegionBoardProps = { region: Region; onPickRegion: (regionId: string) => void };

export function RegionBoard({ region, onPickRegion }: RegionBoardProps) {
  const { t } = useTranslation();
  const user = useUser();
  const [period, setPeriod] = useState<LeaderboardPeriod>('month');
  const [isPicking, setPicking] = useState(false);
  const read = useRead(getLeaderboard, { params: { id: region.id }, query: { period } });
  const resetsAt = read.data?.resetsAt;

  const controls = (
    <Column style={styles.controls}>
      <PickerField
        label={t('atlas.leaderboard.region')}
        value={region.name}
        placeholder={t('common.choose')}
        onPress={() => setPicking(true)}
      />
      <Segmented
        label={t('atlas.leaderboard.period')}
        options={LEADERBOARD_PERIODS.map((value) => ({
          value,
          label: t(`atlas.leaderboard.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Text variant="caption" centred>
        {resetsAt
          ? t('atlas.leaderboard.resets', { when: formatMoment(resetsAt, 'dayTime') })
          : t('atlas.leaderboard.counts')}
      </Text>
    </Column>
  );

  return (
    <Screen
      title={t('atlas.leaderboard.title')}
      scroll={false}
      footer={<OwnStanding board={read.data} />}
    >
      <List
        data={read.data?.items}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <StandingRow standing={item} isOwn={item.userId === user.id} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={controls}
        ListEmptyComponent={
          <Loaded read={read} height={64}>
            {() => (
              <EmptyState
                icon="trophy"
                title={t('atlas.leaderboard.emptyTitle')}
                message={t('atlas.leaderboard.empty', { region: region.name })}
              />
            )}
          </Loaded>
        }
      />
      <RegionPicker
        visible={isPicking}
        selectedId={region.id}
        onPick={(picked) => picked && onPickRegion(picked.id)}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: space.xs },
  list: { gap: space.sm, paddingBottom: space.gutter },
});
