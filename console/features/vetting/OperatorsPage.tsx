import { Badge, Button, Card, Group, Table, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { download, useRead, useWrite } from '@/console/api';
import { Confirm } from '@/console/components/form/Confirm';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import { usePeriodFields } from '@/console/components/usePeriodFields';
import { getOperatorStatementCsv } from '@/core/api/bookingsStaff';
import { listOperators, setVetted, type Operator } from '@/core/api/marketplaceStaff';
import { foldText } from '@/core/text/fold';

const COLUMNS = ['business', 'region', 'tours', 'payments', 'status', 'actions'] as const;

export default function OperatorsPage() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [asking, setAsking] = useState<Operator>();
  const { period: query, fields } = usePeriodFields(
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  const vet = useWrite(setVetted);
  const matches = ({ name, regionName }: Operator) =>
    foldText(`${name} ${regionName}`).includes(foldText(search));
  const verbFor = ({ vetted }: Operator) => t(`vetting.operators.${vetted ? 'unvet' : 'vet'}`);
  const saveStatement = ({ id, name }: Operator) =>
    query &&
    download(`${name} ${query.from} to ${query.to}.csv`, getOperatorStatementCsv, {
      params: { id },
      query,
    });

  return (
    <Page title={t('vetting.operators.title')} intro={t('vetting.operators.intro')}>
      <Group align="end">
        <TextInput
          type="search"
          w={260}
          mr="auto"
          label={t('vetting.operators.search')}
          value={search}
          onChange={({ target }) => setSearch(target.value)}
        />
        <Text size="sm" c="dimmed" pb={8}>
          {t('vetting.operators.period')}
        </Text>
        {fields}
      </Group>
      <Loaded read={useRead(listOperators)}>
        {({ items }) => (
          <Card p={0}>
            {items.some(matches) ? (
              <Table.ScrollContainer minWidth={820} type="native">
                <Table
                  horizontalSpacing="md"
                  data={{
                    head: COLUMNS.map((column) => t(`vetting.operators.${column}`)),
                    body: items.filter(matches).map((operator) => [
                      <div key="business">
                        <Text ff="heading" fw={600}>
                          {operator.name}
                        </Text>
                        <Text size="xs" c="dimmed">
                          {[operator.contact, operator.phone].filter(Boolean).join(' · ')}
                        </Text>
                      </div>,
                      operator.regionName,
                      operator.listingCount,
                      <Text key="payments" inherit c={operator.hasProcessor ? undefined : 'danger'}>
                        {operator.hasProcessor
                          ? t('vetting.operators.served')
                          : t('vetting.operators.notServed', { country: operator.country })}
                      </Text>,
                      <Badge
                        key="status"
                        color={operator.vetted ? 'brand' : 'gold'}
                        miw="max-content"
                      >
                        {t(`vetting.operators.${operator.vetted ? 'vetted' : 'unvetted'}`)}
                      </Badge>,
                      <Group key="actions" gap={4} wrap="nowrap">
                        <Button
                          size="xs"
                          w={68}
                          variant={operator.vetted ? 'light' : 'filled'}
                          disabled={!operator.vetted && !operator.hasProcessor}
                          onClick={() => setAsking(operator)}
                        >
                          {verbFor(operator)}
                        </Button>
                        <Button
                          size="xs"
                          variant="subtle"
                          miw="max-content"
                          disabled={!query}
                          onClick={() => saveStatement(operator)}
                        >
                          {t('vetting.operators.statement')}
                        </Button>
                      </Group>,
                    ]),
                  }}
                />
              </Table.ScrollContainer>
            ) : (
              <Empty
                title={t('vetting.operators.empty')}
                message={t('vetting.operators.emptyHint')}
              />
            )}
          </Card>
        )}
      </Loaded>
      {asking && (
        <Confirm
          title={asking.name}
          message={
            asking.vetted
              ? t('vetting.operators.unvetMessage')
              : t('vetting.operators.vetMessage', { about: asking.about })
          }
          yes={verbFor(asking)}
          no={t('shell.cancel')}
          onAnswer={(isYes) => {
            if (isYes) vet.mutate({ params: { id: asking.id }, body: { vetted: !asking.vetted } });
            setAsking(undefined);
          }}
        />
      )}
    </Page>
  );
}
