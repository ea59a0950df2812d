import { describe, expect, test } from 'vitest';

import { planTour } from '@/core/api/tours';
import { CLIP_TOPICS } from '@/core/catalogue/terms';
import { metresBetween } from '@/core/geo/distance';
import { isWithinRings } from '@/core/geo/outline';
import { polygonsOf } from '@/core/maps/box';
import { DEFAULT_TRIGGER_RADIUS_M, TOUR_MODES } from '@/core/tours/rules';
import type { RegionRow } from '@/server/db/schema/catalogue';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';
import { currentNetwork } from '@/server/features/roads/service';
import { triggerOf } from '@/core/tours/clipPlace';
import { STARTER_CONTENT_DIR } from '@/server/paths';

import { serverForFile } from './support/sharedServer';

const COUNTRIES = ['AU', 'NZ', 'US', 'ZA'];

const server = await serverForFile({ contentFolders: [STARTER_CONTENT_DIR] });
const catalogue = await readCatalogue(server.ctx);
const coverage = await roadCoverage(server.ctx);
const regions = [...catalogue.regions.values()];
const wineries = [...catalogue.wineries.values()];
const clips = [...catalogue.clips.values()];
const episodes = [...catalogue.episodes.values()];
const tourable = regions.filter(({ id }) => coverage.regions.get(id) !== 'none');

const inRegion = <Row extends { regionId: string }>(rows: Row[], { id }: RegionRow) =>
  rows.filter(({ regionId }) => regionId === id);

describe('the starter catalogue', () => {
  test.each(COUNTRIES)('has four regions in %s, and one that anybody can tour', (code) => {
    expect(regions.filter(({ country }) => country === code).length).toBeGreaterThanOrEqual(4);
    expect(tourable.some(({ country, exclusive }) => country === code && !exclusive)).toBe(true);
  });

  test('lists 200 wineries, each with a summary of its own', () => {
    expect(wineries.length).toBeGreaterThanOrEqual(200);
    expect(wineries.filter(({ summary }) => !summary)).toEqual([]);
    expect(new Set(wineries.map(({ summary }) => summary)).size).toBe(wineries.length);
  });

  test.each(regions)('$name has an introduction and an outline around its wineries', (region) => {
    const rings = polygonsOf(region.bounds).flat();
    const outside = inRegion(wineries, region).filter((winery) => !isWithinRings(rings, winery));
    expect(outside).toEqual([]);
    expect(region.intro).not.toBe('');
  });
});

describe('the starter narration', () => {
  test('has 100 clips on every topic, and fits in 25 MB with the podcasts', () => {
    expect(clips.length).toBeGreaterThanOrEqual(100);
    expect(new Set(clips.map(({ topic }) => topic))).toEqual(new Set(CLIP_TOPICS));
    const bytes = [...clips, ...episodes].reduce((sum, { audioBytes }) => sum + audioBytes, 0);
    expect(bytes).toBeLessThan(25_000_000);
  });

  test('keeps some clips, some episodes and one region for members', () => {
    expect(clips.some(({ memberOnly }) => memberOnly)).toBe(true);
    expect(episodes.some(({ memberOnly }) => memberOnly)).toBe(true);
    expect(tourable.filter(({ exclusive }) => exclusive)).toHaveLength(1);
  });

  test('says that it is a sample in a synthetic voice', () => {
    const credits = clips.map(
      ({ narratorName, narratorRole }) => `${narratorName}, ${narratorRole}`,
    );
    expect(new Set(credits)).toEqual(new Set(['Sample narration, Synthetic voice']));
    for (const { transcript } of episodes) expect(transcript).toMatch(/sample.*synthetic voice/);
  });

  test('has audio as long as its words take to say', () => {
    const misfits = [...clips, ...episodes].filter(({ transcript, durationS }) => {
      const wordsPerMinute = (transcript.split(/\s+/).length / durationS) * 60;
      return wordsPerMinute < 120 || wordsPerMinute > 210;
    });
    expect(misfits.map(({ id }) => id)).toEqual([]);
  });
});

describe.each(tourable)('touring $name', (region) => {
  const stops = inRegion(wineries, region);

  test('a road comes close to every winery and every roadside clip', async () => {
    const roadside = inRegion(clips, region).filter(({ kind }) => kind === 'roadside');
    const places = [...stops, ...roadside.map((clip) => ({ id: clip.id, ...triggerOf(clip) }))];
    const roads = await currentNetwork(server.ctx)?.nearestRoads(places);
    const stranded = places.filter((place, at) => {
      const road = roads?.[at];
      return !road || metresBetween(place, road.at) > DEFAULT_TRIGGER_RADIUS_M.bike;
    });
    expect(stranded.map(({ id }) => id)).toEqual([]);
  });

  // Every tour of a region lists its regional clips, so these vouch for any choice of stops.
  test('any three stops list clips that need no membership of their own', async () => {
    const fillers = inRegion(clips, region)
      .filter(({ kind, memberOnly }) => kind === 'regional' && !memberOnly)
      .map(({ id }) => id);
    expect(fillers.length).toBeGreaterThanOrEqual(2);

    const traveller = await server.signIn({ member: region.exclusive });
    const stopIds = stops.slice(-3).map(({ id }) => id);
    for (const mode of TOUR_MODES) {
      const { legs } = await traveller.call(planTour, { body: { mode, loop: false, stopIds } });
      expect(legs.flatMap(({ clipIds }) => clipIds)).toEqual(expect.arrayContaining(fillers));
    }
  });
});
