import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { RouteChoice, Timetable } from '@/core/api/tours';
import type { Position } from '@/core/geo/distance';
import { MAX_STOPS } from '@/core/tours/rules';
import { storedAs } from '@/stores/persisted';
import { onAccountLeft } from '@/stores/session';

/** The tour being built. Its `id` becomes the tour's id on Start. */
export type Draft = RouteChoice &
  Timetable & {
    id: string;
    /** When `origin` was read, in milliseconds. */
    locatedAt?: number;
  };

const blankDraft = (): Draft => ({
  id: randomUUID(),
  mode: 'drive',
  loop: false,
  stopIds: [],
  leaveAt: null,
  stayMinutes: {},
});

export const useDraft = create<Draft>()(persist(blankDraft, storedAs('draft')));

/** Replaces the draft. With no argument it clears it, as after Start. */
export function newDraft(fields: Partial<Draft> = {}): void {
  useDraft.setState({ ...blankDraft(), ...fields }, true);
}

export function changeDraft(changes: Partial<Omit<Draft, 'id'>>): void {
  useDraft.setState(changes);
}

/** The fields that start a draft from this position, read just now, or else from its first stop. */
export function originAt(here: Position | undefined): Pick<Draft, 'origin' | 'locatedAt'> {
  return { origin: here && { lat: here.lat, lng: here.lng }, locatedAt: here && Date.now() };
}

/** False when the tour is full. */
export function addStop(wineryId: string): boolean {
  const { stopIds } = useDraft.getState();
  if (stopIds.includes(wineryId)) return true;
  if (stopIds.length >= MAX_STOPS) return false;
  changeDraft({ stopIds: [...stopIds, wineryId] });
  return true;
}

export function removeStop(wineryId: string): void {
  changeDraft({ stopIds: useDraft.getState().stopIds.filter((id) => id !== wineryId) });
}

export function moveStop(from: number, to: number): void {
  const stopIds = [...useDraft.getState().stopIds];
  stopIds.splice(to, 0, ...stopIds.splice(from, 1));
  changeDraft({ stopIds });
}

onAccountLeft(() => newDraft());
