import {loadExportPreview} from '../../../src/tasks/queries/loadExportPreview';
import {createInMemoryStore} from '../../fakes/createInMemoryDatabase';
import {seedReadings, seedSessions} from '../../support/records';

async function loadPdfPreview({readings = [], sessions = []}) {
  const store = await createInMemoryStore();
  await seedReadings(store, readings);
  await seedSessions(store, sessions);
  return loadExportPreview(store, 'pdf', null);
}

it('covers all records by default', async () => {
  const {range} = await loadPdfPreview({
    readings: [{time: '2026-05-01T07:00'}],
    sessions: [{time: '2026-12-24T21:00'}],
  });

  expect(range).toEqual({startDate: '2026-05-01', endDate: '2026-12-24'});
});

it('charts daily minutes when there is no reading', async () => {
  const {chart} = await loadPdfPreview({
    sessions: [{durationSec: 60}, {durationSec: 90}],
  });

  expect(chart).toEqual({
    metric: 'dailyMinutes',
    series: {
      daysPerPoint: 1,
      points: [{localDate: '2027-01-04', value: 2.5, rollingMean: 2.5}],
    },
  });
});

it('reduces a chart of ten years to 92 points', async () => {
  const {chart} = await loadPdfPreview({readings: [{daysAgo: 3649}, {}]});

  expect(chart.series.points).toHaveLength(92);
});

it('has no chart when there are only poor readings', async () => {
  const {chart} = await loadPdfPreview({readings: [{qualityGrade: 'poor'}]});

  expect(chart).toBeNull();
});
