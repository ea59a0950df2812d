import {
  Button,
  Card,
  Group,
  Pagination,
  SegmentedControl,
  Select,
  Text,
  TextInput,
} from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/console/api';
import { choicesOf } from '@/console/components/form/fields';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import { NEW_RECORD, useListAddress } from '@/console/features/editorial/parts/links';
import { RecordDrawer, type RecordEditor } from '@/console/features/editorial/parts/RecordDrawer';
import { RecordTable, type Column } from '@/console/features/editorial/parts/RecordTable';
import { useRegionChoices } from '@/console/features/editorial/parts/regionChoices';
import { listRecords, RECORDS_PER_PAGE, type RecordKind } from '@/core/api/editorialStaff';
import { PUBLICATION_STATES } from '@/core/catalogue/terms';

const TYPING_PAUSE_MS = 150;

type RecordPageProps = RecordEditor & { columns: Column[]; actions?: ReactNode };

/** The list, filters and edit drawer of one kind of catalogue record. */
export function RecordPage({ columns, actions, ...editor }: RecordPageProps) {
  const { kind } = editor;
  const { t } = useTranslation();
  const { filter, page, editing, set } = useListAddress();
  const query = { ...filter, cursor: String((page - 1) * RECORDS_PER_PAGE) };
  const list = useRead(listRecords, { params: { kind }, query }, { keepPrevious: true });
  const empty = Object.values(filter).some(Boolean)
    ? { title: t('editorial.list.noMatch'), message: t('editorial.list.noMatchHint') }
    : { title: t('editorial.list.nothing'), message: t(`editorial.${kind}.empty`) };

  function turnTo(number: number) {
    set({ page: String(number) });
    window.scrollTo(0, 0);
  }

  return (
    <Page
      title={t(`editorial.${kind}.title`)}
      intro={t(`editorial.${kind}.intro`)}
      actions={
        <>
          {actions}
          <Button onClick={() => set({ edit: NEW_RECORD })}>{t(`editorial.${kind}.add`)}</Button>
        </>
      }
    >
      <Filters kind={kind} total={list.data?.total} />
      <Loaded read={list}>
        {({ items, total }) => (
          <>
            <Card p={0}>
              {total > 0 ? (
                <RecordTable
                  key={JSON.stringify(query)}
                  {...{ kind, columns, items, total, filter }}
                  onOpen={(edit) => set({ edit })}
                />
              ) : (
                <Empty {...empty} />
              )}
            </Card>
            {(total > RECORDS_PER_PAGE || page > 1) && (
              <Pagination
                mx="auto"
                total={Math.ceil(total / RECORDS_PER_PAGE)}
                value={page}
                onChange={turnTo}
                getControlProps={(control) => ({
                  'aria-label': t(`editorial.list.${control === 'next' ? 'next' : 'previous'}`),
                })}
              />
            )}
          </>
        )}
      </Loaded>
      {editing && (
        <RecordDrawer key={editing} {...editor} id={editing} onClose={() => set({ edit: null })} />
      )}
    </Page>
  );
}

function Filters({ kind, total }: { kind: RecordKind; total?: number }) {
  const { t } = useTranslation();
  const { filter, set } = useListAddress();
  const regions = useRegionChoices();
  const search = useDebouncedCallback((q: string) => set({ q, page: null }), TYPING_PAUSE_MS);
  return (
    <Group gap="sm">
      <TextInput
        type="search"
        w={240}
        maxLength={100}
        aria-label={t('editorial.list.search')}
        placeholder={t('editorial.list.search')}
        defaultValue={filter.q}
        onChange={({ target }) => search(target.value)}
      />
      {kind !== 'regions' && (
        <Select
          searchable
          clearable
          aria-label={t('editorial.list.allRegions')}
          placeholder={t('editorial.list.allRegions')}
          data={regions}
          value={filter.regionId ?? null}
          onChange={(region) => set({ region, page: null })}
        />
      )}
      <SegmentedControl
        aria-label={t('editorial.fields.status')}
        data={[
          { value: '', label: t('editorial.list.all') },
          ...choicesOf(PUBLICATION_STATES, (state) => t(`editorial.states.${state}`)),
        ]}
        value={filter.status ?? ''}
        onChange={(status) => set({ status, page: null })}
      />
      <Text size="sm" c="dimmed" ml="auto" role="status">
        {total !== undefined && t('editorial.list.total', { count: total })}
      </Text>
    </Group>
  );
}
