import {
  createRecordTime,
  parseWallClockTime,
} from '../../../src/domain/time/recordTime';
import {getTimeOfDay} from '../../../src/domain/time/timeOfDay';

it('records the local date, hour and UTC offset', () => {
  expect(createRecordTime(Date.parse('2027-07-01T22:30:00Z'))).toMatchObject({
    startedAt: '2027-07-02T00:30:00+02:00',
    localDate: '2027-07-02',
    localHour: 0,
  });
});

it('keeps the wall-clock time of a record from another time zone', () => {
  expect(parseWallClockTime('2027-01-03T21:15:00-08:00')).toEqual(
    new Date(2027, 0, 3, 21, 15),
  );
});

it.each([
  [3, 'night'],
  [4, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [16, 'afternoon'],
  [17, 'evening'],
  [21, 'evening'],
  [22, 'night'],
])('assigns hour %i to %s', (hour, expected) => {
  expect(getTimeOfDay(hour)).toBe(expected);
});
