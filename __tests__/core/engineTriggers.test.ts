import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  clip,
  course,
  drive,
  faultsIn,
  fix,
  stand,
  straightTour,
} from '@/__tests__/core/support/tinyTours';
import { advance, beginTour } from '@/core/engine/advance';
import { createDryRun, playFixes, type DryRun } from '@/core/engine/dryRun';
import { simulateTrip } from '@/core/engine/simulator';
import type { Clip, Fix, Happening } from '@/core/engine/types';

const heard = (run: DryRun) => run.plays.map(({ clipId }) => clipId);
const play = (clips: Clip[], fixes: Fix[], mode: 'drive' | 'bike' = 'drive') =>
  playFixes(course({ clips, mode }), fixes);

describe('playing by radius', () => {
  test('a clip plays once, however often its circle is entered', () => {
    const fixes = [...drive([0], [3000], 0), ...drive([3000], [0], 151)];
    expect(heard(play([clip('x', [1500])], fixes))).toEqual(['x']);
  });

  test.each([
    ['drive', 399, 401],
    ['bike', 149, 151],
  ] as const)('the default radius when going by %s', (mode, insideM, outsideM) => {
    const clips = [clip('inside', [0, insideM]), clip('outside', [0, -outsideM])];
    expect(heard(play(clips, [fix([0], 0)], mode))).toEqual(['inside']);
  });

  test('being inside is enough, on a first fix with no speed or accuracy', () => {
    const run = play([clip('x', [0])], [fix([0], 0, { accuracyM: null })]);
    expect(run.plays).toMatchObject([{ clipId: 'x', startS: 0, endS: 30 }]);
  });

  test('the line between two close fixes counts, and a long gap does not', () => {
    const clips = [clip('x', [200], { triggerRadiusM: 50 })];
    expect(heard(play(clips, [fix([0], 0), fix([400], 20)]))).toEqual(['x']);
    expect(heard(play(clips, [fix([0], 0), fix([400], 300)]))).toEqual([]);
  });

  test('a fix over 130 km/h is ignored, and the clip stays eligible', () => {
    const clips = [clip('x', [500], { triggerRadiusM: 100 })];
    const tooFast = [fix([0], 0), fix([500], 20, { speedMps: 36.2 }), fix([900], 40)];
    expect(heard(play(clips, tooFast))).toEqual([]);
    expect(heard(play(clips, [...tooFast, fix([500], 60, { speedMps: 36.1 })]))).toEqual(['x']);
  });

  test.each([1, 5])('a jump that lasts %i fixes triggers nothing', (length) => {
    const fixes = drive([0], [2000], 0).map((steady, s) =>
      s >= 50 && s < 50 + length ? fix([1000, 3000], s, { speedMps: 20 }) : steady,
    );
    const clips = [clip('there', [1000, 3000]), clip('between', [1000, 1500]), clip('on', [1900])];
    expect(heard(play(clips, fixes))).toEqual(['on']);
  });

  test('a wrong first fix is given up once the true ones agree', () => {
    const run = play([clip('x', [0])], [fix([90_000], 0), ...stand([0], 1, 10)]);
    expect(heard(run)).toEqual(['x']);
  });

  test.each([-1, 101])('a fix with an accuracy of %i m triggers nothing', (accuracyM) => {
    expect(heard(play([clip('x', [0])], [fix([0], 0, { accuracyM })]))).toEqual([]);
  });
});

describe('the queue', () => {
  test('clips play one after another, in the order met', () => {
    const run = play([clip('second', [1100]), clip('first', [1000])], drive([0], [2500], 0));
    expect(heard(run)).toEqual(['first', 'second']);
    expect(run.plays[1]?.startS).toBe(run.plays[0]?.endS);
  });

  test.each([
    ['drive', 20],
    ['bike', 6],
  ] as const)('by %s, a clip left far behind is missed, and can be played later', (mode, speed) => {
    const clips = [clip('long', [500], { durationS: 100 }), clip('late', [520])];
    const run = createDryRun(course({ clips, mode }), 0);
    run.travel(drive([0], [3000], 0, speed));
    expect(run.state.missed).toEqual(['late']);
    run.send({ type: 'playStory', clipId: 'late' });
    expect(heard(run)).toEqual(['long', 'late']);
    expect(run.state.missed).toEqual([]);
  });

  test('a replay is heard again but recorded once', () => {
    const run = createDryRun(course({ clips: [clip('x', [0])] }), 0);
    run.travel(stand([0], 0, 40));
    run.send({ type: 'playStory', clipId: 'x' });
    expect(heard(run)).toEqual(['x', 'x']);
    expect(run.state.plays).toHaveLength(1);
  });

  test('while parked no roadside clip starts, until the traveller moves on', () => {
    const clips = [clip('long', [0], { durationS: 200 }), clip('waits', [100])];
    const run = play(clips, [...stand([0], 0, 600), ...drive([0], [500], 600)]);
    expect(run.plays[1]?.startS).toBeGreaterThan(600);
  });

  test('a pause silences everything and leaves no backlog', () => {
    const clips = [clip('cut', [0]), clip('passed', [1200]), clip('here', [2000])];
    const run = createDryRun(course({ clips }), 0);
    run.travel(drive([0], [100], 0));
    run.send({ type: 'pause' });
    const commandsAtPause = run.commands.length;
    run.travel(drive([100], [2000], 6));
    expect(run.commands).toHaveLength(commandsAtPause);
    run.send({ type: 'resume' });
    run.waitUntil(Infinity);
    expect(heard(run)).toEqual(['cut', 'here']);
    expect(run.state.missed).toEqual(['passed']);
  });

  test('a story paused in place resumes a little earlier', () => {
    const run = createDryRun(course({ clips: [clip('x', [0])] }), 0);
    run.travel(stand([0], 0, 11));
    run.send({ type: 'pause' });
    run.send({ type: 'resume' }, 60_000);
    expect(run.commands.at(-1)).toMatchObject({ type: 'playStory', clipId: 'x', fromS: 8 });
  });

  test('regional stories fill long silences, and give way to the road', () => {
    const regional = ['r1', 'r2'].map((id) => clip(id, [0, 9000], { kind: 'regional' }));
    const tour = straightTour(2, 12_000, { clips: [...regional, clip('road', [800])] });
    const { plays } = playFixes(tour, simulateTrip(tour.legs, { speedMps: 20 }));
    expect(plays.map(({ clipId }) => clipId)).toEqual(['road', 'r1', 'r2']);
    expect((plays[2]?.startS ?? 0) - (plays[1]?.endS ?? 0)).toBeGreaterThanOrEqual(150);
  });
});

describe('fixes that come late', () => {
  test('a shuffled burst catches progress up, and places long passed stay silent', () => {
    const clips = [clip('passed', [1000]), clip('here', [5000])];
    const run = createDryRun(straightTour(2, 9000, { clips }), 0);
    run.send({ type: 'fixes', fixes: drive([0], [5000], 0).reverse() }, 251_000);
    expect(heard(run)).toEqual(['here']);
    expect(run.state.missed).toEqual(['passed']);
    expect(run.state.progress.alongM).toBeCloseTo(5000, -1);
  });

  test('a burst with no fresh fix starts nothing', () => {
    const run = createDryRun(course({ clips: [clip('x', [1000])] }), 0);
    run.send({ type: 'fixes', fixes: drive([0], [1000], 0) }, 400_000);
    expect(heard(run)).toEqual([]);
  });

  test('a batch older than the last one is dropped', () => {
    const run = createDryRun(course({ clips: [clip('x', [0])] }), 0);
    run.send({ type: 'fixes', fixes: [fix([600], 25)] }, 25_000);
    run.send({ type: 'fixes', fixes: [fix([0], 1)] }, 26_000);
    expect(heard(run)).toEqual([]);
  });
});

test('whatever happens, sound starts only into silence and no story starts over by itself', () => {
  const ids = ['p', 'q', 'r', 's', 't'];
  const clipId = fc.constantFrom(...ids);
  const happening = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -300, max: 500 }) },
    fc.record({ type: fc.constantFrom('pause', 'resume', 'tick', 'restored', 'speechFinished') }),
    fc.record({
      type: fc.constantFrom('storyStarted', 'storyFinished', 'storyFailed', 'skipStory'),
      clipId,
    }),
    fc.record({ type: fc.constant('storyInterrupted'), clipId, positionS: fc.constant(9) }),
    fc.record({
      type: fc.constantFrom('arrived', 'skipStop', 'visitNext'),
      stopId: fc.constantFrom(...'abcdz'),
    }),
  );
  const clips = ids.map((id, index) =>
    clip(id, [index * 700], index % 2 ? { kind: 'arrival', wineryId: 'abcd'[index] ?? null } : {}),
  );
  const tour = straightTour(4, 1000, { clips });

  fc.assert(
    fc.property(fc.array(fc.tuple(happening, fc.nat(20)), { minLength: 40 }), (steps) => {
      let state = beginTour(tour, 0);
      let [eastM, seconds] = [0, 0];
      let sound: string | null = null;
      const finished = new Set<string>();
      for (const [what, waitS] of steps) {
        seconds += waitS;
        const event: Happening =
          typeof what === 'number'
            ? { type: 'fixes', fixes: [fix([(eastM += what)], seconds)] }
            : what;
        if (event.type === 'speechFinished' && sound === 'speech') sound = null;
        const saved = JSON.stringify(state);
        const next = advance(tour, state, { ...event, at: seconds * 1000 });
        expect(JSON.stringify(state)).toBe(saved);
        expect(advance(tour, JSON.parse(saved), { ...event, at: seconds * 1000 })).toEqual(next);

        for (const command of next.commands) {
          if (command.type === 'stopStory' || command.type === 'stopSpeech') sound = null;
          if (command.type !== 'playStory' && command.type !== 'speak') continue;
          expect(sound).toBeNull();
          expect(next.state.isPaused).toBe(false);
          sound = command.type === 'speak' ? 'speech' : command.clipId;
          expect(finished).not.toContain(sound);
        }
        state = next.state;
        for (const told of state.plays) {
          if (told.clipId !== state.story?.clipId) finished.add(told.clipId);
        }
        if (state.status !== 'active' || state.isPaused) expect(sound).toBeNull();
      }
    }),
  );
});

test('on any road, at any speed, no clip repeats or overlaps', () => {
  const clips = fc.array(fc.tuple(fc.nat(6000), fc.nat(500), fc.integer({ min: 1, max: 120 })), {
    maxLength: 25,
  });
  fc.assert(
    fc.property(clips, fc.integer({ min: 4, max: 34 }), fc.nat(), (placed, speedMps, seed) => {
      const tour = straightTour(3, 3000, {
        clips: placed.map(([east, north, durationS], id) =>
          clip(`${id}`, [east, north], { durationS }),
        ),
      });
      const run = playFixes(tour, simulateTrip(tour.legs, { speedMps, noiseM: 5, seed }));
      expect(faultsIn(run.plays)).toEqual([]);
      expect(run.state.status).toBe('completed');
    }),
    { numRuns: 30 },
  );
});
