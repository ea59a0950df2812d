import { Badge, Button, Card, Progress, Table, Text, Title, VisuallyHidden } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/console/api';
import { Confirm } from '@/console/components/form/Confirm';
import { Empty } from '@/console/components/Page';
import { removeRoadFile, type RoadFile } from '@/core/api/roadsStaff';
import { MEGABYTE } from '@/core/bytes';

const STATUS_ORDER: RoadFile['status'][] = ['importing', 'failed', 'ready', 'displaced'];
const megabytes = new Intl.NumberFormat(undefined, {
  style: 'unit',
  unit: 'megabyte',
  maximumFractionDigits: 2,
  roundingMode: 'ceil',
});
const day = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

export function RoadFiles({ files }: { files: RoadFile[] }) {
  const { t } = useTranslation();
  const [doomed, setDoomed] = useState<RoadFile>();
  const removal = useWrite(removeRoadFile, { success: t('roads.files.removed') });
  const remove = ({ id }: RoadFile) => removal.mutate({ params: { id } });
  const rank = ({ status }: RoadFile) => STATUS_ORDER.indexOf(status);

  if (files.length === 0)
    return <Empty title={t('roads.files.empty')} message={t('roads.files.emptyHelp')} />;
  return (
    <Card>
      <Title order={2} size="h4">
        {t('roads.files.title')}
      </Title>
      <Table.ScrollContainer minWidth={640} maxHeight={440}>
        <Table
          verticalSpacing={6}
          data={{
            head: [
              ...(['name', 'size', 'added', 'state'] as const).map((name) =>
                t(`roads.files.${name}`),
              ),
              <VisuallyHidden key="actions">{t('shell.actions')}</VisuallyHidden>,
            ],
            body: files
              .toSorted((a, b) => rank(a) - rank(b))
              .map((file) => [
                file.name,
                megabytes.format(file.bytes / MEGABYTE),
                day.format(new Date(file.addedAt)),
                <FileState key="state" file={file} />,
                <Button
                  key={file.id}
                  size="xs"
                  variant="subtle"
                  color="danger"
                  aria-label={t('roads.files.removeNamed', { name: file.name })}
                  onClick={() => (file.status === 'failed' ? remove(file) : setDoomed(file))}
                >
                  {t('roads.files.remove')}
                </Button>,
              ]),
          }}
        />
      </Table.ScrollContainer>
      {doomed && (
        <Confirm
          title={t('roads.files.removeNamed', { name: doomed.name })}
          message={t('roads.files.removeWarning')}
          yes={t('roads.files.remove')}
          no={t('shell.cancel')}
          onAnswer={(isYes) => {
            if (isYes) remove(doomed);
            setDoomed(undefined);
          }}
        />
      )}
    </Card>
  );
}

function FileState({ file: { name, status, percent, problem, isSimplified } }: { file: RoadFile }) {
  const { t } = useTranslation();
  switch (status) {
    case 'importing':
      return (
        <Progress
          animated
          size="lg"
          w={200}
          value={Math.max(percent, 4)}
          aria-label={t('roads.files.progress', { name })}
        />
      );
    case 'failed':
      return (
        <>
          <Badge color="danger">{t('roads.files.failed')}</Badge>
          <Text size="sm" maw={360}>
            {t('roads.files.unharmed', { problem: problem ?? '' })}
          </Text>
        </>
      );
    case 'displaced':
      return <Badge color="neutral">{t('roads.files.displaced')}</Badge>;
    case 'ready':
      return (
        <Badge color={isSimplified ? 'gold' : 'brand'}>
          {t(`roads.files.${isSimplified ? 'simplified' : 'ready'}`)}
        </Badge>
      );
  }
}
