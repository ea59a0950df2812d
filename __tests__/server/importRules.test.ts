import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { regionsAsGeoJson, wineriesAsCsv } from '@/server/features/editorial/exports';

import { dryImport, TWO_VALLEYS } from './support/dryImport';
import { squareRegions } from './support/editorFiles';

const csv = (...rows: string[]) => ['name,lat,lng,region,summary', ...rows].join('\n');
const { after: STOCKED } = await dryImport(
  TWO_VALLEYS,
  csv('Stony Rise Vineyard,-41.5,173.85,,Old vines'),
);

describe('positions', () => {
  test.each([
    ['A,173.85,-41.5', /swapped/],
    ['A,41.5,173.85,Wairau', /latitude seems to have lost its minus sign/],
    ['A,173.85,41.5', /swapped, with a minus sign lost/],
  ])('%s is mended, with a note, since the row bears the slip out', async (row, note) => {
    const { rows, wineries } = await dryImport(TWO_VALLEYS, csv(row));
    expect(wineries).toMatchObject([{ lat: -41.5, lng: 173.85 }]);
    expect(rows[0]?.notes.join()).toMatch(note);
  });

  test.each([
    ['A,38.5,122.4', /lost its minus sign.*Oak Valley/],
    ['A,45.2,-0.8', /No region holds/],
    ['A,38.5,-122.4,Wairau', /far from Wairau/],
    ['A,5400000,1680000', /out of range/],
    ['A,NaN,173.85', /no latitude/],
    ['A,-41,5,173,85,x', /more cells than the header/],
    [',-41.5,173.85', /no name/],
  ])('%s is rejected with its reason', async (row, reason) => {
    const { rows, wineries } = await dryImport(TWO_VALLEYS, csv('Good,-41.4,173.8', row));
    expect(wineries).toHaveLength(1);
    expect(rows[1]).toMatchObject({
      row: 3,
      outcome: 'rejected',
      notes: [expect.stringMatching(reason)],
    });
  });

  test('the region column decides where outlines overlap', async () => {
    const { after } = await dryImport(
      TWO_VALLEYS,
      squareRegions({ name: 'Ōmaka', lat: -41.6, lng: 173.9 }),
    );
    const { wineries } = await dryImport(after, csv('A,-41.5,173.8,omaka', 'B,-41.5,173.9,Wairau'));
    expect(wineries.map(({ regionId }) => regionId)).toEqual(['nz-omaka', 'nz-wairau']);
  });
});

test.each(['ChÃ¢teau Bleu', 'Cabri\\232re', 'Oak &amp; Ash'])(
  'the name %s is taken, with a warning',
  async (name) => {
    const { rows } = await dryImport(TWO_VALLEYS, csv(`${name},-41.5,173.85`));
    expect(rows).toMatchObject([
      { name, outcome: 'new', notes: [expect.stringMatching(/garbled/)] },
    ]);
  },
);

describe('duplicates', () => {
  test('a near-duplicate within a file is rejected; neighbours and namesakes are not', async () => {
    const { outcomes, rows } = await dryImport(
      TWO_VALLEYS,
      csv(
        'Stony Rise,-41.5,173.85',
        'STONY RISE WINES,-41.5003,173.85',
        'Next Door,-41.5,173.85',
        'Stony Rise,-41.51,173.85',
      ),
    );
    expect(outcomes).toEqual(['new', 'rejected', 'new', 'new']);
    expect(rows[1]?.notes.join()).toMatch(/Duplicate of row 2/);
    expect(rows[3]?.notes.join()).toMatch(/May be a duplicate/);
  });

  test.each(['Stony Rise Winery,-41.501,173.85', 'Stoney Rise,-41.5001,173.85'])(
    '%s updates the stored winery, keeping its name and summary',
    async (row) => {
      const { wineries, rows } = await dryImport(STOCKED, csv(row));
      expect(wineries).toMatchObject([{ name: 'Stony Rise Vineyard', summary: 'Old vines' }]);
      expect(rows).toMatchObject([{ outcome: 'changed', changes: [{ field: 'lat' }] }]);
    },
  );

  test('a different winery on the same pin stays distinct', async () => {
    expect((await dryImport(STOCKED, csv('Shared Shed,-41.5,173.85'))).outcomes).toEqual(['new']);
  });

  test('a namesake far across the region is added, with a note', async () => {
    const { rows } = await dryImport(STOCKED, csv('Stony Rise Vineyard,-41.7,174.1'));
    expect(rows).toMatchObject([
      { outcome: 'new', notes: [expect.stringMatching(/another winery/)] },
    ]);
  });

  test('an archived winery is not brought back by a list that still names it', async () => {
    const { after } = await dryImport(
      TWO_VALLEYS,
      'name,lat,lng,status\nShut,-41.5,173.8,archived',
    );
    const { rows } = await dryImport(after, csv('Shut,-41.5,173.8'));
    expect(rows).toMatchObject([
      { outcome: 'unchanged', notes: [expect.stringMatching(/archived/)] },
    ]);
  });

  test('an id renames and moves a winery', async () => {
    const file = 'id,name,lat,lng\nnz-wairau-stony-rise-vineyard,High Terrace,-41.6,174';
    expect((await dryImport(STOCKED, file)).wineries).toMatchObject([
      { name: 'High Terrace', lng: 174 },
    ]);
  });

  test('importing any list a second time changes nothing', async () => {
    const name = fc.constantFrom(
      'Stony Rise',
      'Stony Rise Vineyard',
      'Stoney Rise',
      'Stony',
      'Flax',
    );
    const row = fc
      .tuple(name, fc.nat(60))
      .map(([text, step]) => `${text},${-41.5 - step ** 2 / 1e5},173.85`);
    await fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 8 }), async (rows) => {
        const first = await dryImport(STOCKED, csv(...rows));
        const second = await dryImport(first.after, csv(...rows));
        expect(second.wineries).toEqual(first.wineries);
      }),
    );
  });
});

describe('export', () => {
  const file = [
    'name,lat,lng,summary,website,status,check-in radius',
    '"=HYPERLINK(""x"")",-41.5,173.85,"Two lines,\n""quoted""",example.com,draft,300',
    'Māhoe; Sons,38.5,-122.4,- a dash first,javascript:alert(1),archived,',
  ].join('\n');

  test('neutralises formulas, and reads back unchanged', async () => {
    const { after, wineries } = await dryImport(TWO_VALLEYS, file);
    const exported = wineriesAsCsv(after);
    expect(wineries.map(({ website }) => website)).toEqual(['https://example.com', null]);
    expect(exported).toContain(`"'=HYPERLINK`);
    expect((await dryImport(after, exported)).outcomes).toEqual(['unchanged', 'unchanged']);
    expect((await dryImport(TWO_VALLEYS, exported)).wineries).toEqual(wineries);
  });

  test('of regions reads back unchanged', async () => {
    const { outcomes } = await dryImport(TWO_VALLEYS, regionsAsGeoJson(TWO_VALLEYS));
    expect(outcomes).toEqual(['unchanged', 'unchanged']);
  });
});
