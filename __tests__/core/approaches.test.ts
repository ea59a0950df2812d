import fc from 'fast-check';
import { expect, test } from 'vitest';

import { chooseApproaches, pairCountOf, pairsFrom } from '@/core/rehearsal/approaches';

test('a rehearsal takes every pair of a few wineries, and approaches each of many', () => {
  const grid = (count: number) =>
    Array.from({ length: count }, (_, at) => ({
      lat: (at % 15) / 100,
      lng: Math.floor(at / 15) / 100,
    }));
  expect(chooseApproaches(grid(30), [])).toHaveLength(30 * 29);
  const approaches = chooseApproaches(grid(200), [{ lat: 0.05, lng: 0.05 }]);
  expect(new Set(approaches.map(({ to }) => to)).size).toBe(200);
  expect(approaches.length).toBeLessThan(1100);
});

test('stretches of any length together hold every ordered pair once', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 20 }), fc.integer({ min: 1, max: 50 }), (size, step) => {
      const wineries = [...Array(size).keys()];
      const pairs = [];
      while (pairs.length < pairCountOf(wineries))
        pairs.push(...pairsFrom(wineries, pairs.length, step));
      const expected = wineries.flatMap((from) =>
        wineries.filter((to) => to !== from).map((to) => `${from} ${to}`),
      );
      expect(pairs.map(({ from, to }) => `${from} ${to}`).sort()).toEqual(expected.sort());
    }),
  );
});
