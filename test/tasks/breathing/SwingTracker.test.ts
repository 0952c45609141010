import {encodePacket} from '../../../dev/strap/packetStream';
import {createProtocolPlan} from '../../../src/domain/breathing/SessionPlan';
import {startBreathingSession} from '../../support/startBreathingSession';

let controller;
let signal;
let tracker;

// Cycles last 10 s.
async function startSession(durationMin = 1) {
  ({controller, signal, tracker} = await startBreathingSession(
    createProtocolPlan('coherence', durationMin),
  ));
  jest.advanceTimersByTime(2500);
  signal.handlePacket(encodePacket(75, [800]));
  jest.advanceTimersByTime(500);
}

// Beats alternate between 75 and 80 bpm and arrive on the half second.
function sendBeats(durationSec) {
  for (let second = 0; second < durationSec; second++) {
    jest.advanceTimersByTime(500);
    signal.handlePacket(encodePacket(77, [second % 2 ? 750 : 800]));
    jest.advanceTimersByTime(500);
  }
}

const getUsableCycleIndexes = () =>
  tracker
    .analyzeCycles()
    .filter(({swingBpm}) => swingBpm !== null)
    .map(({cycleIndex}) => cycleIndex);

it('uses every cycle after the first of a completed session', async () => {
  await startSession();
  sendBeats(60);

  expect(getUsableCycleIndexes()).toEqual([1, 2, 3, 4, 5]);
});

it('excludes the cycle that Stop interrupts', async () => {
  await startSession();
  sendBeats(35);
  controller.stopSession();

  expect(getUsableCycleIndexes()).toEqual([1, 2]);
});

it('excludes the cycle that a pause interrupts', async () => {
  await startSession();
  sendBeats(25);
  controller.pauseSession();
  controller.resumeSession();
  sendBeats(35);

  expect(getUsableCycleIndexes()).toEqual([1, 3, 4, 5]);
});

it('excludes the cycles that the background overlaps', async () => {
  await startSession();
  sendBeats(25);
  controller.handleBackground();
  signal.resetSignal();
  jest.advanceTimersByTime(20_000);
  controller.handleForeground();
  sendBeats(15);

  expect(getUsableCycleIndexes()).toEqual([1, 5]);
});

it('excludes both cycles of a signal loss that spans a boundary', async () => {
  await startSession();
  sendBeats(28);
  jest.advanceTimersByTime(6000);
  sendBeats(26);

  expect(getUsableCycleIndexes()).toEqual([1, 4, 5]);
});

it('ignores beats received during a pause', async () => {
  await startSession();
  sendBeats(5);
  controller.pauseSession();
  sendBeats(20);

  expect(tracker.analyzeCycles()[0].rrRaw).toHaveLength(5);
});

it.each([
  [19, null],
  [21, 5],
])(
  'publishes the swing of the last complete breath after %i s',
  async (durationSec, expectedSwingBpm) => {
    await startSession();
    sendBeats(durationSec);

    expect(tracker.getState().swingBpm).toBe(expectedSwingBpm);
  },
);

it('limits live values to the last 8 complete cycles and the current one', async () => {
  await startSession(30);
  sendBeats(600);

  expect(tracker.getState().rrRaw).toHaveLength(90);
});

it('excludes the last cycle when beats stop at 56 s of 60', async () => {
  await startSession();
  sendBeats(56);
  jest.advanceTimersByTime(4000);

  expect(getUsableCycleIndexes()).toEqual([1, 2, 3, 4]);
});

it('keeps the cycles that have left the window', async () => {
  await startSession(3);
  sendBeats(180);

  expect(getUsableCycleIndexes()).toHaveLength(17);
});
