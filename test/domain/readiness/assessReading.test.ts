import {assessReading} from '../../../src/domain/readiness/assessReading';
import {buildReading, createDailyReadings} from '../../support/records';

it.each([
  ['includes a fair reading', {daysAgo: 1, qualityGrade: 'fair'}, 1],
  ['includes a reading exactly 30 days old', {daysAgo: 30}, 1],
  ['excludes a poor reading', {daysAgo: 1, qualityGrade: 'poor'}, 0],
  ['excludes a reading over 30 days old', {daysAgo: 30.001}, 0],
  ['excludes the reading itself', {daysAgo: 0}, 0],
  ['excludes a later reading', {daysAgo: -1}, 0],
])('%s', (_, options, expectedCount) => {
  expect(
    assessReading(buildReading(), [buildReading(options)]).baselineReadingCount,
  ).toBe(expectedCount);
});

it('returns the band of mean ± 0.5 SD in ms', () => {
  const baseline = createDailyReadings([25, 25, 50, 100, 100]).map(
    buildReading,
  );

  expect(assessReading(buildReading(), baseline).band).toEqual({
    lowMs: expect.closeTo(35.36),
    highMs: expect.closeTo(70.71),
  });
});

it.each([
  [['sitting', 'sitting', 'lying'], 'sitting'],
  [['sitting', 'lying'], 'lying'],
])(
  'finds the most frequent position of %j for a lying reading',
  (positions, expected) => {
    const baseline = positions.map(position =>
      buildReading({daysAgo: 1, position}),
    );

    expect(assessReading(buildReading(), baseline).mostFrequentPosition).toBe(
      expected,
    );
  },
);
