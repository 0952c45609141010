import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {openTab} from '../support/userActions';

it('shows the mean RMSSD with and without alcohol', async () => {
  const tags = {alcohol: 'yes'};
  await renderApp({
    readings: [
      {daysAgo: 6, rmssdMs: 30, tags},
      {daysAgo: 5, rmssdMs: 40, tags},
      {daysAgo: 4, rmssdMs: 50, tags},
      {daysAgo: 3, rmssdMs: 50},
      {daysAgo: 2, rmssdMs: 60},
      {daysAgo: 1, rmssdMs: 70},
    ],
  });
  await openTab('Trends');

  expect(screen.getByText('Alcohol: Yes')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('With · 3 readings, 40 ms (−10)'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Without · 3 readings, 60 ms (+10)'),
  ).toBeOnTheScreen();
});
