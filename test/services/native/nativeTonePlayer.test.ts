import Sound from 'react-native-sound';
import {nativeTonePlayer} from '../../../src/services/native/nativeTonePlayer';

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), {MAIN_BUNDLE: '/bundle'}),
);

function stubSound(loadError = null) {
  const calls = [];
  Sound.mockImplementation((_fileName, _basePath, onLoad) => {
    queueMicrotask(() => onLoad(loadError));
    return {
      setVolume: volume => calls.push(`setVolume ${volume}`),
      stop(onStop) {
        calls.push('stop');
        onStop();
      },
      play(onEnd) {
        calls.push('play');
        onEnd(true);
      },
      release: () => calls.push('release'),
    };
  });
  return calls;
}

it('loads a tone by file name from the main bundle', async () => {
  stubSound();
  await nativeTonePlayer.loadTone('inhale');

  expect(Sound).toHaveBeenCalledWith(
    'tone_inhale.wav',
    '/bundle',
    expect.any(Function),
  );
});

it('rejects when loading fails', async () => {
  stubSound({message: 'resource not found'});

  await expect(nativeTonePlayer.loadTone('hold')).rejects.toEqual({
    message: 'resource not found',
  });
});

it('sets the volume and rewinds before it plays', async () => {
  const calls = stubSound();
  const tone = await nativeTonePlayer.loadTone('exhale');
  await tone.playTone(0.4);

  expect(calls).toEqual(['setVolume 0.4', 'stop', 'play']);
});

it('releases the native player', async () => {
  const calls = stubSound();
  const tone = await nativeTonePlayer.loadTone('completion');
  tone.releaseTone();

  expect(calls).toEqual(['release']);
});
