import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useUserSwitches } from '@/hooks/useUserSwitches';

export function PrivacySettings() {
  const { t } = useTranslation();
  const { shown, change } = useUserSwitches();
  return (
    <Section title={t('settings.privacy.title')}>
      <RowGroup>
        <SwitchRow
          icon="hidden"
          title={t('settings.privacy.hide')}
          detail={t('settings.privacy.hideDetail')}
          value={!shown.leaderboardVisible}
          onChange={(hidden) => change({ leaderboardVisible: !hidden })}
        />
        <SwitchRow
          icon="journal"
          title={t('settings.privacy.share')}
          detail={t('settings.privacy.shareDetail')}
          value={shown.shareJournalByDefault}
          onChange={(shareJournalByDefault) => change({ shareJournalByDefault })}
        />
      </RowGroup>
    </Section>
  );
}
