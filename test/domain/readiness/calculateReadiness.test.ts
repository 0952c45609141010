import {calculateReadiness} from '../../../src/domain/readiness/calculateReadiness';

// Mean 4, sample SD 0.2.
const baseline = [3.8, 3.8, 4, 4.2, 4.2];

it.each([
  [5, 'green'],
  [3.9, 'green'],
  [3.899, 'amber'],
  [3.7, 'amber'],
  [3.699, 'red'],
])('maps an lnRmssd of %f to %s', (lnRmssd, expected) => {
  expect(calculateReadiness(lnRmssd, baseline)).toBe(expected);
});

it('returns none for 4 baseline values', () => {
  expect(calculateReadiness(4, [4, 4, 4, 4])).toBe('none');
});

it('returns green for identical readings', () => {
  expect(calculateReadiness(Math.log(47), Array(7).fill(Math.log(47)))).toBe(
    'green',
  );
});
