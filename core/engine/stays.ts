import { metresFromGrounds, NEAR_M } from '@/core/engine/grounds';
import { stopOf } from '@/core/engine/standing';
import { SLOW_MPS } from '@/core/engine/tuning';
import type { Fix, Step, Track } from '@/core/engine/types';
import { metresBetween } from '@/core/geo/distance';
import { MINUTE_MS } from '@/core/time/zones';

/** Longer in one place than traffic or a red light keeps anyone. */
const STAY_MS = 3 * MINUTE_MS;

/**
 * Notes a stay where the traveller had been resting until the next fix came. Judging one fix late
 * also counts a tasting indoors, during which no fix arrives at all.
 */
export function watchForStay(step: Step, { fix, rest }: Track, nextFixAt: number): void {
  if (nextFixAt - rest.at >= STAY_MS) noteStay(step, fix);
}

/** A tour ends on reaching its last stop, before anyone could have rested there. */
export function noteFinalStay(step: Step): void {
  const { track, visit } = step.state;
  if (visit && track && (track.speedMps ?? 0) < SLOW_MPS[step.course.mode])
    noteStay(step, track.fix);
}

/** Keeps, for each reached stop beside the fix, whichever fix came nearest to its door. */
function noteStay({ course, state }: Step, fix: Fix): void {
  for (const leg of state.legs.slice(0, state.legIndex)) {
    const stop = stopOf(course, leg.toId);
    if (!stop || metresFromGrounds(course, leg, fix) > NEAR_M) continue;
    const known = state.stays.find(({ wineryId }) => wineryId === stop.id);
    if (known && metresBetween(known, stop) <= metresBetween(fix, stop)) continue;
    const { lat, lng, accuracyM } = fix;
    const at = new Date(fix.at).toISOString();
    state.stays = [
      ...state.stays.filter((stay) => stay !== known),
      { wineryId: stop.id, at, lat, lng, accuracyM: accuracyM ?? 0 },
    ];
  }
}
