import { SECOND_MS } from '@/core/time/zones';
import type { TourMode } from '@/core/tours/rules';

export const KMH = 1 / 3.6;

export const MAX_BELIEVABLE_MPS = 130 * KMH;
/** Above this the traveller is moving: typing is locked and nothing pops up. */
export const MOVING_MPS = 10 * KMH;
/** Below this the traveller has slowed down to arrive. Cyclists cruise near 10 km/h uphill. */
export const SLOW_MPS: Record<TourMode, number> = { drive: MOVING_MPS, bike: 5 * KMH };
/** A waiting story is missed once its place is this far behind. */
export const BEHIND_M: Record<TourMode, number> = { drive: 1000, bike: 300 };

/** A fix older than this says little about where the traveller is now. */
export const STALE_FIX_MS = 30 * SECOND_MS;

/** How long a spoken prompt is expected to take. */
export const PROMPT_S = 4;
/** A story that was cut into resumes this much earlier. */
export const REWIND_S = 2;
