import {screen} from '@testing-library/react-native';
import {StrictMode} from 'react';
import {createTestServices} from '../fakes/createTestServices';
import {advanceSeconds} from '../support/clock';
import {listStoredReadings, listStoredSessions} from '../support/records';
import {createTestInstall, launchApp} from '../support/renderApp';
import {
  completeReading,
  pressButton,
  startBreathing,
} from '../support/userActions';

// `StrictMode` runs each effect, its cleanup, and the effect again.
async function launchInStrictMode(options) {
  const install = await createTestInstall(options);
  await launchApp(install.services, {wrapper: StrictMode});
  return install;
}

it('migrates a new database once', async () => {
  await launchApp(await createTestServices(), {wrapper: StrictMode});

  expect(screen.getByText('Welcome to Lullbeat')).toBeOnTheScreen();
});

describe('a session', () => {
  let app;
  beforeEach(async () => {
    app = await launchInStrictMode();
    await startBreathing();
    await advanceSeconds(30);
    await pressButton('Stop');
  });

  it('is saved once', async () => {
    expect(await listStoredSessions(app.store)).toMatchObject([
      {durationSec: 30},
    ]);
  });

  it('plays each cue once', () => {
    expect(app.services.tonePlayer.getPlayedCues()).toHaveLength(7);
  });

  it('releases every tone', () => {
    expect(app.services.tonePlayer.loadedTones.size).toBe(0);
  });
});

it('records each beat of a reading once', async () => {
  const {store} = await launchInStrictMode({isPaired: true});
  await completeReading();
  await pressButton('Save');

  expect(await listStoredReadings(store)).toMatchObject([
    {rrRaw: Array(60).fill(1000)},
  ]);
});
