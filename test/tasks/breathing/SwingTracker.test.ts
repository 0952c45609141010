import {encodePacket} from '../../../dev/strap/packetStream';
import {createProtocolPlan} from '../../../src/domain/breathing/SessionPlan';
import {BreathingSessionController} from '../../../src/tasks/breathing/BreathingSessionController';
import {SwingTracker} from '../../../src/tasks/breathing/SwingTracker';
import {StrapSignal} from '../../../src/tasks/strap/StrapSignal';

let controller;
let signal;
let tracker;

// Cycles last 10 s.
function startSession(durationMin = 1) {
  controller = new BreathingSessionController(
    createProtocolPlan('coherence', durationMin),
  );
  signal = new StrapSignal();
  tracker = new SwingTracker(controller);
  tracker.trackSignal(signal);
  controller.resumeSession();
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

const getUsableCycleIndexes = () => [
  ...tracker.analyzeBlocks()[0].cycleSwingsBpm.keys(),
];

it('uses every cycle after the first of a completed session', () => {
  startSession();
  sendBeats(60);

  expect(getUsableCycleIndexes()).toEqual([1, 2, 3, 4, 5]);
});

it('excludes the cycle that Stop interrupts', () => {
  startSession();
  sendBeats(35);
  controller.stopSession();

  expect(getUsableCycleIndexes()).toEqual([1, 2]);
});

it('excludes the cycle that a pause interrupts', () => {
  startSession();
  sendBeats(25);
  controller.pauseSession();
  controller.resumeSession();
  sendBeats(35);

  expect(getUsableCycleIndexes()).toEqual([1, 3, 4, 5]);
});

it('excludes the cycles that the background overlaps', () => {
  startSession();
  sendBeats(25);
  controller.handleBackground();
  sendBeats(20);
  controller.handleForeground();
  sendBeats(15);

  expect(getUsableCycleIndexes()).toEqual([1, 5]);
});

it('excludes both cycles of a signal loss that spans a boundary', () => {
  startSession();
  sendBeats(28);
  jest.advanceTimersByTime(6000);
  sendBeats(26);

  expect(getUsableCycleIndexes()).toEqual([1, 4, 5]);
});

it('ignores beats received during a pause', () => {
  startSession();
  sendBeats(5);
  controller.pauseSession();
  sendBeats(20);

  expect(tracker.analyzeBlocks()[0].beatCount).toBe(5);
});

it.each([
  [19, null],
  [21, 5],
])(
  'publishes the swing of the last complete breath after %i s',
  (durationSec, expectedSwingBpm) => {
    startSession();
    sendBeats(durationSec);

    expect(tracker.getState().swingBpm).toBe(expectedSwingBpm);
  },
);

it('limits live values to the trailing 70 s', () => {
  startSession(30);
  sendBeats(600);

  expect(tracker.getState().rrClean).toHaveLength(71);
});
