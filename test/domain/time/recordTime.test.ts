import {
  createRecordTime,
  parseWallClockTime,
} from '../../../src/domain/time/recordTime';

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
