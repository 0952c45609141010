import {screen} from '@testing-library/react-native';
import {setPlatform} from '../services/native/setPlatform';
import {renderApp} from '../support/renderApp';
import {
  emitSliderEvents,
  getSlider,
  performSliderAction,
} from '../support/sliderActions';
import {openTab} from '../support/userActions';

const LABEL = 'Tone volume';

/** Returns a function that lists the volume of each sample tone played. */
async function openVolumeSlider(toneVolume = 0.7) {
  const {services} = await renderApp({settings: {toneVolume}});
  await openTab('Settings');
  return () => services.tonePlayer.playbacks.map(({volume}) => volume);
}

afterEach(() => setPlatform('ios'));

it('plays one tone for a tap whose events precede the next render', async () => {
  const listVolumes = await openVolumeSlider();
  await emitSliderEvents(
    LABEL,
    ['slidingStart', 70],
    ['valueChange', 25],
    ['slidingComplete', 25],
  );

  expect(listVolumes()).toEqual([0.25]);
});

it('plays one tone for an iOS drag with a complete event mid-drag', async () => {
  const listVolumes = await openVolumeSlider();
  for (const event of [
    ['slidingStart', 70],
    ['valueChange', 65],
    ['slidingStart', 65],
    ['slidingComplete', 65],
    ['valueChange', 60],
    ['valueChange', 55],
    ['slidingComplete', 55],
  ]) {
    await emitSliderEvents(LABEL, event);
  }

  expect(listVolumes()).toEqual([0.55]);
});

it('applies an arrow key on Android', async () => {
  const listVolumes = await openVolumeSlider();
  setPlatform('android');
  await emitSliderEvents(LABEL, ['valueChange', 75]);

  expect(listVolumes()).toEqual([0.75]);
});

it('shows the intermediate value during a drag', async () => {
  await openVolumeSlider();
  await emitSliderEvents(LABEL, ['slidingStart', 70], ['valueChange', 40]);

  expect(screen.getByText('40%')).toBeOnTheScreen();
});

it('gives a screen reader the value with its unit', async () => {
  await openVolumeSlider();

  expect(getSlider(LABEL)).toHaveAccessibilityValue({
    min: 0,
    max: 100,
    now: 70,
    text: '70%',
  });
});

it.each([
  ['increment', 0.75],
  ['decrement', 0.65],
])('moves one step on %s', async (actionName, expectedVolume) => {
  const listVolumes = await openVolumeSlider();
  await performSliderAction(LABEL, actionName);

  expect(listVolumes()).toEqual([expectedVolume]);
});

it('ignores an increment at the maximum', async () => {
  const listVolumes = await openVolumeSlider(1);
  await performSliderAction(LABEL, 'increment');

  expect(listVolumes()).toEqual([]);
});
