import {screen} from '@testing-library/react-native';
import {advanceSeconds} from '../support/clock';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton, pressControl} from '../support/userActions';

async function startBoxOnFreshInstall() {
  const app = await renderApp({
    settings: {noticeAcked: false},
    radio: {adapterState: 'poweredOff'},
  });
  await pressButton('I understand');
  await pressButton('Start breathing');
  await pressControl('radio', /^Box/);
  for (let durationMin = 5; durationMin > 1; durationMin--) {
    await pressButton('One minute shorter');
  }
  await pressButton('Start');
  await advanceSeconds(3);
  return app;
}

it('cycles through four phases of 4 s', async () => {
  await startBoxOnFreshInstall();

  for (const label of ['Inhale', 'Hold', 'Exhale', 'Hold', 'Inhale']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText('4')).toBeOnTheScreen();
    await advanceSeconds(4);
  }
});

it('plays a tone for each phase and for completion', async () => {
  const {services} = await startBoxOnFreshInstall();
  await advanceSeconds(60);

  const cycle = ['inhale', 'hold', 'exhale', 'hold'];
  expect(services.tonePlayer.getPlayedCues()).toEqual([
    ...cycle,
    ...cycle,
    ...cycle,
    'inhale',
    'hold',
    'exhale',
    'completion',
  ]);
});

it('lists the completed session in History', async () => {
  await startBoxOnFreshInstall();
  await advanceSeconds(60);
  await pressButton('Done');
  await openTab('Home');
  await pressButton('History');

  expect(screen.getByText('Box 4-4-4-4 · 1:00')).toBeOnTheScreen();
});
