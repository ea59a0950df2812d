import { create } from 'zustand';

import type { TourPlan } from '@/core/api/tours';
import type { TourState } from '@/core/engine/types';

export type ActiveTour = {
  id: string;
  plan: TourPlan;
  /** Minutes at each stop, where they differ from the default. */
  stayMinutes: Record<string, number>;
  state: TourState;
};

type ActiveTourStore = {
  /** False until the saved tour has been looked for. */
  isLoaded: boolean;
  /** The tour under way, or the one that ended last, for its summary. */
  tour: ActiveTour | null;
  /** Location is on. False after a kill, until the traveller resumes. */
  isRunning: boolean;
  /** Progress could not be written, so a kill would lose it. */
  isUnsaved: boolean;
};

export const useActiveTour = create<ActiveTourStore>(() => ({
  isLoaded: false,
  tour: null,
  isRunning: false,
  isUnsaved: false,
}));

export function underWay({ tour } = useActiveTour.getState()): ActiveTour | null {
  return tour?.state.status === 'active' ? tour : null;
}
