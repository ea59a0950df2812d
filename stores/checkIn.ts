import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Place } from '@/core/api/atlas';
import type { EarnedBadge } from '@/core/api/badges';
import { placeAt } from '@/core/atlas/changes';
import type { Visit } from '@/core/atlas/passport';
import {
  admitCheckIn,
  FIX_MAX_AGE_MS,
  reachOf,
  type CheckInFix,
  type Reach,
} from '@/core/checkIns/rules';
import { found, isRefusal } from '@/core/refusal';
import { haptic } from '@/services/haptics';
import { markArrived } from '@/stores/activeTour/runtime';
import { atlasWrite } from '@/stores/atlas';
import { currentCatalogue } from '@/stores/catalogue';
import { locate, useLocation } from '@/stores/location';
import { enqueueAndWatch } from '@/stores/outbox';
import { onAccountLeft } from '@/stores/session';

type TimedFix = CheckInFix & { at: string };

export type CheckInOutcome = { place: Place } & (
  | { status: 'saved'; id: string; badges: EarnedBadge[] }
  | { status: 'refused'; code: string; message: string; reach: Reach }
  | { status: 'noFix' }
);

type CheckInState = { busyWineryId: string | null; outcome: CheckInOutcome | null };

/** The check-in under way, and the outcome on show. It outlives the button that began it. */
export const useCheckIn = create<CheckInState>(() => ({ busyWineryId: null, outcome: null }));

export function dismissOutcome(): void {
  useCheckIn.setState({ outcome: null });
}

/** Checks in from where the traveller stands. */
export function checkInHere(wineryId: string, visits: readonly Visit[]): Promise<void> {
  return attempt(wineryId, async () => {
    const fix = await locate();
    if (!fix || Date.now() - Date.parse(fix.at) >= FIX_MAX_AGE_MS) {
      return { status: 'noFix', place: cellarDoor(wineryId).place };
    }
    const outcome = await submit(wineryId, fix, visits, useLocation.getState().simulated !== null);
    if (outcome.status === 'saved') markArrived(wineryId);
    return outcome;
  });
}

/** Checks in for a stay that a tour noted, with its original time and position. */
export function confirmStay(stay: TimedFix & { wineryId: string }, visits: readonly Visit[]) {
  return attempt(stay.wineryId, () => submit(stay.wineryId, stay, visits, false));
}

export function wouldBeAdmitted(stay: TimedFix & { wineryId: string }, visits: readonly Visit[]) {
  try {
    return Boolean(admitCheckIn(stay, cellarDoor(stay.wineryId), visits, Date.now()));
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}

async function attempt(wineryId: string, run: () => Promise<CheckInOutcome>): Promise<void> {
  if (useCheckIn.getState().busyWineryId) return;
  useCheckIn.setState({ busyWineryId: wineryId });
  try {
    const outcome = await run();
    haptic[outcome.status === 'saved' ? 'success' : 'failure']();
    useCheckIn.setState({ outcome });
  } finally {
    useCheckIn.setState({ busyWineryId: null });
  }
}

async function submit(
  wineryId: string,
  { at, lat, lng, accuracyM }: TimedFix,
  visits: readonly Visit[],
  simulated: boolean,
): Promise<CheckInOutcome> {
  const winery = cellarDoor(wineryId);
  const { place } = winery;
  const checkIn = { id: randomUUID(), wineryId, at, lat, lng, accuracyM, simulated };
  const refused = ({ code, message }: { code: string; message: string }): CheckInOutcome => ({
    status: 'refused',
    place,
    code,
    message,
    reach: reachOf(winery, checkIn),
  });
  try {
    const day = admitCheckIn(checkIn, winery, visits, Date.now());
    const sending = await enqueueAndWatch(atlasWrite, { type: 'checkIn', checkIn, day, place });
    if (sending.status === 'refused') return refused(sending);
    const badges = (sending.status === 'sent' && sending.result?.badges) || [];
    return { status: 'saved', place, id: checkIn.id, badges };
  } catch (error) {
    if (isRefusal(error)) return refused(error);
    throw error;
  }
}

function cellarDoor(wineryId: string) {
  const { wineryById, regionById } = currentCatalogue();
  const winery = found(wineryById.get(wineryId), 'Winery');
  const region = found(regionById.get(winery.regionId), 'Region');
  return { ...winery, timeZone: region.timeZone, place: placeAt(winery, region) };
}

onAccountLeft(dismissOutcome);
