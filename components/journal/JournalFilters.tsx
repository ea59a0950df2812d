import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { listJournalWineries } from '@/core/api/journal';
import { MAX_RATING, RATINGS, type JournalFilter } from '@/core/journal/rules';
import { useRead } from '@/hooks/useApi';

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
