import { askForRoute, NO_PROGRESS, say } from '@/core/engine/directions';
import { mergeLegs } from '@/core/engine/mergeLegs';
import { currentLeg, metresLeft, stopOf } from '@/core/engine/standing';
import { KMH } from '@/core/engine/tuning';
import type { Course, Leg, Step, TourState } from '@/core/engine/types';
import { metresBetween } from '@/core/geo/distance';
import type { TourMode } from '@/core/tours/rules';

/** Progress as the crow flies, for guessing at a leg until the router has answered. */
const CROW_MPS: Record<TourMode, number> = { drive: 40 * KMH, bike: 12 * KMH };

export function unroutedLeg(course: Course, fromId: string, toId: string): Leg {
  const from = stopOf(course, fromId);
  const to = stopOf(course, toId);
  const distanceM = from && to ? Math.round(metresBetween(from, to)) : 0;
  const durationS = Math.round(distanceM / CROW_MPS[course.mode]);
  return { fromId, toId, distanceM, durationS, geometry: '', clipIds: [], turns: [] };
}

/** The index of the coming leg that ends at this stop, or -1. */
export function legTo({ legs, legIndex }: TourState, stopId: string): number {
  return legs.findIndex(({ toId }, index) => index >= legIndex && toId === stopId);
}

/** A loop's closing leg has to stay last. */
export function isWayHome({ legs, skippedStopIds }: TourState, index: number): boolean {
  const toId = legs[index]?.toId ?? '';
  const wasBefore = skippedStopIds.includes(toId) || legs[0]?.toId === toId;
  return index > 0 && index === legs.length - 1 && wasBefore;
}

export function announceNextStop({ course, state }: Step): void {
  const stop = stopOf(course, currentLeg(state)?.toId);
  const distanceM = metresLeft(course, state);
  if (stop && distanceM !== null) say(state, { kind: 'nextStop', name: stop.name, distanceM });
}

/** Takes the stop out of the route, merging the legs on either side. */
export function dropStop({ course, state }: Step, index: number): void {
  const [first, second] = state.legs.slice(index);
  if (!first) return;
  const isCurrent = index === state.legIndex;
  const merged = !second
    ? []
    : first.geometry && second.geometry
      ? [mergeLegs(first, second, isCurrent ? state.progress.alongM : 0)]
      : [unroutedLeg(course, first.fromId, second.toId)];
  state.legs = [...state.legs.slice(0, index), ...merged, ...state.legs.slice(index + 2)];
  state.skippedStopIds = [...state.skippedStopIds, first.toId];
  // Its story would announce a gate that the traveller no longer means to reach.
  const stories = course.clips.filter((c) => c.kind === 'arrival' && c.wineryId === first.toId);
  state.queue = state.queue.filter((clipId) => !stories.some(({ id }) => id === clipId));
  if (isCurrent) state.progress = { ...state.progress, hasPassedGate: false };
}

export function skipStop(step: Step, stopId: string): void {
  const index = legTo(step.state, stopId);
  if (index < 0) return;
  dropStop(step, index);
  askForLeg(step, index);
  if (index === step.state.legIndex && !step.state.visit) announceNextStop(step);
}

/** Brings a later stop to the front. The others keep their order. */
export function visitNext(step: Step, stopId: string): void {
  const { course, state } = step;
  const index = legTo(state, stopId);
  const leg = currentLeg(state);
  if (!leg || index <= state.legIndex || isWayHome(state, index)) return;

  const coming = state.legs.slice(state.legIndex);
  const order = [
    stopId,
    ...coming.filter((other) => other !== state.legs[index]).map((l) => l.toId),
  ];
  const legs = order.map((toId, place) => {
    const fromId = order[place - 1] ?? leg.fromId;
    const same = coming.find((other) => other.fromId === fromId && other.toId === toId);
    return same ?? unroutedLeg(course, fromId, toId);
  });
  state.legs = [...state.legs.slice(0, state.legIndex), ...legs];
  state.progress = NO_PROGRESS;
  for (const [place, { geometry }] of legs.entries()) {
    if (!geometry) askForLeg(step, state.legIndex + place);
  }
}

export function takeNewRoute({ state }: Step, leg: Leg): void {
  const index = legTo(state, leg.toId);
  const old = state.legs[index];
  if (old?.fromId !== leg.fromId) return;
  state.legs = state.legs.map((kept) => (kept === old ? { ...leg, clipIds: old.clipIds } : kept));
  if (index !== state.legIndex) return;
  const { hasPassedGate, rerouteAskedAt } = state.progress;
  state.progress = { ...NO_PROGRESS, hasPassedGate, rerouteAskedAt };
}

function askForLeg(step: Step, index: number): void {
  const { course, state, commands } = step;
  const leg = state.legs[index];
  const from = stopOf(course, leg?.fromId);
  if (index === state.legIndex && !state.visit) askForRoute(step);
  else if (leg && from) {
    const { fromId, toId } = leg;
    commands.push({ type: 'reroute', fromId, toId, from: { lat: from.lat, lng: from.lng } });
  }
}
