import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui/Segmented';
import { PACES, usePreviewPace } from '@/stores/activeTour/preview';

export function PacePicker() {
  const { t } = useTranslation();
  const options = PACES.map((pace) => ({
    value: pace,
    label: pace === 1 ? t('player.pace.real') : t('player.pace.times', { pace }),
  }));
  return (
    <Segmented
      label={t('player.pace.label')}
      options={options}
      value={usePreviewPace().pace}
      onChange={(pace) => usePreviewPace.setState({ pace })}
    />
  );
}
