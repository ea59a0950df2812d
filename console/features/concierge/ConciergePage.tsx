import { Button, Card, Grid, SegmentedControl } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

import { Empty, Page } from '@/console/components/Page';
import { RequestList, type ListName } from '@/console/features/concierge/RequestList';
import { RequestPanel } from '@/console/features/concierge/RequestPanel';

const LISTS: ListName[] = ['queue', 'settled'];

export default function ConciergePage() {
  const { t } = useTranslation();
  const [list, setList] = useState<ListName>('queue');
  const [search, setSearch] = useSearchParams();
  const chosenId = search.get('request');
  return (
    <Page
      title={t('concierge.nav')}
      intro={t('concierge.intro')}
      actions={
        <SegmentedControl
          aria-label={t('concierge.lists.label')}
          data={LISTS.map((value) => ({ value, label: t(`concierge.lists.${value}`) }))}
          value={list}
          onChange={setList}
        />
      }
    >
      <Grid>
        {/* A narrow screen shows the list or the request, in turn. */}
        <Grid.Col span={{ base: 12, md: 5 }} visibleFrom={chosenId ? 'md' : undefined}>
          <RequestList
            key={list}
            list={list}
            chosenId={chosenId}
            onChoose={(request) => setSearch({ request })}
          />
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 7 }} visibleFrom={chosenId ? undefined : 'md'}>
          <Button variant="light" hiddenFrom="md" mb="sm" onClick={() => setSearch({})}>
            {t('concierge.back')}
          </Button>
          <Card>
            {chosenId ? (
              <RequestPanel key={chosenId} id={chosenId} />
            ) : (
              <Empty title={t('concierge.choose')} message={t('concierge.chooseHint')} />
            )}
          </Card>
        </Grid.Col>
      </Grid>
    </Page>
  );
}
