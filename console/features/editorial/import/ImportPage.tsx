import {
  Alert,
  Button,
  Card,
  Checkbox,
  FileButton,
  Group,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { call, describeFailure, queryClient } from '@/console/api';
import { uploadForm } from '@/console/components/form/upload';
import { Loading } from '@/console/components/Loaded';
import { Page } from '@/console/components/Page';
import { ColumnMapper } from '@/console/features/editorial/import/ColumnMapper';
import { DryRun } from '@/console/features/editorial/import/DryRun';
import { LIST_PATHS } from '@/console/features/editorial/parts/links';
import {
  importFile,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  type ImportReport,
} from '@/core/api/importStaff';
import { MEGABYTE } from '@/core/bytes';
import { palette } from '@/core/look/palette';

type Run = { file: File; columns?: string; run: 'dry' | 'apply' };

export default function ImportPage() {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Run & { report: ImportReport }>();
  const [publishes, setPublishes] = useState(false);
  const send = useMutation({
    mutationFn: ({ file, ...query }: Run) =>
      call(importFile, {
        form: uploadForm(file, importFile),
        query: { ...query, status: publishes ? 'published' : 'draft' },
      }),
    onSettled: () => void queryClient.invalidateQueries(),
  });
  const start = (run: Run) =>
    send.mutate(run, { onSuccess: (report) => setShown({ ...run, report }) });

  function take(file: File) {
    setShown(undefined);
    start({ file, run: 'dry' });
  }

  const failure = send.error && <Alert color="danger">{describeFailure(send.error)}</Alert>;
  const title = t('editorial.import.title');
  if (shown?.run !== 'dry') {
    return (
      <Page title={title} intro={t('editorial.import.intro')}>
        {shown && <Imported report={shown.report} asDrafts={!publishes} />}
        {failure}
        {send.isPending ? <Loading /> : <DropZone onFile={take} />}
      </Page>
    );
  }

  const { file, columns, report } = shown;
  const count = report.counts.new + report.counts.changed;
  return (
    <Page
      title={title}
      intro={file.name}
      actions={
        <Button variant="light" onClick={() => setShown(undefined)}>
          {t('editorial.import.another')}
        </Button>
      }
    >
      {report.holds === 'wineries' && (
        <ColumnMapper
          report={report}
          disabled={send.isPending}
          onMap={(mapped) => start({ file, columns: mapped, run: 'dry' })}
        />
      )}
      {report.obstacle ? (
        <Alert color="caution">{report.obstacle}</Alert>
      ) : (
        <DryRun key={columns} report={report} />
      )}
      <Stack pos="sticky" bottom={0} bg={palette.page} py="sm">
        {failure}
        <Group>
          <Text size="sm" c="dimmed" mr="auto">
            {report.toCheck > 0 && t('editorial.import.toCheck', { count: report.toCheck })}{' '}
            {report.counts.rejected > 0 &&
              t('editorial.import.leftOut', { count: report.counts.rejected })}
          </Text>
          <Checkbox
            label={t('editorial.import.publish')}
            checked={publishes}
            onChange={({ target }) => setPublishes(target.checked)}
          />
          <Button
            disabled={count === 0}
            loading={send.isPending}
            onClick={() => start({ file, columns, run: 'apply' })}
          >
            {t('editorial.import.apply', { count })}
          </Button>
        </Group>
      </Stack>
    </Page>
  );
}

function DropZone({ onFile }: { onFile: (file: File) => void }) {
  const { t } = useTranslation();
  return (
    <Card
      py={64}
      bd={`2px dashed ${palette.outline}`}
      onDragOver={(event) => event.preventDefault()}
      onDrop={(event) => {
        event.preventDefault();
        const file = event.dataTransfer.files[0];
        if (file) onFile(file);
      }}
    >
      <Stack align="center" gap="sm">
        <Title order={2} size="h3">
          {t('editorial.import.drop')}
        </Title>
        <Text c="dimmed" ta="center" maw={460}>
          {t('editorial.import.formats', {
            megabytes: MAX_IMPORT_BYTES / MEGABYTE,
            rows: MAX_IMPORT_ROWS,
          })}
        </Text>
        <FileButton onChange={(file) => file && onFile(file)}>
          {(button) => <Button {...button}>{t('editorial.import.choose')}</Button>}
        </FileButton>
      </Stack>
    </Card>
  );
}

function Imported({
  report: { counts, holds },
  asDrafts,
}: {
  report: ImportReport;
  asDrafts: boolean;
}) {
  const { t } = useTranslation();
  const hasDrafts = asDrafts && counts.new > 0;
  return (
    <Alert color="brand" title={t('editorial.import.done')}>
      <Group justify="space-between">
        {t('editorial.import.summary', counts)}
        <Button
          size="xs"
          component={Link}
          to={LIST_PATHS[holds] + (hasDrafts ? '?status=draft' : '')}
        >
          {t(hasDrafts ? 'editorial.import.review' : 'editorial.import.see')}
        </Button>
      </Group>
    </Alert>
  );
}
