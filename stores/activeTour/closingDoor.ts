import type { CatalogueIndex } from '@/core/catalogue/copy';
import { isWayHome, unroutedLeg } from '@/core/engine/itinerary';
import { currentLeg, secondsLeft, stopOf } from '@/core/engine/standing';
import { findClosingDoor } from '@/core/tours/closingDoor';
import { t } from '@/i18n';
import type { ActiveTour } from '@/stores/activeTour/store';
import { currentCatalogue } from '@/stores/catalogue';

/** A door ahead that will have closed, were the traveller to carry on from here now. */
export function closingDoorAhead(
  { plan, state, stayMinutes }: ActiveTour,
  catalogue: CatalogueIndex,
) {
  const leg = currentLeg(state);
  if (!leg || state.isPreview) return undefined;
  const coming = state.legs.filter(
    (_, index) => index >= state.legIndex && !isWayHome(state, index),
  );
  const stops = coming.map(({ toId: id }) => {
    const winery = catalogue.wineryById.get(id);
    const timeZone = catalogue.regionById.get(winery?.regionId ?? '')?.timeZone ?? 'UTC';
    return { id, schedule: winery?.schedule ?? null, timeZone };
  });
  const legs = coming.map((each) =>
    each === leg ? { ...leg, durationS: secondsLeft(plan, state) } : each,
  );
  const door = findClosingDoor(
    { startAt: state.now, stops, legs, stayMinutes },
    (toId) => unroutedLeg(plan, leg.fromId, toId).durationS,
  );
  return (
    door && {
      ...door,
      name: stopOf(plan, door.stopId)?.name ?? '',
      timeZone: stops.find(({ id }) => id === door.stopId)?.timeZone,
    }
  );
}

/** Said aloud on driving off, since nobody should be looking at the screen. */
export function warningOnLeaving(tour: ActiveTour): string | undefined {
  const door = closingDoorAhead(tour, currentCatalogue());
  return door && t('player.spoken.closingDoor', { name: door.name });
}
