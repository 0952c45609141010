import {getTimeOfDay} from '../../../src/domain/time/timeOfDay';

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
