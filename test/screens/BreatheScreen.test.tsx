import {screen} from '@testing-library/react-native';
import {relaunchApp, renderApp} from '../support/renderApp';
import {emitSliderEvents, performSliderAction} from '../support/sliderActions';
import {openTab, pressButton, pressControl} from '../support/userActions';
import {InjectedError} from '../support/InjectedError';

async function openBreathe(settings) {
  const app = await renderApp({settings});
  await openTab('Breathe');
  return app;
}

it('lists the four protocols with their phase seconds', async () => {
  await openBreathe();

  expect(
    screen.getAllByRole('radio').map(card => card.props.accessibilityLabel),
  ).toEqual([
    'Coherence 6, Steady and calm, Inhale 5 s, Hold 0 s, Exhale 5 s, Hold 0 s',
    'Box, Focus, Inhale 4 s, Hold 4 s, Exhale 4 s, Hold 4 s',
    'Relax, Before sleep, Inhale 4 s, Hold 7 s, Exhale 8 s, Hold 0 s',
    'Extended exhale, Unwind, Inhale 4 s, Hold 0 s, Exhale 6 s, Hold 0 s',
  ]);
});

it.each([
  ['radio', /^Relax/, true],
  ['switch', 'Tones', false],
  ['switch', 'Vibration', true],
])('persists the %s %s across a relaunch', async (role, name, checked) => {
  const {services} = await openBreathe();
  await pressControl(role, name);
  await relaunchApp(services);
  await openTab('Breathe');

  expect(screen.getByRole(role, {name, checked})).toBeOnTheScreen();
});

it('persists the duration across a relaunch', async () => {
  const {services} = await openBreathe();
  await pressButton('One minute longer');
  await relaunchApp(services);
  await openTab('Breathe');

  expect(screen.getByText('6 min')).toBeOnTheScreen();
});

it.each([
  [1, 'One minute shorter'],
  [30, 'One minute longer'],
])('at %i min disables "%s"', async (sessionDurationMin, name) => {
  await openBreathe({sessionDurationMin});

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

it('writes the duration once per slider drag', async () => {
  const {services} = await openBreathe();
  services.keyValueStore.setItem.mockClear();
  await emitSliderEvents(
    'Duration',
    ['slidingStart', 5],
    ['valueChange', 9],
    ['slidingComplete', 12],
  );

  expect(services.keyValueStore.setItem.mock.calls).toEqual([
    ['settings', '{"noticeAcked":true,"sessionDurationMin":12}'],
  ]);
});

it('applies a slider adjustment from a screen reader', async () => {
  await openBreathe();
  await performSliderAction('Duration', 'increment');
  await pressButton('Start');

  expect(screen.getByText('6:00 left')).toBeOnTheScreen();
});

it('offers Retry after a failed settings write', async () => {
  const {services} = await openBreathe();
  services.keyValueStore.setItem.mockRejectedValueOnce(
    new InjectedError('ENOSPC'),
  );
  await pressControl('radio', /^Box/);
  await pressButton('Retry');

  expect(services.keyValueStore.items.get('settings')).toContain(
    '"protocolId":"box"',
  );
});
