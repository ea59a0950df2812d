import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { setPreferences, usePreferences } from '@/stores/preferences';

const UNITS = ['metric', 'imperial'] as const;

export function TourSettings() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <Section title={t('settings.tours.title')}>
      <RowGroup>
        <SwitchRow
          icon="sound"
          title={t('settings.tours.ducking')}
          detail={t('settings.tours.duckingDetail')}
          value={preferences.ducking}
          onChange={(ducking) => setPreferences({ ducking })}
        />
        <SwitchRow
          icon="directions"
          title={t('settings.tours.directions')}
          value={preferences.spokenDirections}
          onChange={(spokenDirections) => setPreferences({ spokenDirections })}
        />
      </RowGroup>
      <Segmented
        label={t('settings.tours.units')}
        options={UNITS.map((value) => ({ value, label: t(`settings.tours.${value}`) }))}
        value={preferences.units}
        onChange={(units) => setPreferences({ units })}
      />
    </Section>
  );
}
