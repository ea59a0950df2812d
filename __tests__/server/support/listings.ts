import type { ListingForm } from '@/core/api/marketplaceStaff';

/** Leaves at 10:00 every day, for NZ$95 a person. */
export function dailyListing(stopIds: string[], fields: Partial<ListingForm> = {}): ListingForm {
  return {
    title: 'Test Tour',
    description: 'Made up.',
    priceMinor: 9500,
    currency: 'NZD',
    capacity: 10,
    durationMin: 240,
    stopIds,
    meetingPoint: 'The clock tower',
    included: [],
    cutoffHours: 2,
    weekly: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, time: '10:00' })),
    blackoutDates: [],
    published: true,
    ...fields,
  };
}

/** Submits the test processor's card page, as a browser would. */
export async function submitCard(checkoutUrl: string | undefined, number: string): Promise<void> {
  const body = new URLSearchParams({ number });
  await (await fetch(checkoutUrl ?? '', { method: 'POST', body, redirect: 'manual' })).text();
}
