import {screen} from '@testing-library/react-native';
import {createReplayScenario} from '../../dev/strap/strapScenarios';
import {renderApp} from '../support/renderApp';
import {completeReading} from '../support/userActions';

it('shows an RMSSD of 50 ms for alternating 800 and 850 ms', async () => {
  await renderApp({
    isPaired: true,
    scenario: createReplayScenario(Array(50).fill([800, 850]).flat()),
  });
  await completeReading();

  expect(screen.getByLabelText('RMSSD, 50 ms')).toBeOnTheScreen();
});
