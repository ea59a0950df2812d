import type { Position } from '@/core/geo/distance';
import type { TourMode } from '@/core/tours/rules';

export type NavigationApp = 'apple' | 'google' | 'waze';

/** A link that opens the app where it is installed, and its website elsewhere. */
export function directionsLink(app: NavigationApp, { lat, lng }: Position, mode: TourMode): string {
  const place = `${lat},${lng}`;
  const isBike = mode === 'bike';
  return {
    apple: `https://maps.apple.com/?daddr=${place}&dirflg=${isBike ? 'c' : 'd'}`,
    google: `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=${isBike ? 'bicycling' : 'driving'}`,
    waze: `https://waze.com/ul?ll=${place}&navigate=yes`,
  }[app];
}
