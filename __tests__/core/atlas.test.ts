import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { heatSpots } from '@/core/atlas/heat';
import { planNextTrip } from '@/core/atlas/nextTrip';
import {
  distinctPlaces,
  progressByRegion,
  timelineOf,
  totalsOf,
  type Visit,
} from '@/core/atlas/passport';
import { listedByRegion, measureBadges } from '@/core/badges/progress';
import { BADGE_RULES } from '@/core/badges/terms';
import type { Schedule } from '@/core/catalogue/hours';
import { couldTravelBetween, reachOf } from '@/core/checkIns/rules';
import { moveBy } from '@/core/geo/distance';
import { DAY_MS, HOUR_MS, isoAfter, MINUTE_MS } from '@/core/time/zones';

const BLENHEIM = { lat: -41.51, lng: 173.95 };
const NAPA = { lat: 38.3, lng: -122.29 };

/** Winery `n` of nine: three to a region, and two regions in New Zealand. */
function visit(n: number, day: string): Visit {
  const regionId = `region-${Math.floor(n / 3)}`;
  const country = n < 6 ? 'NZ' : 'ZA';
  const place = {
    ...BLENHEIM,
    id: `w${n}`,
    name: `W${n}`,
    regionId,
    regionName: regionId,
    country,
  };
  const flags = { private: false, plausible: true, waiting: false };
  const at = `${day}T01:00:00.000Z`;
  return {
    ...BLENHEIM,
    ...flags,
    id: `${n}@${day}`,
    wineryId: place.id,
    at,
    day,
    accuracyM: 5,
    place,
  };
}

const listed = listedByRegion(Array.from({ length: 9 }, (_, n) => visit(n, '2027-01-01').place));

describe('check-in rules', () => {
  test('range is the radius plus the accuracy, of which at most 100 m counts', () => {
    const cases = fc.record({ radius: fc.nat(500), accuracyM: fc.nat(3000), away: fc.nat(700) });
    fc.assert(
      fc.property(cases, ({ radius, accuracyM, away }) => {
        const winery = { ...BLENHEIM, id: 'w', checkInRadiusM: radius };
        const fix = { ...moveBy(BLENHEIM, away + 0.5, 0), accuracyM };
        expect(reachOf(winery, fix).inRange).toBe(away < radius + Math.min(accuracyM, 100));
      }),
    );
  });

  test.each([
    ['next door, at once', moveBy(BLENHEIM, 300, 0), 0, true],
    ['10 km in a minute', moveBy(BLENHEIM, 10_000, 0), MINUTE_MS, false],
    ['10 km in ten minutes', moveBy(BLENHEIM, 10_000, 0), 10 * MINUTE_MS, true],
    ['Napa in five hours', NAPA, 5 * HOUR_MS, false],
    ['Napa sixteen hours earlier', NAPA, -16 * HOUR_MS, true],
  ])('travel: %s', (_, place, gapMs, possible) => {
    const at = '2027-01-01T00:00:00Z';
    expect(couldTravelBetween({ ...BLENHEIM, at }, { ...place, at: isoAfter(at, gapMs) })).toBe(
      possible,
    );
  });
});

describe('badges', () => {
  const history = fc
    .array(fc.nat(8), { maxLength: 25 })
    .map((doors) =>
      doors.map((n, day) => visit(n, isoAfter('2027-01-01', day * DAY_MS).slice(0, 10))),
    );

  test('a badge is dated by the first visit that meets its rule, in whatever order visits arrive', () => {
    fc.assert(
      fc.property(
        history,
        fc.constantFrom(...BADGE_RULES),
        fc.integer({ min: 1, max: 4 }),
        (visits, ruleType, threshold) => {
          const reaching = visits.find((_, index) => {
            const places = distinctPlaces(visits.slice(0, index + 1));
            const { wineries, regions, countries } = totalsOf(places);
            const complete = progressByRegion(places, listed).filter(
              ({ visited }) => visited === 3,
            );
            const counts = {
              visitCount: wineries,
              regionCount: regions,
              countryCount: countries,
              regionComplete: complete.length,
            };
            return counts[ruleType] >= threshold;
          });
          const measure = measureBadges([...visits].reverse(), listed);
          expect(measure({ ruleType, threshold, regionId: null }).reachedAt).toBe(
            reaching?.at ?? null,
          );
        },
      ),
    );
  });

  test('an empty region never completes', () => {
    const measure = measureBadges([visit(0, '2027-01-01')], new Map());
    for (const regionId of ['region-0', null]) {
      expect(measure({ ruleType: 'regionComplete', threshold: 1, regionId }).reachedAt).toBeNull();
    }
  });
});

test('the timeline heads each year and month once, and marks first visits', () => {
  const entries = timelineOf([
    visit(0, '2026-12-30'),
    visit(0, '2027-01-02'),
    visit(1, '2027-01-05'),
  ]);
  expect(
    entries.map(
      (entry) => entry.key + (entry.type === 'visit' && entry.isFirstVisit ? ' first' : ''),
    ),
  ).toEqual([
    '2027',
    '2027-01',
    '1@2027-01-05 first',
    '0@2027-01-02',
    '2026',
    '2026-12',
    '0@2026-12-30 first',
  ]);
});

test('heat gathers repeat visits into one hotter spot', () => {
  expect(heatSpots([BLENHEIM, NAPA, BLENHEIM], 500)).toMatchObject([
    { ...BLENHEIM, heat: 1 },
    { ...NAPA, heat: 0.5 },
  ]);
});

describe('the next trip', () => {
  const MONDAY_MORNING = '2027-01-04T09:00:00+13:00';
  const SHUT_ON_MONDAY: Schedule = {
    firstDay: Date.parse('2027-01-04') / DAY_MS,
    pattern: '0111111',
    days: [
      { open: [], unsure: false },
      { open: [[600, 1020]], unsure: false },
    ],
  };
  const door = (id: string, eastKm: number, fields = {}) => ({
    ...moveBy(BLENHEIM, 0, eastKm * 1000),
    id,
    schedule: null,
    routable: true,
    ...fields,
  });
  const plan = (doors: ReturnType<typeof door>[], now = MONDAY_MORNING, saved: string[] = []) =>
    planNextTrip(
      doors,
      'Pacific/Auckland',
      { visitedIds: new Set(['visited']), savedIds: new Set(saved) },
      now,
    );

  test('leaves out visited, closed, unreachable and far-flung doors', () => {
    const trip = plan([
      door('a', 0),
      door('visited', 1),
      door('closed', 2, { schedule: SHUT_ON_MONDAY }),
      door('noRoad', 3, { routable: false }),
      door('b', 4),
      door('far', 90),
    ]);
    expect(trip).toEqual({ stopIds: ['b', 'a'], day: '2027-01-04', startTime: '11:00' });
  });

  test('is for a later day when it is late, or when too few doors open today', () => {
    const later = { day: '2027-01-05', startTime: '11:00' };
    expect(plan([door('a', 0), door('b', 1)], '2027-01-04T19:00:00+13:00')).toMatchObject(later);
    expect(plan([door('a', 0), door('b', 1, { schedule: SHUT_ON_MONDAY })])).toMatchObject(later);
  });

  test('starts at a saved winery and stops at five', () => {
    const doors = [...'abcdefgh'].map((id, km) => door(id, km));
    expect(plan(doors, MONDAY_MORNING, ['h'])?.stopIds).toEqual([...'hgfed']);
  });

  test('takes each door only if it is open when its turn comes', () => {
    const open = (from: number, to: number) => ({
      schedule: {
        firstDay: 0,
        pattern: '0000000',
        days: [{ open: [[from * 60, to * 60]], unsure: false }],
      },
    });
    const early = [...'abcde'].map((id, km) => door(id, km, open(10, 16)));
    expect(plan(early, '2027-01-04T14:00:00+13:00')).toEqual({
      stopIds: ['c', expect.any(String)],
      day: '2027-01-04',
    });
    const late = [door('a', 0, open(13, 18)), door('b', 1, open(13, 18))];
    expect(plan(late)).toMatchObject({ day: '2027-01-04', startTime: '13:00' });
  });

  test('needs two doors', () => {
    expect(plan([door('a', 0), door('visited', 1)])).toBeUndefined();
  });
});
