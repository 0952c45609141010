import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {BackHandler, Modal} from 'react-native';
import {advanceSeconds} from './clock';

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceSeconds(0);
}

export const pressButton = name => pressControl('button', name);

export const getTab = name =>
  within(screen.getByTestId('tab-bar')).getByLabelText(name);

export const getFooter = () => within(screen.getByTestId('screen-footer'));

export async function openTab(name) {
  fireEvent.press(getTab(name));
  await advanceSeconds(0);
}

export async function pressAndroidBack() {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  await act(async () => handleBackPress());
}

/** Sends Android's Back to the open dialog. */
export async function dismissDialog() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceSeconds(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceSeconds(0);
}

export async function pickDateTime(fieldName, time) {
  await pressButton(fieldName);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(time));
  await advanceSeconds(0);
}

/** The test renderer performs no layout, so charts need this event. */
export async function emitLayout(element) {
  fireEvent(element, 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 320, height: 180}},
  });
  await advanceSeconds(0);
}

/** Starts the selected protocol and advances to its first inhale. */
export async function startBreathing() {
  await openTab('Breathe');
  await pressButton('Start');
  await advanceSeconds(3);
}

// The fake strap connects in 0.5 s and sends its first packet 1 s later.
const FIRST_PACKET_DELAY_SEC = 1.5;

/** Connects the paired strap from Home and returns to Home. */
export async function connectStrap() {
  await pressButton('Strap');
  await advanceSeconds(FIRST_PACKET_DELAY_SEC);
  await pressButton('Back');
}

/** Starts a reading with the paired strap and advances to the end of settling. */
export async function startRecording(lengthLabel = '1 min') {
  await pressButton('Measure HRV');
  await pressControl('radio', lengthLabel);
  await pressButton('Start');
  await advanceSeconds(FIRST_PACKET_DELAY_SEC + 10);
}

/** Records one minute and ends on Result. */
export async function completeReading() {
  await startRecording();
  await advanceSeconds(60);
}

/** Starts a resonance sweep with the paired strap and advances to its first inhale. */
export async function startSweep() {
  await openTab('Training');
  await pressButton(/^Resonance Finder/);
  await pressButton(/^(Start|Run again)$/);
  await advanceSeconds(FIRST_PACKET_DELAY_SEC + 3);
}

/** Starts Coherence Live with the paired strap and advances to its first inhale. */
export async function startCoherenceLive(paceLabel = '6.0') {
  await openTab('Training');
  await pressButton(/^Coherence Live/);
  await advanceSeconds(FIRST_PACKET_DELAY_SEC + 0.5);
  await pressControl('radio', paceLabel);
  await pressButton('Start');
  await advanceSeconds(3);
}
