import {screen} from '@testing-library/react-native';
import {STRAP_SCENARIOS} from '../../dev/strap/strapScenarios';
import {renderApp} from '../support/renderApp';
import {completeReading} from '../support/userActions';

describe('60 beats of 1000 ms with one value of 2500 ms', () => {
  beforeEach(async () => {
    await renderApp({isPaired: true, scenario: STRAP_SCENARIOS.artefact});
    await completeReading();
  });

  it('counts one artefact', () => {
    expect(screen.getByText('1:00 · 60 beats · 1 artefact')).toBeOnTheScreen();
  });

  it('has a good quality score of 98', () => {
    expect(screen.getByLabelText('Quality: good, 98')).toBeOnTheScreen();
  });
});
