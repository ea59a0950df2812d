import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';

const ANY = '';

type FilterChipProps<Id> = {
  title: string;
  options: Option<Id>[];
  value: Id | undefined;
  onChange: (id: Id | undefined) => void;
};

/** A chip that opens a list of values to filter by. Undefined is any. */
export function FilterChip<Id extends string | number>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Id>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find(({ id }) => id === value)?.title ?? title}
        selected={value === undefined ? undefined : true}
        trailingIcon="down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Id | typeof ANY>
        visible={isOpen}
        title={title}
        options={[{ id: ANY, title: t('common.any') }, ...options]}
        selectedId={value ?? ANY}
        onPick={(id) => onChange(id === ANY ? undefined : id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
