import fc from 'fast-check';
import { expect, it } from 'vitest';

import { instantAt, localDate, monthAround, wallClock } from '@/core/time/zones';

const zones = fc.constantFrom(
  'Pacific/Auckland',
  'Australia/Adelaide',
  'America/Los_Angeles',
  'Africa/Johannesburg',
);
const moments = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2035-01-01'),
  noInvalidDate: true,
});

it('finds an instant that shows the asked wall time', () => {
  fc.assert(
    fc.property(zones, moments, (zone, moment) => {
      const time = wallClock(moment, zone).format('HH:mm');
      const shown = wallClock(instantAt(localDate(moment, zone), time, zone), zone);
      expect(shown.format('YYYY-MM-DD HH:mm')).toBe(`${localDate(moment, zone)} ${time}`);
    }),
  );
});

it('takes the first of a repeated hour and moves a skipped one forward', () => {
  expect(instantAt('2027-04-04', '02:30', 'Pacific/Auckland').toISOString()).toBe(
    '2027-04-03T13:30:00.000Z',
  );
  expect(instantAt('2027-03-14', '02:30', 'America/Los_Angeles').toISOString()).toBe(
    '2027-03-14T10:30:00.000Z',
  );
});

it('puts every moment inside its own month', () => {
  fc.assert(
    fc.property(zones, moments, (zone, moment) => {
      const { start, end } = monthAround(moment, zone);
      expect(start <= moment && moment < end).toBe(true);
      expect(wallClock(end, zone).format('D HH:mm')).toBe('1 00:00');
    }),
  );
});
