import { DAY_MS } from '@/core/time/zones';

export const TOUR_MODES = ['drive', 'bike'] as const;
export const TOUR_STATUSES = ['draft', 'active', 'completed', 'abandoned'] as const;

export type TourMode = (typeof TOUR_MODES)[number];
export type TourStatus = (typeof TOUR_STATUSES)[number];

export const MIN_STOPS = 2;
export const MAX_STOPS = 12;
export const BIKE_LOOP_LIMIT_M = 60_000;
/** A stop further than this from any road cannot be toured. */
export const MAX_ROAD_GAP_M = 1000;
export const FREE_STARTS_PER_MONTH = 3;
export const MAX_DRAFTS = 100;
/** An active tour closes by itself this long after its start. */
export const TOUR_LIFE_MS = DAY_MS;
const COMPLETED_SHARE_OF_LEGS = 0.8;
export const DEFAULT_TRIGGER_RADIUS_M: Record<TourMode, number> = { drive: 400, bike: 150 };

/** The `fromId` of the approach leg, which begins at the traveller and not at a stop. */
export const ORIGIN_ID = 'origin';

export function exceedsBikeLoopLimit(tour: {
  mode: TourMode;
  loop: boolean;
  totalDistanceM: number;
}): boolean {
  return tour.mode === 'bike' && tour.loop && tour.totalDistanceM > BIKE_LOOP_LIMIT_M;
}

export function statusOnEnding(legsDone: number, legCount: number): 'completed' | 'abandoned' {
  return legsDone / legCount >= COMPLETED_SHARE_OF_LEGS ? 'completed' : 'abandoned';
}
