import Slider from '@react-native-community/slider';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceSeconds} from './clock';

export const getSlider = name => screen.getByRole('adjustable', {name});

/** Emits each `[eventName, value]` of `events` with no render in between. */
export async function emitSliderEvents(name, ...events) {
  const nativeSlider = getSlider(name).findByType(Slider);
  act(() => events.forEach(event => fireEvent(nativeSlider, ...event)));
  await advanceSeconds(0);
}

/** Performs the screen reader action 'increment' or 'decrement'. */
export async function performSliderAction(name, actionName) {
  fireEvent(getSlider(name), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await advanceSeconds(0);
}
