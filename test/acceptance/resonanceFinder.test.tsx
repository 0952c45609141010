import {screen} from '@testing-library/react-native';
import {STRAP_SCENARIOS} from '../../dev/strap/strapScenarios';
import {advanceSeconds} from '../support/clock';
import {renderApp} from '../support/renderApp';
import {pressButton, startSweep} from '../support/userActions';

beforeEach(async () => {
  await renderApp({isPaired: true, scenario: STRAP_SCENARIOS.resonance});
  await startSweep();
  await advanceSeconds(600);
});

it('highlights 5.5 breaths per minute', () => {
  expect(
    screen.getByRole('img', {name: /5\.5 \/ min · [\d.]+ bpm · Best/}),
  ).toBeOnTheScreen();
});

it('stores the pace on "Use this pace"', async () => {
  await pressButton('Use this pace');
  await pressButton('Back');

  expect(
    screen.getByLabelText('Your resonance pace, 5.5 / min'),
  ).toBeOnTheScreen();
});
