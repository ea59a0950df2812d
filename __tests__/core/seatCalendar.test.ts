import fc from 'fast-check';
import { expect, it } from 'vitest';

import { mostSeatsByDay, weeksOf } from '@/core/marketplace/calendar';
import { addDays } from '@/core/time/zones';

it('lays out every day of a month once, under its weekday, from Monday', () => {
  fc.assert(
    fc.property(fc.nat(4000), (offset) => {
      const date = addDays('2027-01-01', offset);
      const month = date.slice(0, 7);
      const cells = weeksOf(date).flat();
      const days = Array.from({ length: 31 }, (_, day) => addDays(`${month}-01`, day));
      expect(cells.filter(Boolean)).toEqual(days.filter((day) => day.startsWith(month)));
      expect((cells.indexOf(date) + 1) % 7).toBe(new Date(date).getUTCDay());
      expect(cells.length % 7).toBe(0);
    }),
  );
});

it('offers a day the seats of its emptiest departure', () => {
  const on = (date: string, seatsLeft: number) => ({
    id: '',
    date,
    startsAt: '',
    salesCloseAt: '',
    seatsLeft,
  });
  const seats = mostSeatsByDay([on('2027-01-01', 5), on('2027-01-01', 3), on('2027-01-02', 0)]);
  expect(Object.fromEntries(seats)).toEqual({ '2027-01-01': 5, '2027-01-02': 0 });
});
