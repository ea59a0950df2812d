import { hasFreshFix, isMoving } from '@/core/engine/standing';
import { underWay, useActiveTour } from '@/stores/activeTour/store';

/** True while a real tour is moving faster than 10 km/h. */
export function useTypingLocked(): boolean {
  return useActiveTour((store) => {
    const state = store.isRunning ? underWay(store)?.state : undefined;
    return state !== undefined && hasFreshFix(state) && isMoving(state);
  });
}
