import { Alert, Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { Page } from '@/console/components/Page';
import { ProfileDrawer } from '@/console/features/operator/ProfileDrawer';
import { getOwnOperator, type Operator } from '@/core/api/marketplaceStaff';

/** Every operator's page needs the business. A newcomer is asked to set it up instead. */
export function WithBusiness({ children }: { children: (business: Operator) => ReactNode }) {
  const { t } = useTranslation();
  const [isSettingUp, setUp] = useDisclosure();
  return (
    <Loaded read={useRead(getOwnOperator)}>
      {({ operator }) =>
        operator ? (
          <Stack maw={1240}>
            {!(operator.vetted && operator.hasProcessor) && (
              <Alert color="caution" className="screen-only">
                {t(`operator.profile.${operator.hasProcessor ? 'unvetted' : 'noProcessor'}`)}
              </Alert>
            )}
            {children(operator)}
          </Stack>
        ) : (
          <Page title={t('operator.profile.welcome')} intro={t('operator.profile.welcomeHint')}>
            <Button w="max-content" onClick={setUp.open}>
              {t('operator.profile.welcome')}
            </Button>
            {isSettingUp && <ProfileDrawer onClose={setUp.close} />}
          </Page>
        )
      }
    </Loaded>
  );
}
