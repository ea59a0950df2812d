import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function Tab() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.tours')}>{null}</Screen>;
}
