import {screen} from '@testing-library/react-native';
import {createDailyReadings} from '../support/records';
import {renderApp} from '../support/renderApp';
import {openTab, pressControl} from '../support/userActions';

async function openTrends(readings) {
  await renderApp({readings});
  await openTab('Trends');
}

it('needs 3 readings', async () => {
  await openTrends(createDailyReadings([40, 50]));

  expect(screen.getByText('Need 3 readings for trends')).toBeOnTheScreen();
});

it('shows a dash for the mean of three poor readings', async () => {
  await openTrends([1, 2, 3].map(daysAgo => ({daysAgo, qualityGrade: 'poor'})));

  expect(
    screen.getByLabelText('All readings, –, 0 readings'),
  ).toBeOnTheScreen();
});

it.each([
  ['7 days', 'RMSSD: from 40 ms to 60 ms'],
  ['30 days', 'RMSSD: from 20 ms to 60 ms'],
])('charts %s', async (period, name) => {
  await openTrends([
    {daysAgo: 20, rmssdMs: 20},
    ...createDailyReadings([40, 60]),
  ]);
  await pressControl('radio', period);

  expect(screen.getByRole('img', {name})).toBeOnTheScreen();
});
