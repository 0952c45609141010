import {screen, within} from '@testing-library/react-native';
import {InjectedError} from '../support/InjectedError';
import {relaunchApp, renderApp} from '../support/renderApp';
import {emitSliderEvents, performSliderAction} from '../support/sliderActions';
import {openTab, pressButton, pressControl} from '../support/userActions';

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
    'Box 4-4-4-4, Focus, Inhale 4 s, Hold 4 s, Exhale 4 s, Hold 4 s',
    'Relax 4-7-8, Before sleep, Inhale 4 s, Hold 7 s, Exhale 8 s, Hold 0 s',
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
    [
      'settings',
      '{"noticeAcked":true,"protocolDurationsMin":{"coherence":12}}',
    ],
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

it('keeps a duration per protocol', async () => {
  await openBreathe();
  await pressButton('One minute longer');
  await pressControl('radio', /^Relax/);

  expect(screen.getByText('4 breaths · 1:16')).toBeOnTheScreen();
});

it.each([
  [/^Box/, '12 min'],
  [/^Coherence/, '5 min'],
])(
  'after version 1 stored Box for 12 minutes gives %s %s',
  async (name, expectedText) => {
    const {services} = await openBreathe({
      protocolId: 'box',
      sessionDurationMin: 12,
    });
    await pressControl('radio', /^Relax/);
    await relaunchApp(services);
    await openTab('Breathe');
    await pressControl('radio', name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('draws each phase of Box as a quarter of its waveform', async () => {
  await openBreathe();
  const card = screen.getByRole('radio', {name: /^Box/});

  expect(
    within(card).getByTestId('protocol-waveform', {
      includeHiddenElements: true,
    }),
  ).toHaveProp(
    'd',
    'M0 32C7 32 7 0 14 0C21 0 21 0 28 0C35 0 35 32 42 32C49 32 49 32 56 32',
  );
});

describe('"How to do Relax 4-7-8"', () => {
  let services;
  beforeEach(async () => {
    ({services} = await openBreathe({
      protocolId: 'relax',
      areTonesEnabled: false,
    }));
    await pressButton('How to do Relax 4-7-8');
  });

  it('says what to do when the hold is too long', () => {
    expect(screen.getByText(/If the hold feels too long/)).toBeOnTheScreen();
  });

  it('plays the tone of a cue', async () => {
    await pressButton('Hold');

    expect(services.tonePlayer.getPlayedCues()).toEqual(['hold']);
  });

  it('plays the vibration of a cue', async () => {
    await pressButton('Exhale');

    expect(services.hapticFeedback.playVibration).toHaveBeenCalledWith(
      'exhale',
    );
  });
});
