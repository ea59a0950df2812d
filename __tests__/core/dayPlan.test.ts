import { expect, it } from 'vitest';

import { wallClock } from '@/core/time/zones';
import { planDay } from '@/core/tours/dayPlan';

const timeZone = 'Pacific/Auckland';
const tenToFour = {
  firstDay: 0,
  pattern: '0000000',
  days: [{ open: [[600, 960]] as [number, number][], unsure: false }],
};
const stops = ['a', 'b', 'c'].map((id) => ({ id, timeZone, schedule: tenToFour }));
const legsTo = (...ids: string[]) => ids.map((toId) => ({ toId, durationS: 900 }));
const clock = (moment: string) => wallClock(moment, timeZone).format('HH:mm');
const startAt = '2027-01-15T14:00:00+13:00';

it('holds each arrival against the door’s own hours', () => {
  const { visits } = planDay({ startAt, stops, legs: legsTo('b', 'c'), stayMinutes: { b: 90 } });
  expect(
    visits.map((visit) => [clock(visit.arriveAt), visit.opening.state, visit.closesDuringStay]),
  ).toEqual([
    ['14:00', 'open', false],
    ['15:00', 'open', true],
    ['16:45', 'closed', false],
  ]);
});

it('does not take a loop’s way back for the way to the first stop', () => {
  const { visits, endAt } = planDay({
    startAt,
    stops,
    legs: legsTo('b', 'c', 'a'),
    stayMinutes: {},
  });
  expect([clock(visits[0]?.arriveAt ?? ''), clock(endAt)]).toEqual(['14:00', '17:00']);
});

it('counts the approach leg, and never calls unknown hours open', () => {
  const unknown = stops.map((stop) => ({ ...stop, schedule: null }));
  const [first] = planDay({
    startAt,
    stops: unknown,
    legs: legsTo('a', 'b', 'c'),
    stayMinutes: {},
  }).visits;
  expect([clock(first?.arriveAt ?? ''), first?.opening.state]).toEqual(['14:15', 'unknown']);
});
