import {screen} from '@testing-library/react-native';
import {setAppState} from '../support/clock';
import {createTestInstall, launchApp} from '../support/renderApp';
import {openTab} from '../support/userActions';

async function showReminderTime(is24Hour) {
  const {services} = await createTestInstall({
    settings: {reminderTime: '20:30'},
  });
  services.systemSettings.uses24HourClock.mockReturnValue(is24Hour);
  await launchApp(services);
  await openTab('Settings');
  return services;
}

it.each([
  [true, '20:30'],
  [false, '8:30 PM'],
])(
  'in en-US with the 24-hour setting %s shows %s',
  async (is24Hour, expectedText) => {
    await showReminderTime(is24Hour);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('applies a changed 24-hour setting on foreground', async () => {
  const {systemSettings} = await showReminderTime(false);
  systemSettings.uses24HourClock.mockReturnValue(true);
  await setAppState('active');

  expect(screen.getByText('20:30')).toBeOnTheScreen();
});
