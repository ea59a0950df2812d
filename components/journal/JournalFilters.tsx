import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/components/ui/Chip';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { listJournalWineries } from '@/core/api/journal';
import { MAX_RATING, RATINGS, type JournalFilter } from '@/core/journal/rules';
import { useRead } from '@/hooks/useApi';

const ANY = '';

type JournalFiltersProps = { filter: JournalFilter; onChange: (filter: JournalFilter) => void };

/** Offers only the regions and wineries that the journal holds. */
export function JournalFilters({ filter, onChange }: JournalFiltersProps) {
  const { t } = useTranslation();
  const wineries = useRead(listJournalWineries).data?.items ?? [];
  const regions = new Map(wineries.map(({ regionId, regionName }) => [regionId, regionName]));
  return (
    <ChipBar>
      <FilterChip
        title={t('journal.filters.rating')}
        options={RATINGS.map((count) => ({
          id: count,
          title: t(count === MAX_RATING ? 'journal.stars' : 'journal.filters.atLeast', { count }),
        })).reverse()}
        value={filter.rating}
        onChange={(rating) => onChange({ ...filter, rating })}
      />
      <FilterChip
        title={t('journal.filters.regionId')}
        options={[...regions]
          .map(([id, title]) => ({ id, title }))
          .sort((a, b) => a.title.localeCompare(b.title))}
        value={filter.regionId}
        onChange={(regionId) => onChange({ ...filter, regionId, wineryId: undefined })}
      />
      <FilterChip
        title={t('journal.filters.wineryId')}
        options={wineries
          .filter(({ regionId }) => regionId === (filter.regionId ?? regionId))
          .map(({ id, name, regionName }) => ({ id, title: name, detail: regionName }))}
        value={filter.wineryId}
        onChange={(wineryId) => onChange({ ...filter, wineryId })}
      />
    </ChipBar>
  );
}

type FilterChipProps<Id> = {
  title: string;
  options: Option<Id>[];
  value: Id | undefined;
  onChange: (id: Id | undefined) => void;
};

function FilterChip<Id extends string | number>({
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
        options={[{ id: ANY, title: t('journal.filters.any') }, ...options]}
        selectedId={value ?? ANY}
        onPick={(id) => onChange(id === ANY ? undefined : id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
