import { describe, expect, test } from 'vitest';

import {
  clip,
  course,
  drive,
  fix,
  leg,
  stand,
  stop,
  straightTour,
} from '@/__tests__/core/support/tinyTours';
import { createDryRun, playFixes, type DryRun } from '@/core/engine/dryRun';
import { simulateTrip } from '@/core/engine/simulator';
import { currentLeg, isOffRoute, legTally, metresLeft } from '@/core/engine/standing';
import { KMH } from '@/core/engine/tuning';

const spoken = ({ commands }: DryRun) =>
  commands.flatMap((command) => (command.type === 'speak' ? [command.prompt] : []));
const reached = ({ arrivals }: DryRun) => arrivals.map(({ stopId }) => stopId).join('');
const storyOfB = (eastM: number) =>
  clip('story', [eastM], { kind: 'arrival', wineryId: 'b', durationS: 45 });

describe('stops', () => {
  test('driving past is not arriving; slowing down is', () => {
    const run = createDryRun(straightTour(3, 2000), 0);
    run.travel(drive([0], [2400], 0));
    expect(reached(run)).toBe('a');
    run.travel([...drive([2400], [2000], 121), ...stand([2000], 142, 10)]);
    expect(reached(run)).toBe('ab');
  });

  test('"I am here" arrives from anywhere, once', () => {
    const run = createDryRun(straightTour(3, 2000), 0);
    run.travel(drive([0], [500], 0));
    run.send({ type: 'arrived', stopId: 'b' });
    run.send({ type: 'arrived', stopId: 'b' });
    expect(currentLeg(run.state)?.toId).toBe('c');
  });

  test('a loop completes at the end of its final leg, not when it sets out', () => {
    const out = straightTour(2, 2000);
    const loop = { ...out, legs: [...out.legs, leg('b', 'a', [[2000], [0]])] };
    const run = createDryRun(loop, 0);
    run.travel(stand([0], 0, 300));
    run.send({ type: 'arrived', stopId: 'a' });
    expect(run.state.status).toBe('active');
    run.travel(simulateTrip(loop.legs, { startAt: 300_000 }));
    expect([reached(run), run.state.status]).toEqual(['aba', 'completed']);
  });

  test('the last story finishes before the tour does', () => {
    const tour = straightTour(2, 600, { clips: [{ ...storyOfB(600), durationS: 200 }] });
    const run = createDryRun(tour, 0);
    run.travel(simulateTrip(tour.legs, { stayS: 20 }));
    expect([reached(run), run.state.status]).toEqual(['ab', 'active']);
    run.waitUntil(Infinity);
    expect(run.state.status).toBe('completed');
  });

  test('neighbours that share a gate are both reached', () => {
    const tour = course({
      stops: [stop('a', [0]), stop('b', [2000, 30]), stop('c', [2000, -30])],
      legs: [leg('a', 'b', [[0], [2000]]), leg('b', 'c', [[2000], [2000]])],
    });
    expect(reached(playFixes(tour, simulateTrip(tour.legs)))).toBe('abc');
  });

  test('stopping at the next one gives up a stop that was driven past', () => {
    const run = createDryRun(straightTour(4, 2000), 0);
    run.travel([...drive([0], [4000], 0), ...stand([4000], 201, 15)]);
    expect([reached(run), run.state.skippedStopIds]).toEqual(['ac', ['b']]);
  });

  test.each([
    [3, 'abandoned'],
    [4, 'completed'],
  ])('ending with %i of 5 legs done leaves it %s', (legsDone, status) => {
    const tour = straightTour(6, 1000);
    expect(playFixes(tour, simulateTrip(tour.legs.slice(0, legsDone))).state.status).toBe(status);
  });

  test('a forgotten tour closes after 24 hours', () => {
    const run = createDryRun(straightTour(3, 1000), 0);
    run.send({ type: 'tick' }, 24 * 3_600_000 - 1);
    expect(run.state.status).toBe('active');
    run.send({ type: 'restored' }, 72 * 3_600_000);
    expect(run.state).toMatchObject({ status: 'abandoned', endedAt: 24 * 3_600_000 });
  });
});

describe('changing the route', () => {
  const withSideRoad = course({
    stops: [stop('a', [0]), stop('b', [2000, 1500]), stop('c', [2000, -2000])],
    legs: [
      leg('a', 'b', [[0], [2000], [2000, 1500]], [{ atM: 2000, instruction: 'Turn left.' }]),
      leg('b', 'c', [[2000, 1500], [2000], [2000, -2000]]),
    ],
  });

  test('a skip with no signal merges two legs, cuts out the side road and mends the turn', () => {
    const run = createDryRun(withSideRoad, 0);
    run.travel(drive([0], [500], 0));
    run.send({ type: 'skipStop', stopId: 'b' });
    expect(metresLeft(withSideRoad, run.state)).toBeCloseTo(3500, -1);
    expect(currentLeg(run.state)?.turns).toMatchObject([{ bend: 'right' }]);
    run.travel([
      ...drive([500], [2000], 26),
      ...drive([2000], [2000, -2000], 102),
      ...stand([2000, -2000], 203, 30),
    ]);
    expect(run.state.status).toBe('completed');
    expect(legTally(run.state)).toEqual({ legsDone: 1, legCount: 1 });
  });

  test('a swap keeps every stop, and asks for the legs that it lacks', () => {
    const run = createDryRun(straightTour(5, 1000), 0);
    run.travel(stand([0], 0, 3));
    run.send({ type: 'visitNext', stopId: 'c' });
    expect(run.state.legs.map(({ toId }) => toId).join('')).toBe('acbde');
    const asked = run.commands.flatMap((c) => (c.type === 'reroute' ? [c.fromId + c.toId] : []));
    expect(asked).toEqual(['ac', 'cb', 'bd']);
    run.send({ type: 'rerouted', leg: leg('c', 'b', [[2000], [1000]]) });
    expect(run.state.legs.map(({ geometry }) => geometry !== '')).toEqual([
      false,
      false,
      true,
      false,
      true,
    ]);
  });

  test('off route it warns once, keeps asking for a route, and keeps the stories playing', () => {
    const run = createDryRun(straightTour(2, 5000, { clips: [clip('x', [1000, 1500])] }), 0);
    run.travel([...drive([0], [1000], 0), ...drive([1000], [1000, 2000], 51)]);
    expect(spoken(run).filter(({ kind }) => kind === 'offRoute')).toHaveLength(1);
    expect(run.commands.filter(({ type }) => type === 'reroute')).toHaveLength(4);
    expect(run.plays).toHaveLength(1);
    run.send({ type: 'rerouted', leg: leg('a', 'b', [[1000, 2000], [5000]]) });
    expect(isOffRoute(run.state)).toBe(false);
  });

  test('poor fixes cannot put anyone off route', () => {
    const run = createDryRun(straightTour(2, 5000), 0);
    run.travel(drive([0], [1000], 0));
    run.travel([60, 61, 62, 63, 64].map((s) => fix([1100, 200], s, { accuracyM: 80 })));
    expect(isOffRoute(run.state)).toBe(false);
  });

  test('progress does not leap ahead where a route crosses itself', () => {
    const knot = course({
      stops: [stop('a', [0]), stop('b', [500, -900])],
      legs: [leg('a', 'b', [[0], [1000], [1000, 500], [500, 500], [500, -900]])],
    });
    const run = createDryRun(knot, 0);
    run.travel(drive([0, 8], [500, 8], 0));
    expect(run.state.progress.alongM).toBeCloseTo(500, -1);
  });
});

describe('spoken directions', () => {
  const tour = course({
    stops: [stop('a', [0]), stop('b', [2000, 2000])],
    legs: [leg('a', 'b', [[0], [2000], [2000, 2000]], [{ atM: 2000, instruction: 'Turn left.' }])],
    clips: [clip('x', [1900])],
  });
  const fixes = simulateTrip(tour.legs, { speedMps: 20, intervalS: 1 });
  const kinds = (run: DryRun) => spoken(run).map(({ kind }) => kind);

  test('a turn comes before a story, which then resumes a little earlier', () => {
    const run = playFixes(tour, fixes);
    expect(kinds(run)).toEqual(['nextStop', 'turn', 'arrival']);
    const [start, resume] = run.commands.filter((command) => command.type === 'playStory');
    const turn = run.commands.find((c) => c.type === 'speak' && c.prompt.kind === 'turn');
    expect(resume?.fromS).toBe((turn?.atS ?? 0) - (start?.atS ?? 0) - 2);
  });

  test('on simplified roads only a preview speaks turns', () => {
    const simplified = { ...tour, roads: 'simplified' as const };
    expect(kinds(playFixes(simplified, fixes))).toEqual(['nextStop', 'arrival']);
    expect(kinds(playFixes(simplified, fixes, { isPreview: true }))).toContain('turn');
  });

  test('they can be switched off', () => {
    expect(spoken(playFixes(tour, fixes, { speaksDirections: false }))).toEqual([]);
  });
});

describe('stories that end at the gate', () => {
  test.each([15, 50, 80, 100])('at %i km/h', (kmh) => {
    const tour = straightTour(2, 6000, { clips: [storyOfB(6000)] });
    const { plays } = playFixes(tour, simulateTrip(tour.legs, { speedMps: kmh * KMH, noiseM: 5 }));
    const beforeGateS = 6000 / (kmh * KMH) - (plays[0]?.endS ?? 0);
    expect(beforeGateS).toBeGreaterThan(5);
    expect(beforeGateS).toBeLessThan(60);
  });

  test('a roadside clip that would make it late goes after it', () => {
    const tour = straightTour(2, 6000, { clips: [storyOfB(6000), clip('road', [4900])] });
    const { plays } = playFixes(tour, simulateTrip(tour.legs, { speedMps: 20 }));
    expect(plays[0]).toMatchObject({ clipId: 'story' });
    expect(plays[0]?.endS).toBeLessThan(295);
  });
});
