import { expect, test } from 'vitest';

import { planTour } from '@/core/api/tours';
import { TOUR_MODES } from '@/core/tours/rules';
import { readCatalogue } from '@/server/features/catalogue/snapshot';
import { roadCoverage } from '@/server/features/roads/coverage';
import { roadTile } from '@/server/features/roads/tiles';
import { STARTER_CONTENT_DIR } from '@/server/paths';

import { serverForFile } from './support/sharedServer';

const server = await serverForFile({ contentFolders: [STARTER_CONTENT_DIR] });
const member = await server.signIn({ member: true });
const { wineries } = await readCatalogue(server.ctx);
const coverage = await roadCoverage(server.ctx);
const tourable = [...coverage.regions].filter(([, roads]) => roads !== 'none').map(([id]) => id);

test('the starter roads are labelled as simplified', () => {
  expect(tourable.length).toBeGreaterThanOrEqual(8);
  expect(new Set(coverage.regions.values())).toEqual(new Set(['simplified', 'none']));
});

test.each(tourable)(
  'every winery of %s can be reached and left, by car and by bike',
  async (id) => {
    const [hub = '', ...others] = [...wineries.values()]
      .filter(({ regionId }) => regionId === id)
      .map((winery) => winery.id);
    for (const mode of TOUR_MODES) {
      for (const other of others) {
        const plan = await member.call(planTour, {
          body: { mode, loop: true, stopIds: [hub, other] },
        });
        expect(plan.legs).toHaveLength(2);
        expect(plan.roads).toBe('simplified');
        expect(plan.clips.length).toBeGreaterThan(0);
      }
    }
  },
);

test('map tiles hold roads where there are some, and nothing at sea', async () => {
  const marlborough = await roadTile(server.ctx, 11, 2013, 1283);
  expect(marlborough.toString('latin1')).toMatch(/edges.*road_class/s);
  expect((await roadTile(server.ctx, 11, 0, 0)).toString('latin1')).not.toContain('road_class');
});
