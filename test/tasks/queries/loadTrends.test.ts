import {loadTrends} from '../../../src/tasks/queries/loadTrends';
import {createInMemoryStore} from '../../fakes/createInMemoryDatabase';
import {createDailyReadings, seedReadings} from '../../support/records';

async function loadSeededTrends(readings) {
  const store = await createInMemoryStore();
  await seedReadings(store, readings);
  return loadTrends(store, '2027-01-04', 7);
}

it.each([7, 30])(
  'averages today and the previous dates of a %i-day window',
  async dayCount => {
    const {windows} = await loadSeededTrends([
      {daysAgo: dayCount, rmssdMs: 100},
      {daysAgo: dayCount - 1, rmssdMs: 40},
      {daysAgo: 0, rmssdMs: 60},
    ]);

    expect(windows[dayCount].rmssdMs.mean).toBe(50);
  },
);

it('represents a missing day as a gap', async () => {
  const {windows} = await loadSeededTrends([
    {daysAgo: 2, rmssdMs: 40},
    {daysAgo: 0, rmssdMs: 60},
  ]);

  expect(windows[7].rmssdMs.series.points.map(({value}) => value)).toEqual([
    null,
    null,
    null,
    null,
    40,
    null,
    60,
  ]);
});

describe.each([{qualityGrade: 'poor'}, {isExcludedFromBaseline: true}])(
  'a reading with %j',
  fields => {
    it.each([
      ['window', ({windows}) => windows[7].rmssdMs.mean],
      ['time of day', ({timesOfDay}) => timesOfDay.groups[0].meanRmssdMs],
      ['tag', ({tags}) => tags.impacts[0].withTag.meanRmssdMs],
    ])('is not in the mean of its %s', async (_, getMeanMs) => {
      const tags = {sleep: '3'};
      const trends = await loadSeededTrends([
        {daysAgo: 1, rmssdMs: 40, tags},
        {rmssdMs: 150, tags, ...fields},
      ]);

      expect(getMeanMs(trends)).toBe(40);
    });
  },
);

it('includes dates before the period in its first 7-day mean', async () => {
  const {period} = await loadSeededTrends([
    {daysAgo: 13, rmssdMs: 100},
    {daysAgo: 12, rmssdMs: 40},
    {daysAgo: 6, rmssdMs: 60},
  ]);

  expect(period.rmssdMs.series.points[0]).toMatchObject({
    value: 60,
    rollingMean: 50,
  });
});

it("has the baseline band of today's reading", async () => {
  const {todayBand} = await loadSeededTrends([
    ...createDailyReadings([25, 25, 50, 100, 100]),
    {time: '2027-01-04T06:00', rmssdMs: 9},
  ]);

  expect(todayBand).toEqual({
    lowMs: expect.closeTo(35.36),
    highMs: expect.closeTo(70.71),
  });
});

it('averages readiness over the readings that have a light', async () => {
  const {windows} = await loadSeededTrends(
    createDailyReadings([48, 50, 52, 50, 50, 55, 20]),
  );

  expect(windows[30]).toMatchObject({
    meanReadinessScore: 2,
    lightCounts: {green: 1, amber: 0, red: 1},
  });
});

it('names the time of day with the highest mean RMSSD', async () => {
  const {timesOfDay} = await loadSeededTrends([
    {time: '2025-06-01T18:00', rmssdMs: 60},
    {rmssdMs: 40},
  ]);

  expect(timesOfDay.bestTimeOfDay).toBe('evening');
});

it('names no best time of day when only one has readings', async () => {
  const {timesOfDay} = await loadSeededTrends(
    createDailyReadings([40, 50, 60]),
  );

  expect(timesOfDay.bestTimeOfDay).toBeNull();
});

it('has no mean without a tag that every reading has', async () => {
  const {tags} = await loadSeededTrends([{tags: {alcohol: 'no'}}]);

  expect(tags.impacts[0].withoutTag).toEqual({
    readingCount: 0,
    meanRmssdMs: null,
  });
});
