import { Button, Card, SimpleGrid, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { download, useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import { usePeriodFields } from '@/console/components/usePeriodFields';
import { WithBusiness } from '@/console/features/operator/WithBusiness';
import { getStatementCsv, getStatementTotals } from '@/core/api/bookingsStaff';
import { formatMoney } from '@/core/marketplace/money';

const FIGURES = ['taken', 'refunded', 'net'] as const;

export default function StatementPage() {
  return <WithBusiness>{({ timeZone }) => <Statement timeZone={timeZone} />}</WithBusiness>;
}

function Statement({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  const { period: query, fields } = usePeriodFields(timeZone);
  return (
    <Page
      title={t('operator.statement.title')}
      intro={t('operator.statement.intro')}
      actions={
        <Button
          disabled={!query}
          onClick={() =>
            query &&
            download(`statement-${query.from}-to-${query.to}.csv`, getStatementCsv, { query })
          }
        >
          {t('operator.statement.download')}
        </Button>
      }
    >
      {fields}
      {query && <Totals {...query} />}
    </Page>
  );
}

function Totals(query: { from: string; to: string }) {
  const { t } = useTranslation();
  return (
    <Loaded read={useRead(getStatementTotals, { query })}>
      {({ items }) =>
        items.length === 0 ? (
          <Empty title={t('operator.statement.empty')} />
        ) : (
          items.map((totals) => (
            <Card key={totals.currency} padding="lg">
              <SimpleGrid cols={{ base: 1, sm: 3 }}>
                {FIGURES.map((figure) => (
                  <div key={figure}>
                    <Text size="sm" c="dimmed">
                      {t(`operator.statement.${figure}`)}
                    </Text>
                    <Text ff="heading" fz={30} fw={600} c={figure === 'net' ? 'brand' : undefined}>
                      {formatMoney(totals[`${figure}Minor`], totals.currency)}
                    </Text>
                  </div>
                ))}
              </SimpleGrid>
            </Card>
          ))
        )
      }
    </Loaded>
  );
}
