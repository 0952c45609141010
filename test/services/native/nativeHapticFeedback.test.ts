import {triggerPattern} from 'react-native-haptic-feedback';
import {CUES} from '../../../src/domain/breathing/Cue';
import {nativeHapticFeedback} from '../../../src/services/native/nativeHapticFeedback';

jest.mock('react-native-haptic-feedback', () => ({triggerPattern: jest.fn()}));

it('uses a distinct pattern for each cue', () => {
  CUES.forEach(cue => nativeHapticFeedback.playVibration(cue));

  expect(
    new Set(triggerPattern.mock.calls.map(([events]) => JSON.stringify(events)))
      .size,
  ).toBe(5);
});

it("overrides Android's silent mode", () => {
  nativeHapticFeedback.playVibration('hold');

  expect(triggerPattern.mock.lastCall[1].ignoreAndroidSystemSettings).toBe(
    true,
  );
});
