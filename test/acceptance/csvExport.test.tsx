import {parseCsv} from '../support/parseCsv';
import {createDailyReadings} from '../support/records';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

it('shares a CSV file with a header and 6 rows', async () => {
  const {services} = await renderApp({
    readings: createDailyReadings([41, 42, 43, 44, 45, 46]),
  });
  await pressButton('History');
  await pressButton('Export');
  await pressButton('Export CSV');

  const [{content}] = services.fileExporter.sharedFiles;
  expect(parseCsv(content).map(row => row['RMSSD (ms)'])).toEqual([
    '41.0',
    '42.0',
    '43.0',
    '44.0',
    '45.0',
    '46.0',
  ]);
});
