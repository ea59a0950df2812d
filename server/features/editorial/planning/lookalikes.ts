import Flatbush from 'flatbush';

import { METRES_PER_DEGREE, metresBetween, moveBy, type Position } from '@/core/geo/distance';
import { boxAround } from '@/core/maps/box';
import {
  likenessOf,
  nameKeys,
  type Likeness,
  type NameKeys,
} from '@/server/features/editorial/planning/names';

export type Place = Position & { name: string };
export type Lookalike<Item> = { item: Item; likeness: Likeness; metres: number };

const SEARCH_RADIUS_M = 3000;
const SAME_PIN_M = 1;
/** Keeps the work linear when a whole list shares one position. */
const MAX_NEIGHBOURS = 40;
const LIKENESS_ORDER: Likeness[] = ['same', 'variant', 'similar'];

export function byCloseness(a: Lookalike<unknown>, b: Lookalike<unknown>): number {
  return (
    LIKENESS_ORDER.indexOf(a.likeness) - LIKENESS_ORDER.indexOf(b.likeness) || a.metres - b.metres
  );
}

/** The items in the band of latitude where these places' lookalikes can lie. */
export function inReachOf<Item extends Place>(places: Place[], items: Item[]): Item[] {
  const [, south, , north] = boxAround(places);
  const margin = SEARCH_RADIUS_M / METRES_PER_DEGREE;
  return items.filter(({ lat }) => lat >= south - margin && lat <= north + margin);
}

/** The returned function lists the nearby items with a name like the place's, closest match first. */
export function lookalikeFinder<Item extends Place>(items: Item[]) {
  if (items.length === 0) return (): Lookalike<Item>[] => [];
  const index = new Flatbush(items.length);
  const entries = items.map((item) => ({ item, keys: nameKeys(item.name) }));
  const spotOf = ({ lat, lng }: Position, keys: NameKeys) => `${lat},${lng},${keys.whole}`;
  const bySpot = new Map(entries.toReversed().map((each) => [spotOf(each.item, each.keys), each]));
  for (const { lat, lng } of items) index.add(lng, lat);
  index.finish();

  return (place: Place): Lookalike<Item>[] => {
    const keys = nameKeys(place.name);
    const degrees = moveBy(place, 0, SEARCH_RADIUS_M).lng - place.lng;
    const nearest = index.neighbors(place.lng, place.lat, MAX_NEIGHBOURS, degrees);
    const around = new Set([bySpot.get(spotOf(place, keys)), ...nearest.map((at) => entries[at])]);
    const found: Lookalike<Item>[] = [];
    for (const entry of around) {
      if (!entry || entry.item === place) continue;
      const metres = metresBetween(place, entry.item);
      const likeness = likenessOf(keys, entry.keys, metres < SAME_PIN_M);
      if (likeness) found.push({ item: entry.item, likeness, metres });
    }
    return found.sort(byCloseness);
  };
}
