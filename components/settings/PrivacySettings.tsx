import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useUser } from '@/hooks/useUser';
import { refreshReads } from '@/services/queries';
import { showFailure } from '@/services/toast';
import { updateUser } from '@/stores/session';

export function PrivacySettings() {
  const { t } = useTranslation();
  const { mutate, variables, isPending } = useMutation({
    mutationFn: updateUser,
    onError: showFailure,
    onSuccess: () => void refreshReads(),
  });
  // A switch moves at once, and moves back if the server does not take the change.
  const shown = { ...useUser(), ...(isPending && variables) };
  return (
    <Section title={t('settings.privacy.title')}>
      <RowGroup>
        <SwitchRow
          icon="hidden"
          title={t('settings.privacy.hide')}
          detail={t('settings.privacy.hideDetail')}
          value={!shown.leaderboardVisible}
          onChange={(hidden) => mutate({ leaderboardVisible: !hidden })}
        />
        <SwitchRow
          icon="journal"
          title={t('settings.privacy.share')}
          detail={t('settings.privacy.shareDetail')}
          value={shown.shareJournalByDefault}
          onChange={(shareJournalByDefault) => mutate({ shareJournalByDefault })}
        />
      </RowGroup>
    </Section>
  );
}
