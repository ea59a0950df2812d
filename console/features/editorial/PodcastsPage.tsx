import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { AudioField } from '@/console/features/editorial/parts/AudioField';
import {
  ProseField,
  RegionField,
  SwitchField,
  TextField,
} from '@/console/features/editorial/parts/fields';
import { lengthText } from '@/console/features/editorial/parts/formats';
import { useListAddress } from '@/console/features/editorial/parts/links';
import { RecordPage } from '@/console/features/editorial/parts/RecordPage';

export default function PodcastsPage() {
  const { t } = useTranslation();
  const { regionId = null } = useListAddress().filter;
  return (
    <RecordPage
      kind="episodes"
      columns={[
        { title: t('editorial.fields.region'), cell: ({ regionName }) => regionName },
        {
          title: t('editorial.fields.durationS'),
          cell: ({ durationS = 0 }) => lengthText(durationS),
          isFigure: true,
        },
      ]}
      drawerSize={600}
      blank={{ regionId, description: '', transcript: '', memberOnly: false }}
      form={
        <Stack gap="sm">
          <TextField name="title" />
          <AudioField />
          <RegionField clearable placeholder={t('editorial.hints.anyRegion')} />
          <SwitchField name="memberOnly" />
          <ProseField name="description" />
          <ProseField name="transcript" />
        </Stack>
      }
    />
  );
}
