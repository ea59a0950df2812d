import { expect, test } from 'vitest';

import { course, drive, leg, stand, stop, straightTour } from '@/__tests__/core/support/tinyTours';
import { playFixes } from '@/core/engine/dryRun';
import { KMH } from '@/core/engine/tuning';
import type { Course, Fix } from '@/core/engine/types';

const tour = straightTour(3, 2000);

/** Trips that follow one another, each given the second at which it starts. */
function inTurn(...trips: ((startS: number) => Fix[])[]): Fix[] {
  return trips.reduce<Fix[]>(
    (all, trip) => [...all, ...trip((all.at(-1)?.at ?? 0) / 1000 + 1)],
    [],
  );
}

const run = (fixes: Fix[], along: Course = tour) => playFixes(along, fixes);
const stayedAt = (...args: Parameters<typeof run>) =>
  run(...args).state.stays.map(({ wineryId }) => wineryId);

test('a stay keeps the fix that came nearest to the cellar door', () => {
  const { stays } = run([
    ...drive([0], [1940], 0),
    ...stand([1940], 98, 200),
    ...stand([1975], 300, 200),
    ...drive([1975], [1000], 500),
  ]).state;
  expect(stays).toMatchObject([{ wineryId: 'b', at: '1970-01-01T00:07:59.000Z' }]);
});

test.each([2, 5, 9])('a crawl past the gate at %i km/h reaches the stop but is no stay', (kmh) => {
  const { state, arrivals } = run(
    inTurn(
      (s) => drive([0], [1700], s),
      (s) => drive([1700], [2500], s, kmh * KMH),
      (s) => drive([2500], [3000], s),
    ),
  );
  expect([arrivals.at(-1)?.stopId, state.stays]).toEqual(['b', []]);
});

test('two minutes at road works by the gate are no stay', () => {
  const fixes = inTurn(
    (s) => drive([0], [1980], s),
    (s) => stand([1980], s, 120),
    (s) => drive([1980], [3000], s),
  );
  expect(stayedAt(fixes)).toEqual([]);
});

test('a tasting during which no fix arrives is a stay', () => {
  const fixes = inTurn(
    (s) => drive([0], [2000], s),
    (s) => stand([2000], s, 15),
    (s) => drive([2200], [3000], s + 1800),
  );
  expect(stayedAt(fixes)).toEqual(['b']);
});

test('the last stop counts on arrival, since the tour ends there', () => {
  const fixes = inTurn(
    (s) => drive([0], [2000], s),
    (s) => stand([2000], s, 30),
  );
  expect(stayedAt(fixes, straightTour(2, 2000))).toEqual(['b']);
});

test('neighbours that share a gate are both offered', () => {
  const sharing = course({
    stops: [stop('a', [0]), stop('b', [2000, 30]), stop('c', [2000, -30]), stop('d', [4000])],
    legs: [
      leg('a', 'b', [[0], [2000]]),
      leg('b', 'c', [[2000], [2000]]),
      leg('c', 'd', [[2000], [4000]]),
    ],
  });
  const fixes = inTurn(
    (s) => drive([0], [2000], s),
    (s) => stand([2000], s, 300),
  );
  expect(stayedAt(fixes, sharing)).toEqual(['b', 'c']);
});
