import type { Atlas, Place } from '@/core/api/atlas';
import type { NewCheckIn } from '@/core/api/checkIns';
import type { Visit } from '@/core/atlas/passport';

/** What a traveller does to the atlas. Each is stored on the phone first, and sent in order. */
export type AtlasChange =
  | { type: 'checkIn'; checkIn: NewCheckIn; day: string; place: Place }
  | { type: 'privacy'; id: string; private: boolean }
  | { type: 'delete'; id: string }
  | { type: 'save'; place: Place; saved: boolean };

type OwnAtlas = { visits: Visit[]; saved: Place[]; badges: Atlas['badges'] };

export const EMPTY_ATLAS: Atlas = { checkIns: [], savedWineryIds: [], places: [], badges: [] };

export function placeAt(
  { id, name, lat, lng, regionId }: Omit<Place, 'regionName' | 'country'>,
  region: { name: string; country: string },
): Place {
  return { id, name, lat, lng, regionId, regionName: region.name, country: region.country };
}

/** The atlas as it will be once these changes arrive, newest first. Some may have arrived already. */
export function withChanges(atlas: Atlas, changes: readonly AtlasChange[]): OwnAtlas {
  const places = new Map(atlas.places.map((place) => [place.id, place]));
  const visits = new Map<string, Visit>();
  for (const checkIn of atlas.checkIns) {
    const place = places.get(checkIn.wineryId);
    if (place) visits.set(checkIn.id, { ...checkIn, place, waiting: false });
  }
  let saved = atlas.savedWineryIds.flatMap((id) => places.get(id) ?? []);

  for (const change of changes) {
    if (change.type === 'save') {
      const others = saved.filter(({ id }) => id !== change.place.id);
      saved = change.saved ? [change.place, ...others] : others;
    } else if (change.type === 'delete') {
      visits.delete(change.id);
    } else if (change.type === 'privacy') {
      const visit = visits.get(change.id);
      if (visit) visits.set(visit.id, { ...visit, private: change.private });
    } else if (!visits.has(change.checkIn.id)) {
      const { checkIn, day, place } = change;
      visits.set(checkIn.id, {
        private: false,
        ...checkIn,
        day,
        place,
        plausible: true,
        waiting: true,
      });
    }
  }
  const newestFirst = [...visits.values()].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  return { visits: newestFirst, saved, badges: atlas.badges };
}
