import type { Departure, GuidedTour } from '@/core/api/marketplace';
import type { Money } from '@/core/marketplace/money';

export type TourFilter = {
  date?: string;
  partySize?: number;
  maxPrice?: Money;
  maxDurationMin?: number;
};

/** Those with room for the party. `now` matters for a list that was cached a while ago. */
export function bookableDepartures(
  { departures }: Pick<GuidedTour, 'departures'>,
  { date, partySize = 1 }: TourFilter,
  now: string,
): Departure[] {
  return departures.filter(
    (departure) =>
      departure.salesCloseAt > now &&
      departure.seatsLeft >= partySize &&
      (date === undefined || departure.date === date),
  );
}

export function passesFilter(tour: GuidedTour, filter: TourFilter, now: string): boolean {
  const { date, partySize, maxPrice, maxDurationMin = Infinity } = filter;
  const isAffordable =
    !maxPrice || (tour.currency === maxPrice.currency && tour.priceMinor <= maxPrice.amountMinor);
  const asksForSeats = date !== undefined || partySize !== undefined;
  return (
    isAffordable &&
    tour.durationMin <= maxDurationMin &&
    (!asksForSeats || bookableDepartures(tour, filter, now).length > 0)
  );
}
