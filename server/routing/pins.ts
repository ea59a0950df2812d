import type { Position } from '@/core/geo/distance';

export type RegionPin = Position & { regionId: string };

/** Everything worked out in advance is keyed by position, so a moved pin finds nothing stale. */
export function pinKey({ lat, lng }: Position): string {
  return `${lat},${lng}`;
}

/** Without the rest of a record, which would be copied to the router process. */
export function pinOf({ lat, lng }: Position): Position {
  return { lat, lng };
}
