import { dispatch } from '@/stores/activeTour/runtime';
import { underWay } from '@/stores/activeTour/store';

export { useActiveTour } from '@/stores/activeTour/store';

/** A check-in tells the tour that its traveller has reached this winery. */
export function markArrived(wineryId: string): void {
  if (underWay()?.state.isPreview === false) dispatch({ type: 'arrived', stopId: wineryId });
}
