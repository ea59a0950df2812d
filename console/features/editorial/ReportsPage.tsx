import { Badge, Button, Card, Group, SegmentedControl, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useWrite } from '@/console/api';
import { choicesOf } from '@/console/components/form/fields';
import { Empty, Page } from '@/console/components/Page';
import { Paged } from '@/console/components/Paged';
import { momentText } from '@/console/features/editorial/parts/formats';
import { editLink } from '@/console/features/editorial/parts/links';
import { listProblemReports, resolveProblemReport } from '@/core/api/editorialStaff';

const STATES = ['open', 'resolved'] as const;
type ReportState = (typeof STATES)[number];

export default function ReportsPage() {
  const { t } = useTranslation();
  const [state, setState] = useState<ReportState>('open');
  return (
    <Page
      title={t('editorial.reports.title')}
      intro={t('editorial.reports.intro')}
      actions={
        <SegmentedControl
          aria-label={t('editorial.fields.status')}
          data={choicesOf(STATES, (each) => t(`editorial.reports.states.${each}`))}
          value={state}
          onChange={(picked) => setState(picked as ReportState)}
        />
      }
    >
      <Reports key={state} state={state} />
    </Page>
  );
}

function Reports({ state }: { state: ReportState }) {
  const { t } = useTranslation();
  const mark = useWrite(resolveProblemReport);
  const isOpen = state === 'open';
  return (
    <Paged
      endpoint={listProblemReports}
      query={{ state }}
      empty={
        <Empty title={t('editorial.reports.empty')} message={t('editorial.reports.emptyHint')} />
      }
    >
      {(items) =>
        items.map(({ id, wineryId, wineryName, regionName, kind, note, createdAt }) => (
          <Card key={id} component="article">
            <Group gap="sm">
              <Title order={2} size="h4">
                {wineryName}
              </Title>
              <Badge color="wine">{t(`editorial.reports.kinds.${kind}`)}</Badge>
              <Button
                size="xs"
                variant="subtle"
                ml="auto"
                component={Link}
                to={editLink('wineries', wineryId)}
              >
                {t('editorial.reports.edit')}
              </Button>
              <Button
                size="xs"
                variant="light"
                onClick={() => mark.mutate({ params: { id }, body: { resolved: isOpen } })}
              >
                {t(isOpen ? 'editorial.reports.resolve' : 'editorial.reports.reopen')}
              </Button>
            </Group>
            <Text size="sm" c="dimmed">
              {regionName} · {momentText(createdAt)}
            </Text>
            {note && (
              <Text mt="xs" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
                {note}
              </Text>
            )}
          </Card>
        ))
      }
    </Paged>
  );
}
