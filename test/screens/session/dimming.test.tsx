import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {failAllWrites} from '../../fakes/createInMemoryDatabase';
import {advanceSeconds, suspendAppUntil} from '../../support/clock';
import {listStoredSessions} from '../../support/records';
import {renderApp} from '../../support/renderApp';
import {
  pressAndroidBack,
  pressButton,
  startBreathing,
} from '../../support/userActions';

let app;
beforeEach(async () => {
  app = await renderApp({
    settings: {sessionDurationMin: 1, isVibrationEnabled: true},
  });
  await startBreathing();
  await pressButton('Dim screen');
});

const listButtonLabels = () =>
  screen.getAllByRole('button').map(({props}) => props.accessibilityLabel);

it('shows one labelled button', () => {
  expect(listButtonLabels()).toEqual(['Tap to brighten']);
});

it('hides the status bar', () => {
  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.hidden).toBe(true);
});

it('fades its hint', async () => {
  await advanceSeconds(6);

  expect(screen.getByTestId('dim-hint')).toHaveAnimatedStyle({opacity: 0});
});

it('continues the cues', async () => {
  await advanceSeconds(5);

  expect(app.services.tonePlayer.getPlayedCues()).toEqual(['inhale', 'exhale']);
});

it.each([
  ['a tap', () => pressButton('Tap to brighten')],
  ['Android Back', pressAndroidBack],
  ['a return to the foreground', () => suspendAppUntil(Date.now() + 1000)],
])('restores the running player on %s', async (_, endDimming) => {
  await endDimming();

  expect(listButtonLabels()).toEqual([
    'Close',
    'Dim screen',
    'Stop',
    'Pause',
    'Mute tones',
  ]);
});

it('ends on a failed save', async () => {
  failAllWrites(app.database);
  await advanceSeconds(60);

  expect(listButtonLabels()).toContain('Retry');
});

describe('a session that ends while dimmed', () => {
  beforeEach(() => advanceSeconds(65));

  it('is saved', async () => {
    expect(await listStoredSessions(app.store)).toMatchObject([
      {durationSec: 60},
    ]);
  });

  it('plays no completion tone', () => {
    expect(app.services.tonePlayer.getPlayedCues().at(-1)).toBe('exhale');
  });

  it('has no completion vibration', () => {
    expect(app.services.hapticFeedback.playVibration).toHaveBeenLastCalledWith(
      'exhale',
    );
  });

  it('releases the wake lock', () => {
    expect(app.services.screenWakeLock.isHeld).toBe(false);
  });

  it('stays black', () => {
    expect(listButtonLabels()).toEqual(['Tap to brighten']);
  });

  it('opens its summary on a tap', async () => {
    await pressButton('Tap to brighten');

    expect(screen.getByText('Session saved')).toBeOnTheScreen();
  });
});
