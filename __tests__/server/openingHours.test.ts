import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { openingAt } from '@/core/catalogue/hours';
import { HOUR_MS, instantAt } from '@/core/time/zones';
import { scheduleFor } from '@/server/features/catalogue/schedule';

const NOW = '2027-01-06T00:00:00.000Z';
const NZ = 'Pacific/Auckland';
const REAL_DATA_DIR = process.env.REAL_DATA_DIR;

const inNz = (wall: string) => instantAt(wall.slice(0, 10), wall.slice(11), NZ).toISOString();
const opening = (hours: string | null, wall: string) =>
  openingAt(scheduleFor(hours, 'NZ', NOW), NZ, inNz(wall));

afterEach(() => vi.unstubAllEnvs());

test("hours are read on the winery's clock", () => {
  const schedule = scheduleFor('Mo-Su 10:00-17:00', 'NZ', NOW);
  const moment = '2027-01-06T22:00:00Z';
  expect(openingAt(schedule, NZ, moment)).toEqual({
    state: 'open',
    closesAt: '2027-01-07T04:00:00.000Z',
  });
  expect(openingAt(schedule, 'Africa/Johannesburg', moment)).toEqual({
    state: 'closed',
    opensAt: '2027-01-07T08:00:00.000Z',
  });
});

test("the server's own zone changes nothing", () => {
  const schedules = ['UTC', 'America/Los_Angeles', NZ].map((zone, index) => {
    vi.stubEnv('TZ', zone);
    // Spaces make each a value that has not been parsed before.
    return scheduleFor(`Nov-Mar Su 10:00-16:30;${' '.repeat(index + 1)}Dec 25 off`, 'NZ', NOW);
  });
  expect(schedules[0]).not.toBeNull();
  expect(schedules).toEqual([schedules[0], schedules[0], schedules[0]]);
});

test.each([
  ['We-Su 10:00-17:00', '2027-01-06 10:00', 'open'],
  ['We-Su 10:00-17:00', '2027-01-06 17:00', 'closed'],
  ['We-Su 10:00-17:00', '2027-01-05 12:00', 'closed'],
  ['We-Su 10:00-17:00', '2031-01-01 12:00', 'open'],
  ['We-Su 10:00-17:00', '2026-01-06 12:00', 'closed'],
  ['Fr 18:00-01:00', '2027-01-09 00:30', 'open'],
  ['Nov-Mar 10:00-16:00', '2027-07-01 12:00', 'closed'],
  ['Nov-Mar 10:00-16:00', '2028-11-01 12:00', 'open'],
  ['Nov-Mar 10:00-16:00', '2030-01-01 12:00', 'unknown'],
  ['10:00-16:00; PH off', '2027-12-25 12:00', 'closed'],
  ['Mo-Fr "by appointment"; Sa 12:00-17:00', '2027-01-06 12:00', 'unknown'],
  ['Mo-Fr "by appointment"; Sa 12:00-17:00', '2027-01-09 12:00', 'open'],
  ['We-Su 15:30+', '2027-01-06 16:00', 'unknown'],
  ['12:00-sunset', '2027-01-06 13:00', 'unknown'],
  ['11:00-05:00', '2027-01-06 23:00', 'unknown'],
  ['11-5', '2027-01-06 23:00', 'unknown'],
  ['ring the bell', '2027-01-06 12:00', 'unknown'],
  [null, '2027-01-06 12:00', 'unknown'],
])('%s at %s is %s', (hours, wall, state) => {
  expect(opening(hours, wall).state).toBe(state);
});

test.each([
  ['2027-07-03', 'open'],
  ['2027-07-05', 'closed'],
  ['2027-11-25', 'closed'],
  ['2028-12-30', 'open'],
])('a US door that shuts on public holidays is, on %s, %s', (date, state) => {
  const schedule = scheduleFor('Mo-Su 10:00-17:00; PH off', 'US', NOW);
  expect(openingAt(schedule, 'UTC', `${date}T12:00:00Z`).state).toBe(state);
});

test.each(['AU', 'NZ', 'US', 'ZA'])(
  'the public holidays of %s are known in any year',
  (country) => {
    for (let year = 2026; year < 2040; year++) {
      const schedule = scheduleFor('10:00-17:00; PH off', country, `${year}-06-01T00:00:00Z`);
      const stateOn = (day: string) => openingAt(schedule, 'UTC', `${year}-${day}T12:00:00Z`).state;
      expect([stateOn('08-20'), stateOn('12-25')], String(year)).toEqual(['open', 'closed']);
    }
  },
);

test('the next change looks past midnight, closed days and daylight saving', () => {
  expect(opening('Fr 18:00-01:00', '2027-01-08 23:00')).toMatchObject({
    closesAt: inNz('2027-01-09 01:00'),
  });
  expect(opening('Su 10:00-17:00', '2027-03-28 18:00')).toMatchObject({
    opensAt: '2027-04-03T22:00:00.000Z',
  });
  expect(opening('24/7', '2027-01-08 23:00')).toEqual({ state: 'open', closesAt: null });
});

test('no text breaks the parser', () => {
  const piece = fc.constantFrom('Mo', 'Su', '-', ',', ';', ' ', '10:00', '25:61', 'PH', 'off', '"');
  const jumble = fc.array(piece, { maxLength: 12 }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(fc.oneof(fc.string(), jumble), (hours) => {
      expect(['open', 'closed', 'unknown']).toContain(opening(hours, '2027-01-06 12:00').state);
    }),
  );
});

describe.skipIf(!REAL_DATA_DIR)('real values (needs REAL_DATA_DIR)', () => {
  test('each is open only when the parser is sure that it is', () => {
    vi.stubEnv('TZ', 'UTC');
    const rows = parse<{ country: string; opening_hours: string }>(
      readFileSync(join(REAL_DATA_DIR ?? '', 'osm/opening-hours.csv')),
      { columns: true },
    );
    const moments = Array.from({ length: 60 }, (_, at) => Date.parse(NOW) + at * 139 * HOUR_MS);
    let understood = 0;
    for (const { country, opening_hours: hours } of rows) {
      const schedule = scheduleFor(hours, country, NOW);
      const states = moments.map((moment) => openingAt(schedule, 'UTC', moment).state);
      if (!schedule) {
        expect(new Set(states), hours).toEqual(new Set(['unknown']));
        continue;
      }
      understood++;
      const address = { country_code: country.toLowerCase(), state: '' };
      const rules = new OpeningHours(hours, { lat: 0, lon: 0, address });
      expect(
        states.map((state) => state === 'open'),
        hours,
      ).toEqual(moments.map((moment) => rules.getState(new Date(moment))));
    }
    expect(understood / rows.length).toBeGreaterThan(0.9);
  });
});
