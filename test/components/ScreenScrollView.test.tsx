import {fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, TextInput, View} from 'react-native';
import {renderApp} from '../support/renderApp';
import {emitLayout, pressButton} from '../support/userActions';

const VIEWPORT_HEIGHT = 180;

const getScrollView = () => screen.getByTestId('screen-scroll-view');

const scrollTo = y =>
  fireEvent.scroll(getScrollView(), {nativeEvent: {contentOffset: {y}}});

beforeEach(async () => {
  await renderApp({readings: [{}]});
  await pressButton(/^RMSSD/);
  await emitLayout(getScrollView());
  fireEvent(getScrollView(), 'contentSizeChange', 320, 1000);
});

it('shows a cue while there is content below', () => {
  expect(screen.getByTestId('scroll-cue')).toBeOnTheScreen();
});

it('hides the cue at the end of the content', () => {
  scrollTo(1000 - VIEWPORT_HEIGHT);

  expect(screen.queryByTestId('scroll-cue')).toBeNull();
});

it.each([
  ['below the viewport', 400, [[{y: 320}]]],
  ['in view', 100, []],
])(
  'scrolls the focused screen only as far as an input %s needs',
  (_, inputY, expectedCalls) => {
    scrollTo(100);
    View.prototype.measureInWindow.mockImplementation(callback =>
      callback(0, 60),
    );
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureInWindow: callback => callback(0, inputY, 300, 48),
    });
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {}});
    DeviceEventEmitter.emit('keyboardDidHide');

    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);
