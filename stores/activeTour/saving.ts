import AsyncStorage from '@react-native-async-storage/async-storage';

import { readText, removeFile, writeText } from '@/services/files';
import { useActiveTour, type ActiveTour } from '@/stores/activeTour/store';

// Geometry and transcripts are large and rarely change, so they are kept apart from the progress
// that is written after every event.
const ROUTE_FILE = 'tour/route-v1.json';
const PROGRESS_KEY = 'tour-progress-v1';

let waiting: ActiveTour | null | undefined;
let savedLegs: unknown;
let lastSave = Promise.resolve();

/** Null forgets the saved tour. Of several calls made during one write, only the last is written. */
export function saveTour(tour: ActiveTour | null): void {
  waiting = tour;
  lastSave = lastSave.then(async () => {
    const next = waiting;
    if (next === undefined) return;
    waiting = undefined;
    const isUnsaved = await write(next).then(
      () => false,
      () => true,
    );
    if (isUnsaved !== useActiveTour.getState().isUnsaved) useActiveTour.setState({ isUnsaved });
  });
}

export function whenSaved(): Promise<void> {
  return lastSave;
}

export async function readSavedTour(): Promise<ActiveTour | null> {
  const [routeText, progressText] = await Promise.all([
    readText(ROUTE_FILE),
    AsyncStorage.getItem(PROGRESS_KEY),
  ]);
  if (!routeText || !progressText) return null;
  const { legs, ...route } = JSON.parse(routeText);
  const { id, progress } = JSON.parse(progressText);
  return id === route.id ? { ...route, state: { ...progress, legs } } : null;
}

async function write(tour: ActiveTour | null): Promise<void> {
  if (!tour) {
    savedLegs = undefined;
    await Promise.all([AsyncStorage.removeItem(PROGRESS_KEY), removeFile(ROUTE_FILE)]);
    return;
  }
  const { state, ...route } = tour;
  const { legs, ...progress } = state;
  if (legs !== savedLegs) await writeText(ROUTE_FILE, JSON.stringify({ ...route, legs }));
  savedLegs = legs;
  await AsyncStorage.setItem(PROGRESS_KEY, JSON.stringify({ id: tour.id, progress }));
}
