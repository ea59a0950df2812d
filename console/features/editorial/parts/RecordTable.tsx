import { Anchor, Badge, Checkbox, Table, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionBar } from '@/console/features/editorial/parts/SelectionBar';
import { StatusBadge } from '@/console/features/editorial/parts/status';
import type { RecordFilter, RecordKind, RecordLine } from '@/core/api/editorialStaff';

export type Column = { title: string; cell: (line: RecordLine) => ReactNode; isFigure?: boolean };

type RecordTableProps = {
  kind: RecordKind;
  columns: Column[];
  items: RecordLine[];
  total: number;
  filter: RecordFilter;
  onOpen: (id: string) => void;
};

export function NameButton({ name, onClick }: { name: string; onClick: () => void }) {
  return (
    <Anchor
      component="button"
      type="button"
      ff="heading"
      fz={16}
      fw={600}
      ta="left"
      style={{ overflowWrap: 'anywhere' }}
      onClick={onClick}
    >
      {name}
    </Anchor>
  );
}

export function RecordTable({ kind, columns, items, total, filter, onOpen }: RecordTableProps) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<string[] | 'all'>([]);
  const pageIds = items.map(({ id }) => id);
  const ids = picked === 'all' ? pageIds : picked.filter((id) => pageIds.includes(id));
  const align = ({ isFigure }: Column) => (isFigure ? 'right' : undefined);

  return (
    <Table.ScrollContainer minWidth={720} type="native">
      <Table highlightOnHover horizontalSpacing="md" verticalSpacing={10}>
        <Table.Thead>
          <Table.Tr h={54}>
            <Table.Th w={44}>
              <Checkbox
                aria-label={t('editorial.list.selectPage')}
                checked={ids.length > 0}
                indeterminate={ids.length > 0 && ids.length < items.length}
                onChange={() => setPicked(ids.length > 0 ? [] : pageIds)}
              />
            </Table.Th>
            {ids.length > 0 ? (
              <Table.Th colSpan={columns.length + 2}>
                <SelectionBar
                  kind={kind}
                  total={total}
                  which={picked === 'all' ? filter : ids}
                  onSelectAll={() => setPicked('all')}
                  onDone={() => setPicked([])}
                />
              </Table.Th>
            ) : (
              <>
                <Table.Th>{t('editorial.fields.name')}</Table.Th>
                {columns.map((column) => (
                  <Table.Th key={column.title} ta={align(column)}>
                    {column.title}
                  </Table.Th>
                ))}
                <Table.Th>{t('editorial.fields.status')}</Table.Th>
              </>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {items.map((line) => (
            <Table.Tr key={line.id}>
              <Table.Td w={44}>
                <Checkbox
                  aria-label={t('editorial.list.select', { title: line.title })}
                  checked={ids.includes(line.id)}
                  onChange={({ target }) =>
                    setPicked(
                      target.checked ? [...ids, line.id] : ids.filter((id) => id !== line.id),
                    )
                  }
                />
              </Table.Td>
              <Table.Td w="30%">
                <NameButton name={line.title} onClick={() => onOpen(line.id)} />
                {line.forMembers && (
                  <Badge color="wine" size="sm" ml="xs">
                    {t('editorial.list.members')}
                  </Badge>
                )}
              </Table.Td>
              {columns.map((column) => (
                <Table.Td key={column.title} ta={align(column)}>
                  {column.cell(line) || (
                    <Text span inherit c="dimmed">
                      –
                    </Text>
                  )}
                </Table.Td>
              ))}
              <Table.Td w={130}>
                <StatusBadge status={line.status} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
