import {screen} from '@testing-library/react-native';
import {createRepeatingScenario} from '../support/createRepeatingScenario';
import {createDailyReadings} from '../support/records';
import {renderApp} from '../support/renderApp';
import {completeReading, pressButton} from '../support/userActions';

beforeEach(async () => {
  await renderApp({
    isPaired: true,
    scenario: createRepeatingScenario([1000, 1050]),
    readings: createDailyReadings([44, 48, 52, 56]),
  });
  await completeReading();
});

it('shows "Building baseline (4/5)" for the fifth reading', () => {
  expect(screen.getByText('Building baseline (4/5)')).toBeOnTheScreen();
});

it('shows a light with its word for the sixth reading', async () => {
  await pressButton('Save');
  await completeReading();

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});
