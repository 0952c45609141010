import {fireEvent, screen} from '@testing-library/react-native';
import {advanceSeconds} from '../support/clock';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton, startBreathing} from '../support/userActions';

/** Presses with touch coordinates, then waits `delayMs`. */
async function tapControl(
  name,
  {role = 'button', pageX = 200, delayMs = 150} = {},
) {
  fireEvent.press(screen.getByRole(role, {name}), {
    nativeEvent: {pageX, pageY: 700},
  });
  await advanceSeconds(delayMs / 1000);
}

it('does not cancel a reading with the second tap on Start', async () => {
  await renderApp({isPaired: true});
  await pressButton('Measure HRV');
  await tapControl('Start');
  await tapControl('Cancel');

  expect(screen.getByText('Measuring')).toBeOnTheScreen();
});

it('does not stop Coherence Live with the second tap on Start', async () => {
  await renderApp({isPaired: true});
  await openTab('Training');
  await pressButton(/^Coherence Live/);
  await advanceSeconds(2);
  await tapControl('Start');
  await tapControl('Stop');

  expect(screen.getByText('Get ready')).toBeOnTheScreen();
});

it('does not switch Vibration on with the second tap on "Start breathing"', async () => {
  await renderApp();
  await tapControl('Start breathing');
  await tapControl('Vibration', {role: 'switch'});

  expect(screen.getByRole('switch', {name: 'Vibration'})).not.toBeChecked();
});

describe('after 30 s in the player', () => {
  beforeEach(async () => {
    await renderApp();
    await startBreathing();
    await advanceSeconds(30);
  });

  it('does not skip the summary with the second tap on Stop', async () => {
    await tapControl('Stop');
    await tapControl('Done');

    expect(screen.getByText('Session saved')).toBeOnTheScreen();
  });

  it('does not start a session with the second tap on Done', async () => {
    await pressButton('Stop');
    await tapControl('Done');
    await tapControl('Start');

    expect(screen.queryByText('Get ready')).toBeNull();
  });

  it.each([
    [399, 24, 'Resume'],
    [400, 0, 'Pause'],
    [0, 25, 'Pause'],
  ])(
    'after a tap on Pause and one %i ms and %i dp away offers %s',
    async (delayMs, distanceDp, expectedLabel) => {
      await tapControl('Pause', {delayMs});
      await tapControl('Resume', {pageX: 200 + distanceDp});

      expect(
        screen.getByRole('button', {name: expectedLabel}),
      ).toBeOnTheScreen();
    },
  );

  it('does not extend the 400 ms by an ignored press', async () => {
    await tapControl('Pause', {delayMs: 300});
    await tapControl('Resume', {delayMs: 100});
    await tapControl('Resume');

    expect(screen.queryByText('Paused')).toBeNull();
  });

  it('counts a press without touch coordinates', async () => {
    await tapControl('Pause');
    await pressButton('Resume');

    expect(screen.queryByText('Paused')).toBeNull();
  });
});

it('counts repeated taps on one control', async () => {
  await renderApp();
  await openTab('Breathe');
  await tapControl('One minute longer');
  await tapControl('One minute longer');

  expect(screen.getByText('7 min')).toBeOnTheScreen();
});

it('counts taps on the adjacent edges of two chips', async () => {
  await renderApp({readings: [{}]});
  await pressButton(/^RMSSD/);
  await tapControl('Sleep: 1', {role: 'checkbox'});
  await tapControl('Sleep: 2', {role: 'checkbox', pageX: 210});

  expect(screen.getByRole('checkbox', {name: 'Sleep: 2'})).toBeChecked();
});
