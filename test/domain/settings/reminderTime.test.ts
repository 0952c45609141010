import {listReminderTimestamps} from '../../../src/domain/settings/reminderTime';

const listIsoTimes = now =>
  listReminderTimestamps('06:30', Date.parse(now)).map(timestampMs =>
    new Date(timestampMs).toISOString(),
  );

it.each([
  [
    'start',
    '2027-03-27T00:00',
    ['2027-03-27T05:30:00.000Z', '2027-03-28T04:30:00.000Z'],
  ],
  [
    'end',
    '2027-10-30T00:00',
    ['2027-10-30T04:30:00.000Z', '2027-10-31T05:30:00.000Z'],
  ],
])(
  'stays at 06:30 local time across the %s of DST',
  (_, now, expectedTimes) => {
    expect(listIsoTimes(now).slice(0, 2)).toEqual(expectedTimes);
  },
);

it("starts tomorrow once today's time is reached", () => {
  expect(listIsoTimes('2027-01-04T06:30')[0]).toBe('2027-01-05T05:30:00.000Z');
});
