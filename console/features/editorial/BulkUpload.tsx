import {
  Anchor,
  Badge,
  Button,
  FileButton,
  Modal,
  SimpleGrid,
  Stack,
  Table,
  Text,
} from '@mantine/core';
import { useRef, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { call, describeFailure, queryClient } from '@/console/api';
import { TextField } from '@/console/components/form/fields';
import { uploadForm } from '@/console/components/form/upload';
import { AUDIO_SUFFIXES } from '@/console/features/editorial/parts/AudioField';
import { field, lengthText } from '@/console/features/editorial/parts/formats';
import { useListAddress } from '@/console/features/editorial/parts/links';
import { RegionField } from '@/console/features/editorial/parts/regionChoices';
import { clipFileForm, uploadClipFile } from '@/core/api/editorialStaff';
import type { Answer } from '@/core/api/endpoint';

type Upload = { file: File; clip?: Answer<typeof uploadClipFile>; problem?: string };

const COLORS = {
  waiting: 'neutral',
  new: 'gold',
  changed: 'brand',
  unchanged: 'neutral',
  refused: 'danger',
};

export function BulkUpload({
  regionId,
  onClose,
}: {
  regionId: string | null;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const address = useListAddress();
  const form = useForm({ defaultValues: { regionId } });
  const { data: query } = clipFileForm.safeParse(useWatch({ control: form.control }));
  const [uploads, setUploads] = useState<Upload[]>([]);
  const forgetFiles = useRef<() => void>(null);
  const isBusy = uploads.some(({ clip, problem }) => !clip && !problem);

  async function sendAll(files: File[]) {
    if (!query) return;
    setUploads(files.map((file) => ({ file })));
    for (const [index, file] of files.entries()) {
      const upload: Upload = { file };
      try {
        upload.clip = await call(uploadClipFile, { query, form: uploadForm(file, uploadClipFile) });
      } catch (error) {
        upload.problem = describeFailure(error);
      }
      setUploads((all) => all.with(index, upload));
    }
    forgetFiles.current?.();
    void queryClient.invalidateQueries();
  }

  function open(edit: string) {
    onClose();
    address.set({ edit });
  }

  return (
    <Modal
      opened
      size="xl"
      padding="lg"
      title={<b>{t('editorial.bulk.open')}</b>}
      onClose={onClose}
      closeOnClickOutside={!isBusy}
      closeButtonProps={{ 'aria-label': t('shell.close') }}
    >
      <Stack>
        <Text c="dimmed">{t('editorial.bulk.intro')}</Text>
        <FormProvider {...form}>
          <SimpleGrid cols={{ base: 1, sm: 3 }}>
            <RegionField />
            <TextField {...field('narratorName')} />
            <TextField {...field('narratorRole')} placeholder={t('editorial.hints.narratorRole')} />
          </SimpleGrid>
        </FormProvider>
        <FileButton multiple accept={AUDIO_SUFFIXES} resetRef={forgetFiles} onChange={sendAll}>
          {(button) => (
            <Button {...button} disabled={!query} loading={isBusy}>
              {t('editorial.bulk.choose')}
            </Button>
          )}
        </FileButton>
        {!query && (
          <Text size="sm" c="dimmed" ta="center">
            {t('editorial.bulk.fillFirst')}
          </Text>
        )}
        <Table
          data={{
            body: uploads.map(({ file, clip, problem }) => {
              const state = clip?.outcome ?? (problem ? 'refused' : 'waiting');
              return [
                file.name,
                clip ? (
                  <Anchor key="clip" inherit component="button" onClick={() => open(clip.id)}>
                    {clip.title}
                  </Anchor>
                ) : (
                  problem
                ),
                clip && lengthText(clip.durationS),
                <Badge key="state" color={COLORS[state]} miw="max-content">
                  {t(`editorial.bulk.${state}`)}
                </Badge>,
              ];
            }),
          }}
        />
      </Stack>
    </Modal>
  );
}
