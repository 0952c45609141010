import {screen} from '@testing-library/react-native';
import {advanceSeconds} from '../support/clock';
import {createRepeatingScenario} from '../support/createRepeatingScenario';
import {listStoredSessions} from '../support/records';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton, pressControl} from '../support/userActions';

// 60 and 66 bpm, with one artefact of 150 bpm.
const scenario = createRepeatingScenario([1000, 909, 1000, 909, 1000, 400]);

async function openCoherenceLive(radio) {
  const app = await renderApp({isPaired: true, scenario, radio});
  await openTab('Training');
  await pressButton(/^Coherence Live/);
  await advanceSeconds(2);
  return app;
}

it('cannot start without a signal', async () => {
  await openCoherenceLive({isInRange: false});

  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
});

describe('after 30 s at 5.0 breaths per minute', () => {
  let store;
  beforeEach(async () => {
    ({store} = await openCoherenceLive());
    await pressControl('radio', '5.0');
    await pressButton('Start');
    await advanceSeconds(33);
  });

  it('draws the curve from corrected intervals', () => {
    expect(
      screen.getByRole('img', {name: 'Heart rate: from 60 bpm to 66 bpm'}),
    ).toBeOnTheScreen();
  });

  it("shows the current breath's swing", () => {
    expect(screen.getByText('Swing 6 bpm')).toBeOnTheScreen();
  });

  it('saves a free session at that pace on Stop', async () => {
    await pressButton('Stop');

    expect(await listStoredSessions(store)).toMatchObject([
      {mode: 'free', protocolId: 'paced', paceBpm: 5},
    ]);
  });
});
