import { eventSchema } from '../../../src/domain/events/event';
import {
  getEventPhase,
  getReminderTime,
  isThisWeek,
} from '../../../src/domain/events/timing';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';

const MONDAY = '2027-01-11';

function buildEvent(date: string, time: string) {
  return eventSchema.parse({
    id: 'fair',
    type: 'event',
    title: 'Fair',
    venue: 'Stadium',
    startsAt: toTimestamp(date, time),
  });
}

it.each([
  ['17:59', 'upcoming'],
  ['20:59', 'started'],
  ['21:00', 'ended'],
])('reports an 18:00 event at %s as %s', (time, expectedPhase) => {
  expect(
    getEventPhase(buildEvent(MONDAY, '18:00'), toTimestamp(MONDAY, time)),
  ).toBe(expectedPhase);
});

it.each([
  ['2027-01-08', '23:59', false],
  ['2027-01-09', '00:00', true],
  ['2027-01-15', '23:59', true],
  ['2027-01-16', '00:00', false],
])(
  'reports whether %s %s is in the Saturday-to-Friday week',
  (date, time, expectedResult) => {
    expect(isThisWeek(buildEvent(date, time), toTimestamp(MONDAY))).toBe(
      expectedResult,
    );
  },
);

it('reminds at the start when less than an hour is left', () => {
  const event = buildEvent(MONDAY, '18:00');

  expect(getReminderTime(event, toTimestamp(MONDAY, '17:30'))).toBe(
    event.startsAt,
  );
});
