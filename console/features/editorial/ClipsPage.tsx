import { Button, SimpleGrid } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  choicesOf,
  ProseField,
  SwitchField,
  TextField,
} from '@/console/components/form/fields';
import { BulkUpload } from '@/console/features/editorial/BulkUpload';
import { AudioField } from '@/console/features/editorial/parts/AudioField';
import { field, lengthText } from '@/console/features/editorial/parts/formats';
import { useListAddress } from '@/console/features/editorial/parts/links';
import {
  PlaceField,
  usePlaceSetter,
  useRegionPlaces,
} from '@/console/features/editorial/parts/PlaceField';
import { RecordPage } from '@/console/features/editorial/parts/RecordPage';
import { RegionField } from '@/console/features/editorial/parts/regionChoices';
import { WithMap } from '@/console/features/editorial/parts/WithMap';
import { CLIP_KINDS, CLIP_TOPICS, type ClipKind } from '@/core/catalogue/terms';

const BLANK = {
  wineryId: null,
  kind: 'roadside',
  topic: 'history',
  triggerLat: null,
  triggerLng: null,
  triggerRadiusM: null,
  transcript: '',
  memberOnly: false,
};

export default function ClipsPage() {
  const { t } = useTranslation();
  const { regionId = null } = useListAddress().filter;
  const [isUploading, bulk] = useDisclosure();
  return (
    <>
      <RecordPage
        kind="clips"
        columns={[
          { title: t('editorial.fields.region'), cell: ({ regionName }) => regionName },
          { title: t('editorial.fields.wineryId'), cell: ({ wineryName }) => wineryName },
          {
            title: t('editorial.fields.kind'),
            cell: ({ kind }) => kind && t(`editorial.kinds.${kind}`),
          },
          {
            title: t('editorial.fields.durationS'),
            cell: ({ durationS = 0 }) => lengthText(durationS),
            isFigure: true,
          },
        ]}
        actions={
          <Button variant="light" onClick={bulk.open}>
            {t('editorial.bulk.open')}
          </Button>
        }
        blank={{ ...BLANK, regionId }}
        form={<ClipFields />}
      />
      {isUploading && <BulkUpload regionId={regionId} onClose={bulk.close} />}
    </>
  );
}

function ClipFields() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const kind: ClipKind = useWatch({ name: 'kind' });
  const wineries = useRegionPlaces()?.wineries ?? [];
  const setTrigger = usePlaceSetter('trigger');

  function startAtWinery(id: string | null) {
    const winery = wineries.find((each) => each.id === id);
    if (winery && getValues('triggerLat') === null) setTrigger(winery);
  }

  return (
    <WithMap map={<PlaceField of="trigger" />}>
      <TextField {...field('title')} />
      <AudioField />
      <SimpleGrid cols={2} spacing="sm">
        <RegionField onPick={() => setValue('wineryId', null)} />
        <ChoiceField
          {...field('wineryId')}
          searchable
          clearable
          placeholder={t('editorial.hints.noWinery')}
          data={wineries.map(({ id, name }) => ({ value: id, label: name }))}
          onPick={startAtWinery}
        />
        <ChoiceField
          {...field('kind')}
          description={t(`editorial.kindHints.${kind}`)}
          data={choicesOf(CLIP_KINDS, (each) => t(`editorial.kinds.${each}`))}
        />
        <ChoiceField
          {...field('topic')}
          data={choicesOf(CLIP_TOPICS, (topic) => t(`editorial.topics.${topic}`))}
        />
        <TextField {...field('narratorName')} />
        <TextField {...field('narratorRole')} placeholder={t('editorial.hints.narratorRole')} />
      </SimpleGrid>
      <SwitchField {...field('memberOnly')} />
      <ProseField {...field('transcript')} />
    </WithMap>
  );
}
