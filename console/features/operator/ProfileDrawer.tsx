import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { call, useRead } from '@/console/api';
import { EditDrawer } from '@/console/components/form/EditDrawer';
import { ChoiceField, ProseField, TextField } from '@/console/components/form/fields';
import { field } from '@/console/features/operator/formats';
import { listRegions } from '@/core/api/catalogue';
import { operatorForm, saveOwnOperator, type Operator } from '@/core/api/marketplaceStaff';

const BLANK = { name: '', regionId: null, about: '', phone: '' };

export function ProfileDrawer({ business, onClose }: { business?: Operator; onClose: () => void }) {
  const { t } = useTranslation();
  const regions = useRead(listRegions).data?.items ?? [];
  return (
    <EditDrawer
      title={t('operator.profile.title')}
      size={520}
      schema={operatorForm}
      initial={business ?? BLANK}
      onSave={(body) => call(saveOwnOperator, { body })}
      onClose={onClose}
    >
      <Stack gap="sm">
        <TextField {...field('name')} />
        <ChoiceField
          {...field('regionId')}
          searchable
          data={regions.map(({ id, name, country }) => ({
            value: id,
            label: `${name}, ${country}`,
          }))}
        />
        <TextField {...field('phone')} />
        <ProseField {...field('about')} />
      </Stack>
    </EditDrawer>
  );
}
