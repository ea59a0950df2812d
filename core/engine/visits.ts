import { NO_PROGRESS, say } from '@/core/engine/directions';
import { metresFromGrounds, NEAR_M } from '@/core/engine/grounds';
import { announceNextStop, dropStop, isWayHome, legTo, visitNext } from '@/core/engine/itinerary';
import { currentLeg, isOnRoad, metresLeft, stopOf } from '@/core/engine/standing';
import { SLOW_MPS } from '@/core/engine/tuning';
import type { Fix, Step, Track } from '@/core/engine/types';
import { SECOND_MS } from '@/core/time/zones';
import { ORIGIN_ID } from '@/core/tours/rules';

/** With more road than this to go, slowing down beside a stop is a junction, not the gate. */
const LAST_STRETCH_M = 250;
const LEAVE_M = 120;
/** Further than a stroll round the grounds. */
const GONE_M = 400;
const SETTLED_MS = 90 * SECOND_MS;
const NEXT_DOOR = { metres: 250, afterMs: 15 * SECOND_MS };

/** Notices the traveller reaching a stop and leaving it. */
export function watchStops(step: Step, track: Track): void {
  const { course, state } = step;
  const isSlow = track.speedMps !== null && track.speedMps < SLOW_MPS[course.mode];
  if (state.visit) watchVisit(step, track.fix, isSlow);

  const leg = currentLeg(state);
  if (!leg) return;
  const awayM = metresFromGrounds(course, leg, track.fix);
  const isAtGate =
    awayM <= NEAR_M && (!isOnRoad(state) || (metresLeft(course, state) ?? 0) <= LAST_STRETCH_M);

  if (state.visit) {
    // Neighbours may share a gate, so that nobody ever leaves one for the other.
    const isNextDoor =
      leg.distanceM <= NEXT_DOOR.metres &&
      track.fix.at - state.visit.since >= NEXT_DOOR.afterMs &&
      awayM <= metresFromGrounds(course, state.legs[state.legIndex - 1], track.fix) + NEAR_M / 10;
    if (isSlow && isAtGate && isNextDoor) arriveAt(step, leg.toId);
    return;
  }

  const isSettled = isSlow && track.fix.at - track.rest.at >= SETTLED_MS;
  const beginsHere = leg.fromId === ORIGIN_ID && !leg.geometry;
  if ((isAtGate && (isSlow || beginsHere)) || (awayM <= NEAR_M && isSettled)) {
    arriveAt(step, leg.toId);
    return;
  }
  if (isAtGate) state.progress = { ...state.progress, hasPassedGate: true };

  const elsewhere = state.legs.find(
    (later, index) =>
      index > state.legIndex &&
      (isSettled || (isSlow && index === state.legIndex + 1 && state.progress.hasPassedGate)) &&
      metresFromGrounds(course, later, track.fix) <= NEAR_M,
  );
  if (elsewhere) arriveAt(step, elsewhere.toId);
}

/**
 * Reaches any coming stop. Out of order, the stop that was due is given up if the traveller drove
 * past it, and otherwise stays next.
 */
export function arriveAt(step: Step, stopId: string): void {
  const { course, state } = step;
  const index = legTo(state, stopId);
  if (index < 0 || state.visit?.stopId === stopId) return;
  if (index === state.legIndex + 1 && state.progress.hasPassedGate) dropStop(step, state.legIndex);
  else if (index > state.legIndex && !isWayHome(state, index)) visitNext(step, stopId);

  const leg = currentLeg(state);
  const stop = stopOf(course, stopId);
  if (!stop || leg?.toId !== stopId) return;
  const fix = state.track?.fix;
  const nearestM = fix ? metresFromGrounds(course, leg, fix) : 0;
  state.visit = { stopId, since: fix?.at ?? state.now, nearestM };
  state.legIndex += 1;
  state.progress = NO_PROGRESS;
  state.prompts = [];
  // Someone who starts the tour at its first stop knows where they are.
  if (leg.geometry || leg.fromId !== ORIGIN_ID) {
    say(state, { kind: 'arrival', name: stop.name, isLast: !currentLeg(state) });
  }
}

function watchVisit(step: Step, fix: Fix, isSlow: boolean): void {
  const { course, state } = step;
  if (!state.visit) return;
  const awayM = metresFromGrounds(course, state.legs[state.legIndex - 1], fix);
  const nearestM = Math.min(state.visit.nearestM, awayM);
  const leg = currentLeg(state);
  const leaveM = Math.min(LEAVE_M, Math.max(LEAVE_M / 3, (leg?.distanceM ?? 0) / 4));
  const hasLeft =
    awayM - nearestM > (isSlow ? GONE_M : leaveM) ||
    // A long driveway can run beside the road out.
    (!isSlow && state.progress.strayFixes === 0 && state.progress.alongM > GONE_M);
  if (leg && hasLeft) {
    state.visit = null;
    announceNextStop(step);
  } else if (nearestM < state.visit.nearestM) state.visit = { ...state.visit, nearestM };
}
