import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AtlasOverview } from '@/components/atlas/AtlasOverview';
import { ExportSheet } from '@/components/atlas/ExportSheet';
import { Loaded } from '@/components/ui/Loaded';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { usePassport } from '@/hooks/usePassport';

export default function AtlasTab() {
  const { t } = useTranslation();
  const passport = usePassport();
  const [isExporting, setExporting] = useState(false);
  const leaderboard = {
    label: t('atlas.leaderboard.title'),
    onPress: () => router.push('/leaderboard'),
  };

  return (
    <Screen title={t('atlas.title')} right={{ icon: 'trophy', ...leaderboard }}>
      <Loaded read={passport.read} height={160}>
        {() => <AtlasOverview {...passport} />}
      </Loaded>
      <RowGroup>
        <Row
          icon="trophy"
          tone="gold"
          title={t('atlas.leaderboard.regional')}
          onPress={leaderboard.onPress}
        />
        {passport.visits.length > 0 && (
          <Row icon="share" title={t('atlas.export.title')} onPress={() => setExporting(true)} />
        )}
      </RowGroup>
      <ExportSheet visible={isExporting} onClose={() => setExporting(false)} />
    </Screen>
  );
}
