import {screen} from '@testing-library/react-native';
import {advanceSeconds} from '../support/clock';
import {renderApp} from '../support/renderApp';
import {pressButton, startBreathing} from '../support/userActions';

async function openSensorWithoutPermission() {
  const app = await renderApp({
    radio: {isPermissionGranted: false},
    settings: {sessionDurationMin: 1},
  });
  await pressButton('Pair a strap');
  return app;
}

it('shows the denied state', async () => {
  await openSensorWithoutPermission();

  expect(screen.getByText('Bluetooth permission denied')).toBeOnTheScreen();
});

it('opens system settings from the denied state', async () => {
  const {services} = await openSensorWithoutPermission();
  await pressButton('Open settings');

  expect(services.systemSettings.openSettings).toHaveBeenCalledWith('app');
});

it('still completes a breathing session', async () => {
  await openSensorWithoutPermission();
  await pressButton('Back');
  await startBreathing();
  await advanceSeconds(60);

  expect(screen.getByText('Session saved')).toBeOnTheScreen();
});
