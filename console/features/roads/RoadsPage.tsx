import { Alert, Button, FileButton, Loader } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead, useWrite } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { Page } from '@/console/components/Page';
import { RoadFiles } from '@/console/features/roads/RoadFiles';
import { Unreached } from '@/console/features/roads/Unreached';
import {
  listRoadFiles,
  MAX_ROAD_FILE_BYTES,
  ROAD_FILE_SUFFIXES,
  uploadRoadFile,
} from '@/core/api/roadsStaff';
import { MEGABYTE } from '@/core/bytes';

const POLL_MS = 1500;
const limit = MAX_ROAD_FILE_BYTES / MEGABYTE;

export default function RoadsPage() {
  const { t } = useTranslation();
  const roads = useRead(listRoadFiles, undefined, { pollMs: POLL_MS });
  const upload = useWrite(uploadRoadFile);
  const forgetChoice = useRef<() => void>(null);
  const uploading = upload.isPending && upload.variables.form.get('file');

  function send(file: File | null) {
    forgetChoice.current?.();
    if (!file) return;
    if (file.size > MAX_ROAD_FILE_BYTES) {
      notifications.show({
        color: 'danger',
        message: t('roads.tooLarge', { name: file.name, limit }),
      });
      return;
    }
    const form = new FormData();
    form.append('file', file);
    upload.mutate({ form });
  }

  return (
    <Page
      title={t('roads.title')}
      intro={t('roads.intro', { limit })}
      actions={
        <FileButton accept={ROAD_FILE_SUFFIXES.join()} resetRef={forgetChoice} onChange={send}>
          {(props) => (
            <Button {...props} loading={upload.isPending}>
              {t('roads.upload')}
            </Button>
          )}
        </FileButton>
      }
    >
      {uploading instanceof File && (
        <Alert icon={<Loader size="xs" />}>{t('roads.uploading', { name: uploading.name })}</Alert>
      )}
      <Loaded read={roads}>
        {({ items, activity, problem, version }) => (
          <>
            {problem && (
              <Alert color="danger" title={t('roads.notServing')}>
                {problem}
              </Alert>
            )}
            {activity === 'building' && (
              <Alert icon={<Loader size="xs" />}>{t('roads.rebuilding')}</Alert>
            )}
            <RoadFiles files={items} />
            {/* New roads mount it afresh, which reads it again. */}
            <Unreached key={version} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
