import {findDeviations} from '../../../src/domain/readiness/findDeviations';
import {buildReading} from '../../support/records';

it.each([
  [69, false],
  [69.1, true],
])('against 60 ± 6 bpm treats %f bpm as elevated: %s', (hrMean, expected) => {
  const baseline = [54, 54, 60, 66, 66].map(value =>
    buildReading({hrMean: value}),
  );

  expect(
    findDeviations(buildReading({hrMean}), baseline).isHeartRateElevated,
  ).toBe(expected);
});

it('finds no outlier among identical readings', () => {
  const reading = buildReading({rmssdMs: 47});

  expect(
    findDeviations(reading, Array(7).fill(reading)).isRmssdHighOutlier,
  ).toBe(false);
});
