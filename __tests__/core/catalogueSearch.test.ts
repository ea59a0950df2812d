import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { RegionRecord, RegionTally, WineryRecord } from '@/core/api/catalogue';
import { catchUp, EMPTY_COPY, indexCatalogue } from '@/core/catalogue/copy';
import { boxOfRegion, featuredRegion } from '@/core/catalogue/featured';
import { searchRegions, searchWineries, shortlist } from '@/core/catalogue/search';
import { SUGGESTED_STOPS, suggestStops } from '@/core/catalogue/suggestion';
import { moveBy } from '@/core/geo/distance';
import { boxAround } from '@/core/maps/box';

import { EVERY_DAY_TEN_TO_FIVE, regionRecord, wineryRecord } from '../support/catalogueRecords';

const HERE = { lat: -41.5, lng: 173.85 };

async function indexOf(
  wineries: Partial<WineryRecord>[],
  regions: Partial<RegionRecord>[] = [{}],
  tallies: Record<string, RegionTally> = {},
) {
  const copy = await catchUp(EMPTY_COPY, async () => ({
    version: '1',
    hasMore: false,
    reset: true,
    regions: regions.map(regionRecord),
    wineries: wineries.map(wineryRecord),
    removedRegionIds: [],
    removedWineryIds: [],
    tallies: { regions: tallies, narratedIds: ['Told'] },
  }));
  return indexCatalogue(copy);
}

const namesOf = (records: { name: string }[]) => records.map(({ name }) => name);

const { wineries: named } = await indexOf(
  ["Hunter's Wines", 'Te Kairanga Māori', 'Château Élan', 'Bay View', 'Cloudy Bay', 'Embay'].map(
    (name) => ({ name }),
  ),
);

test.each([
  ['chateau elan', ['Château Élan']],
  ['ÉLAN châ', ['Château Élan']],
  ['maori', ['Te Kairanga Māori']],
  ['hunters', ["Hunter's Wines"]],
  ['hunter’s', ["Hunter's Wines"]],
  ['bay', ['Bay View', 'Cloudy Bay', 'Embay']],
  ['.*%', []],
])('searching for %s', (text, names) => {
  expect(namesOf(searchWineries(named, text))).toEqual(names);
});

test('any name is found by itself', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (name) => {
      expect(searchWineries((await indexOf([{ name }])).wineries, name)).toHaveLength(1);
    }),
  ));

test('regions are searched the same way', async () => {
  const { regions } = await indexOf([], [{ id: 'a', name: 'Hawke’s Bay' }, { name: 'Nelson' }]);
  expect(namesOf(searchRegions(regions, 'hawkes'))).toEqual(['Hawke’s Bay']);
});

test('archived wineries resolve by id but are in no list', async () => {
  const index = await indexOf([{ name: 'Gone', listed: false }, { name: 'Here' }]);
  expect(namesOf(index.wineries)).toEqual(['Here']);
  expect(namesOf(index.wineriesByRegion.get('valley') ?? [])).toEqual(['Here']);
  expect(index.wineryById.get('Gone')?.listed).toBe(false);
});

test('filters narrow the list, and distance orders it', async () => {
  const index = await indexOf(
    [
      { name: 'Cape', regionId: 'cape', schedule: EVERY_DAY_TEN_TO_FIVE, lat: -33.9, lng: 18.8 },
      { name: 'Open', schedule: EVERY_DAY_TEN_TO_FIVE, ...moveBy(HERE, 900, 0) },
      { name: 'Told', ...moveBy(HERE, 100, 0) },
    ],
    [{}, { id: 'cape', timeZone: 'Africa/Johannesburg' }],
  );
  const names = (criteria: Parameters<typeof shortlist>[1]) => namesOf(shortlist(index, criteria));
  expect(names({ regionId: 'cape' })).toEqual(['Cape']);
  expect(names({ openAt: '2027-01-06T23:00:00Z' })).toEqual(['Open']);
  expect(names({ openAt: '2027-01-06T10:00:00Z' })).toEqual(['Cape']);
  expect(names({ narratedOnly: true })).toEqual(['Told']);
  expect(names({ regionId: 'valley', excludedIds: new Set(['Told']) })).toEqual(['Open']);
  expect(names({ nearestTo: HERE })).toEqual(['Told', 'Open', 'Cape']);
});

test('a suggested tour prefers stories to nearness', () => {
  const candidates = Array.from({ length: 8 }, (_, at) => ({
    id: String(at),
    narrated: at % 2 === 1,
    ...moveBy(HERE, 0, at * 1500),
  }));
  expect(suggestStops(candidates).sort()).toEqual(['1', '3', '5', '7']);
});

test('a suggested tour repeats no stop, and needs two', () => {
  const offset = fc.integer({ min: 0, max: 5000 });
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset, fc.boolean())), (spots) => {
      const stops = suggestStops(
        spots.map(([north, east, narrated], at) => ({
          id: String(at),
          narrated,
          ...moveBy(HERE, north, east),
        })),
      );
      expect(new Set(stops).size).toBe(
        spots.length < 2 ? 0 : Math.min(spots.length, SUGGESTED_STOPS),
      );
    }),
  );
});

test('Explore opens near the traveller, else at home, and never on stories they cannot hear', async () => {
  const tally = { wineryCount: 2, narratedCount: 2, routableCount: 2, roads: 'full' } as const;
  const cape = { lat: -33.9, lng: 18.8 };
  const index = await indexOf(
    ['A', 'B'].map((name) => ({ name, regionId: 'cape', ...cape })),
    [{}, { id: 'cape', country: 'ZA' }, { id: 'club', exclusive: true }],
    {
      valley: { ...tally, audioMinutes: 9 },
      cape: { ...tally, audioMinutes: 5 },
      club: { ...tally, audioMinutes: 20 },
    },
  );
  const visitor = { homeCountry: 'FR', membership: 'free' } as const;
  expect(featuredRegion(index, visitor)?.id).toBe('valley');
  expect(featuredRegion(index, { ...visitor, membership: 'member' })?.id).toBe('club');
  expect(featuredRegion(index, { ...visitor, homeCountry: 'ZA' })?.id).toBe('cape');
  expect(featuredRegion(index, { ...visitor, homeCountry: 'NZ' }, cape)?.id).toBe('cape');
});

test('one remote winery does not shrink the map of a busy region', async () => {
  const heart = Array.from({ length: 25 }, (_, at) => ({
    name: `${at}`,
    ...moveBy(HERE, at * 200, 0),
  }));
  const index = await indexOf([...heart, { name: 'Remote', ...moveBy(HERE, 0, 40_000) }]);
  expect(index.regions.map((region) => boxOfRegion(index, region))).toEqual([boxAround(heart)]);
});
