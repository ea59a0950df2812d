import { Card } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Page } from '@/console/components/Page';
import { History } from '@/console/features/editorial/parts/History';

export default function ActivityPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('editorial.history.title')} intro={t('editorial.history.intro')}>
      <Card padding="lg">
        <History />
      </Card>
    </Page>
  );
}
