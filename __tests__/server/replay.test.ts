import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { faultsIn } from '@/__tests__/core/support/tinyTours';
import { metresBetween, moveBy, type Position } from '@/core/geo/distance';
import { readGpx } from '@/server/cli/gpx';
import { readClips, replay, runReplay } from '@/server/cli/replay';

const realData = process.env.REAL_DATA_DIR;

const gpx = (points: string) => `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;
const clipsAt = (places: Position[], prefix: string, triggerRadiusM?: number) =>
  readClips(
    JSON.stringify(
      places.map(({ lat, lng }, index) => ({
        id: `${prefix}${index}`,
        regionId: 'anywhere',
        title: 'A story',
        audioUrl: 'story.mp3',
        durationS: 20,
        triggerLat: lat,
        triggerLng: lng,
        triggerRadiusM,
        memberOnly: false,
        narratorRole: 'local',
      })),
    ),
    'clips.json',
  );

test('times are seconds from the first fix, and points with no time are left out', () => {
  const fixes = readGpx(
    gpx(`<trkpt lat="1" lon="1"><time>2027-01-01T00:00:00Z</time></trkpt>
      <trkpt lat="5" lon="5"/>
      <trkpt lat="1.01" lon="1"><time>2027-01-01T00:01:30</time></trkpt>`),
    'trace.gpx',
  );
  expect(replay(fixes, clipsAt([{ lat: 1.01, lng: 1 }], 'c'), 'drive')).toEqual({
    plays: [{ clipId: 'c0', startS: 90, endS: 110 }],
    missed: [],
  });
});

test.each([
  ['', /is not a GPX file/],
  ['<gpx><trk>', /is not a GPX file/],
  ['<kml></kml>', /holds no GPX track points/],
  [gpx('<trkpt lat="1" lon="1"/>'), /no track point with both a position and a <time>/],
])('a bad recording is explained: %s', (xml, message) => {
  expect(() => readGpx(xml, 'trace.gpx')).toThrow(message);
});

test.each([
  ['{', /is not JSON/],
  ['{}', /must be a list of narration clips/],
  ['[{"id":"a","durationS":5,"triggerLat":91,"triggerLng":0}]', /\[0\]\.triggerLat/],
  [
    JSON.stringify([...clipsAt([{ lat: 0, lng: 0 }], 'a'), ...clipsAt([{ lat: 1, lng: 1 }], 'a')]),
    /two clips/,
  ],
])('a bad clip list is explained: %s', (json, message) => {
  expect(() => readClips(json, 'clips.json')).toThrow(message);
});

test('a missing file is named', async () => {
  await expect(runReplay('nowhere.gpx', { clips: 'x', mode: 'bike' })).rejects.toThrow(
    'Cannot read nowhere.gpx',
  );
});

describe.skipIf(!realData).each([
  ['drive-visnjan-istria', 'drive'],
  ['drive-frascati', 'drive'],
  ['bike-melbourne-spikes', 'bike'],
  ['bike-stuttgart', 'bike'],
] as const)('the recording %s (needs REAL_DATA_DIR)', (name, mode) => {
  const read = () =>
    readGpx(readFileSync(join(realData ?? '', 'gps', `${name}.gpx`), 'utf8'), name);

  test('plays the clips along it, none twice and none overlapping', () => {
    const fixes = read();
    const places = fixes.filter((_, index) => index % Math.ceil(fixes.length / 12) === 0);
    const { plays, missed } = replay(fixes, clipsAt(places, 'c'), mode);
    expect(faultsIn(plays)).toEqual([]);
    expect(plays.length + missed.length).toBe(places.length);
    expect(plays.length).toBeGreaterThan(places.length * 0.75);
  });

  test('triggers nothing where it is made to jump', () => {
    const isJump = (index: number) => index % 20 === 10;
    const fixes = read().map((fix, index, all) => {
      const seconds = (fix.at - (all[index - 1] ?? fix).at) / 1000;
      return isJump(index) ? { ...fix, ...moveBy(fix, 20_000 + seconds * 50, 0) } : fix;
    });
    const traps = fixes.filter((_, index) => isJump(index));
    expect(replay(fixes, clipsAt(traps, 'trap'), mode)).toEqual({ plays: [], missed: [] });
  });

  test('starts no clip on a jump of its own', () => {
    const fixes = read();
    const jumps = fixes.filter((fix, index) => {
      const before = fixes[index - 1] ?? fix;
      return metresBetween(before, fix) > (130 / 3.6) * Math.max(1, (fix.at - before.at) / 1000);
    });
    const jumpTimes = jumps.map(({ at }) => (at - (fixes[0]?.at ?? 0)) / 1000);
    for (const jump of jumps) {
      const [play] = replay(fixes, clipsAt([jump], 'trap', 5), mode).plays;
      expect(jumpTimes).not.toContain(play?.startS);
    }
    expect(jumps.length > 0).toBe(name.endsWith('spikes'));
  });
});
