import {createReportChart} from '../../../src/domain/export/createReportChart';
import {buildReading, buildSession} from '../../support/records';

it('charts daily minutes when there is no reading', () => {
  const sessions = [
    buildSession({durationSec: 60}),
    buildSession({durationSec: 120}),
  ];

  expect(createReportChart({readings: [], sessions})).toEqual({
    metric: 'dailyMinutes',
    series: {daysPerPoint: 1, points: [{localDate: '2027-01-04', value: 3}]},
  });
});

it('reduces ten years to 92 points', () => {
  const readings = [buildReading({daysAgo: 3649}), buildReading()];

  expect(
    createReportChart({readings, sessions: []}).series.points,
  ).toHaveLength(92);
});

it('returns null when there are only poor readings', () => {
  expect(
    createReportChart({
      readings: [buildReading({qualityGrade: 'poor'})],
      sessions: [],
    }),
  ).toBeNull();
});
