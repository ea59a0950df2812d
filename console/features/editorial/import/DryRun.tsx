import { Card, Table, Tabs, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/console/features/editorial/parts/History';
import { IMPORT_OUTCOMES, type ImportOutcome, type ImportReport } from '@/core/api/importStaff';
import { palette } from '@/core/look/palette';

const COLORS = { new: 'brand', changed: 'gold', unchanged: 'neutral', rejected: 'danger' };

export function DryRun({ report: { counts, rows } }: { report: ImportReport }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(IMPORT_OUTCOMES.find((each) => counts[each] > 0) ?? 'new');
  const shown = rows.filter((row) => row.outcome === outcome);
  return (
    <Card padding="lg">
      <Title order={2} size="h4">
        {t('editorial.import.dryRun')}
      </Title>
      <Tabs
        styles={{ tab: { '--tab-hover-color': palette.pressed } }}
        value={outcome}
        onChange={(picked) => setOutcome(picked as ImportOutcome)}
      >
        <Tabs.List grow>
          {IMPORT_OUTCOMES.map((each) => (
            <Tabs.Tab key={each} value={each} color={COLORS[each]}>
              <Text
                ff="heading"
                fz={30}
                fw={600}
                lh={1.2}
                c={counts[each] > 0 ? COLORS[each] : 'dimmed'}
              >
                {counts[each].toLocaleString()}
              </Text>
              {t(`editorial.import.outcomes.${each}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={outcome}>
          <Table
            verticalSpacing="xs"
            data={{
              head: [
                t('editorial.import.row'),
                t('editorial.fields.name'),
                t('editorial.fields.region'),
                t('editorial.import.details'),
              ],
              body: shown.map(({ row, name, region, changes, notes }) => [
                row,
                name,
                region,
                <div key="details">
                  {notes.map((note) => (
                    <Text key={note} size="sm" c={outcome === 'rejected' ? 'danger' : 'caution'}>
                      {note}
                    </Text>
                  ))}
                  <ChangeList changes={changes} />
                </div>,
              ]),
            }}
          />
          <Text size="sm" c="dimmed" ta="center" mt="sm">
            {shown.length === 0 && t('editorial.import.noRows')}
            {shown.length < counts[outcome] &&
              t('editorial.import.shown', { shown: shown.length, count: counts[outcome] })}
          </Text>
        </Tabs.Panel>
      </Tabs>
    </Card>
  );
}
