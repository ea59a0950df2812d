import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SeatCalendar } from '@/components/marketplace/SeatCalendar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { Sheet } from '@/components/ui/Sheet';
import type { GuidedTour } from '@/core/api/marketplace';
import type { TourFilter } from '@/core/marketplace/filters';
import { formatMoney } from '@/core/marketplace/money';
import { formatDay, formatDuration } from '@/i18n/formats';

type TourFiltersProps = {
  tours: GuidedTour[];
  filter: TourFilter;
  onChange: (filter: TourFilter) => void;
};

/** Chips for a `ChipBar`. They offer the dates, sizes, prices and lengths that these tours have. */
export function TourFilters({ tours, filter, onChange }: TourFiltersProps) {
  const { t } = useTranslation();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const upTo = (limit: string) => t('marketplace.filters.upTo', { limit });
  const largestParty = Math.max(0, ...tours.map(({ capacity }) => capacity));
  const durations = [...new Set(tours.map(({ durationMin }) => durationMin))].sort((a, b) => a - b);
  const prices = new Map(
    [...tours]
      .sort((a, b) => a.priceMinor - b.priceMinor)
      .map(({ priceMinor: amountMinor, currency }) => [
        formatMoney(amountMinor, currency),
        { amountMinor, currency },
      ]),
  );

  function pickDate(date?: string) {
    setIsPickingDate(false);
    onChange({ ...filter, date });
  }

  return (
    <>
      <Chip
        label={filter.date ? formatDay(filter.date, 'day') : t('marketplace.filters.date')}
        selected={filter.date ? true : undefined}
        trailingIcon="down"
        onPress={() => setIsPickingDate(true)}
      />
      <FilterChip
        title={t('marketplace.filters.party')}
        options={Array.from({ length: largestParty }, (_, index) => ({
          id: index + 1,
          title: t('common.people', { count: index + 1 }),
        }))}
        value={filter.partySize}
        onChange={(partySize) => onChange({ ...filter, partySize })}
      />
      <FilterChip
        title={t('marketplace.filters.price')}
        options={[...prices.keys()].map((id) => ({ id, title: upTo(id) }))}
        value={
          filter.maxPrice && formatMoney(filter.maxPrice.amountMinor, filter.maxPrice.currency)
        }
        onChange={(price) => onChange({ ...filter, maxPrice: prices.get(price ?? '') })}
      />
      <FilterChip
        title={t('marketplace.filters.duration')}
        options={durations.map((id) => ({ id, title: upTo(formatDuration(id * 60)) }))}
        value={filter.maxDurationMin}
        onChange={(maxDurationMin) => onChange({ ...filter, maxDurationMin })}
      />
      {isPickingDate && (
        <Sheet
          visible
          title={t('marketplace.filters.date')}
          onClose={() => setIsPickingDate(false)}
        >
          <SeatCalendar
            departures={tours
              .flatMap(({ departures }) => departures)
              .sort((a, b) => a.startsAt.localeCompare(b.startsAt))}
            date={filter.date}
            onPick={pickDate}
          />
          <Button
            kind="secondary"
            label={t('marketplace.filters.anyDate')}
            onPress={() => pickDate()}
          />
        </Sheet>
      )}
    </>
  );
}
