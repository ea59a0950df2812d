import fc from 'fast-check';
import { expect, test } from 'vitest';

import { pickLoop, stopToDrop } from '@/core/tours/bikeLoop';
import { bestOrder, costOfOrder, NO_WAY } from '@/core/tours/optimise';
import { BIKE_LOOP_LIMIT_M, exceedsBikeLoopLimit, MAX_STOPS, MIN_STOPS } from '@/core/tours/rules';

const matrices = (maxCost: number) =>
  fc.integer({ min: MIN_STOPS, max: MAX_STOPS }).chain((size) => {
    const length = { minLength: size, maxLength: size };
    return fc.array(fc.array(fc.integer({ min: 0, max: maxCost }), length), length);
  });
const alongARoad = (places: number[]) =>
  places.map((from) => places.map((to) => Math.abs(to - from)));

test('the best order keeps the first stop, is never slower, and no reversal improves it', () => {
  fc.assert(
    fc.property(matrices(5000), fc.boolean(), (costs, loop) => {
      const given = [...costs.keys()];
      const order = bestOrder(costs, given, loop);
      const cost = costOfOrder(costs, order, loop);
      expect(order[0]).toBe(0);
      expect(order.toSorted((a, b) => a - b)).toEqual(given);
      expect(cost).toBeLessThanOrEqual(costOfOrder(costs, given, loop));
      for (let from = 1; from < order.length; from++) {
        for (let to = from + 2; to <= order.length; to++) {
          const reversed = [
            ...order.slice(0, from),
            ...order.slice(from, to).reverse(),
            ...order.slice(to),
          ];
          expect(costOfOrder(costs, reversed, loop)).toBeGreaterThanOrEqual(cost);
        }
      }
    }),
  );
});

test('an order that is already as good as any is left alone', () => {
  expect(bestOrder(alongARoad([0, 3, 2, 1]), [0, 1, 2, 3], true)).toEqual([0, 1, 2, 3]);
});

test('the way home counts only in a loop', () => {
  const costs = [
    [0, 1, 2],
    [1, 0, 1],
    [9, 1, 0],
  ];
  expect(bestOrder(costs, [0, 1, 2], false)).toEqual([0, 1, 2]);
  expect(bestOrder(costs, [0, 1, 2], true)).toEqual([0, 2, 1]);
});

test('a stop with no way out goes last', () => {
  const costs = [
    [0, 1, 5],
    [NO_WAY, 0, NO_WAY],
    [5, 5, 0],
  ];
  expect(bestOrder(costs, [0, 1, 2], false)).toEqual([0, 2, 1]);
});

test('a bike loop of 60,000 m is allowed and one of 60,001 m is not', () => {
  const loop = { mode: 'bike', loop: true } as const;
  expect(exceedsBikeLoopLimit({ ...loop, totalDistanceM: 60_000 })).toBe(false);
  expect(exceedsBikeLoopLimit({ ...loop, totalDistanceM: 60_001 })).toBe(true);
});

test('a picked loop begins at the first candidate and stays within the limit', () => {
  fc.assert(
    fc.property(
      matrices(40_000),
      fc.integer({ min: 3000, max: BIKE_LOOP_LIMIT_M }),
      (metres, wantedM) => {
        const loop = pickLoop(metres, [], wantedM);
        expect(loop[0]).toBe(0);
        expect(new Set(loop).size).toBe(loop.length);
        if (loop.length > 1)
          expect(costOfOrder(metres, loop, true)).toBeLessThanOrEqual(BIKE_LOOP_LIMIT_M);
      },
    ),
  );
});

test('the stop to drop is the outlier, and never the first', () => {
  expect(stopToDrop(alongARoad([0, 2, 30, 4]))).toBe(2);
  expect(stopToDrop(alongARoad([30, 1, 2, 3]))).toBe(1);
});
