import { Card, NativeSelect, SimpleGrid, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { fieldLabel } from '@/console/features/editorial/parts/formats';
import { IMPORT_FIELDS, type ImportField, type ImportReport } from '@/core/api/importStaff';

const POSITION_FIELDS: ImportField[] = ['lat', 'lng', 'position'];

type ColumnMapperProps = {
  report: ImportReport;
  disabled: boolean;
  /** With the field of each column in order, as the API takes it. */
  onMap: (columns: string) => void;
};

export function ColumnMapper({
  report: { columns, mapping, hasPoints },
  disabled,
  onMap,
}: ColumnMapperProps) {
  const { t } = useTranslation();
  const fields = IMPORT_FIELDS.filter((field) => !(hasPoints && POSITION_FIELDS.includes(field)));
  const choices = [
    { value: '', label: t('editorial.import.notInFile') },
    ...columns.map(({ title }, index) => ({
      value: String(index),
      label: title || t('editorial.import.untitled', { number: index + 1 }),
    })),
  ];

  function assign(field: ImportField, picked: string) {
    const others = IMPORT_FIELDS.filter((other) => other !== field);
    const fieldAt = (index: number) =>
      String(index) === picked ? field : others.find((other) => mapping[other] === index);
    onMap(columns.map((_, index) => fieldAt(index)).join());
  }

  return (
    <Card padding="lg">
      <Title order={2} size="h4">
        {t('editorial.import.columns')}
      </Title>
      <Text size="sm" c="dimmed" mb="sm">
        {t('editorial.import.columnsHint')}
      </Text>
      <SimpleGrid cols={{ base: 2, md: 5, lg: 7 }} spacing="xs">
        {fields.map((field) => {
          const example = columns[mapping[field] ?? -1]?.example;
          return (
            <div key={field}>
              <NativeSelect
                size="xs"
                styles={{ input: { fontWeight: mapping[field] === undefined ? 400 : 700 } }}
                label={fieldLabel(field)}
                data={choices}
                disabled={disabled}
                value={mapping[field] ?? ''}
                onChange={({ target }) => assign(field, target.value)}
              />
              <Text size="xs" c="dimmed" truncate mt={2}>
                {example && t('editorial.import.example', { example })}
              </Text>
            </div>
          );
        })}
      </SimpleGrid>
    </Card>
  );
}
