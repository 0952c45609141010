import fc from 'fast-check';
import {ReadingRecorder} from '../../../src/tasks/reading/ReadingRecorder';

let recorder;

function startRecorder(lengthSec = 120) {
  recorder = new ReadingRecorder({
    lengthSec,
    position: 'sitting',
    sensorId: 'strap',
  });
  recorder.startReading();
}

/** Sends one packet at the end of each second. */
function sendBeats(durationSec, rrIntervalsMs = [1000]) {
  for (let second = 0; second < durationSec; second++) {
    jest.advanceTimersByTime(1000);
    recorder.handleRrIntervals(rrIntervalsMs);
  }
}

/** Sends settling beats of 900 ms and ends at second 0 of the recording. */
function finishSettling() {
  sendBeats(10, [900]);
  jest.advanceTimersByTime(1000);
}

function recordSeconds(durationSec) {
  startRecorder();
  finishSettling();
  sendBeats(durationSec);
}

function simulateGap(gapSec) {
  recorder.handleSignalLoss();
  jest.advanceTimersByTime(gapSec * 1000);
  recorder.handleRrIntervals([1000]);
}

describe('settling', () => {
  it('starts at the first RR interval', () => {
    startRecorder();
    jest.advanceTimersByTime(7000);
    sendBeats(1);

    expect(recorder.getState()).toMatchObject({
      stage: 'settling',
      stageRemainingSec: 10,
    });
  });

  it('stores none of its beats', () => {
    recordSeconds(2);

    expect(recorder.getState().rrRaw).toEqual([1000, 1000]);
  });

  it('restarts after signal loss', () => {
    startRecorder();
    sendBeats(8);
    simulateGap(1);

    expect(recorder.getState()).toMatchObject({
      stage: 'settling',
      stageRemainingSec: 10,
    });
  });

  it('restarts when its loss is detected after its end', () => {
    startRecorder();
    sendBeats(8);
    jest.advanceTimersByTime(5000);
    simulateGap(1);

    expect(recorder.getState()).toMatchObject({
      stage: 'settling',
      stageRemainingSec: 10,
    });
  });

  it('continues past the start deadline', () => {
    startRecorder();
    jest.advanceTimersByTime(118_000);
    sendBeats(11);

    expect(recorder.getState().stage).toBe('recording');
  });

  it('fails when it has not started after 2 minutes', () => {
    startRecorder();

    jest.advanceTimersByTime(119_999);
    expect(recorder.getState().status).toBe('active');
    jest.advanceTimersByTime(1);
    expect(recorder.getState()).toEqual({
      status: 'failed',
      reason: 'startTimeout',
    });
  });
});

describe('signal loss', () => {
  it('pauses the countdown at the last RR interval', () => {
    recordSeconds(20);
    jest.advanceTimersByTime(5000);
    recorder.handleSignalLoss();
    jest.advanceTimersByTime(4000);

    expect(recorder.getState()).toMatchObject({
      stage: 'reconnecting',
      recordingRemainingSec: 100,
    });
  });

  it('records the index of the first beat after a gap', () => {
    recordSeconds(20);
    simulateGap(8);

    expect(recorder.getState().gapIndexes).toEqual([20]);
  });

  it('continues to the full length after a gap', () => {
    recordSeconds(20);
    simulateGap(8);

    sendBeats(99);
    expect(recorder.getState().status).toBe('active');
    sendBeats(1);
    expect(recorder.getState()).toMatchObject({
      status: 'completed',
      reading: {durationSec: 120, shortened: false},
    });
  });

  it.each([
    [59, {status: 'failed', reason: 'signalLost'}],
    [60, {status: 'interrupted', reading: {shortened: true, durationSec: 60}}],
  ])('ends after a failed retry at %i s', (recordedSec, expectedState) => {
    recordSeconds(recordedSec);
    simulateGap(10);

    expect(recorder.getState()).toMatchObject(expectedState);
  });

  it('keeps its 10 s deadline when the strap connects and drops without data', () => {
    recordSeconds(70);
    for (let attempt = 0; attempt < 5; attempt++) {
      recorder.handleSignalLoss();
      jest.advanceTimersByTime(2000);
    }

    expect(recorder.getState().status).toBe('interrupted');
  });

  it.each([
    [[9, 9, 9, 3], 'active'],
    [[9, 9, 9, 4], 'interrupted'],
  ])('limits gaps of %j s to 30 s in total', (gapsSec, expectedStatus) => {
    recordSeconds(70);
    gapsSec.forEach(gapSec => simulateGap(gapSec));

    expect(recorder.getState().status).toBe(expectedStatus);
  });
});

it.each([
  [813, {status: 'failed', reason: 'unusableSignal'}],
  [814, {status: 'completed'}],
])(
  'requires 59 intervals of %i ms to cover 80%% of a minute',
  (rrMs, expectedState) => {
    startRecorder(60);
    finishSettling();
    sendBeats(60, [rrMs]);

    expect(recorder.getState()).toMatchObject(expectedState);
  },
);

it('fails when no interval is valid', () => {
  startRecorder(60);
  finishSettling();
  sendBeats(60, [2500]);

  expect(recorder.getState()).toEqual({
    status: 'failed',
    reason: 'unusableSignal',
  });
});

describe('under any order of packets and losses', () => {
  const eventHandlers = {
    sendBeats,
    advanceTime: durationMs => jest.advanceTimersByTime(durationMs),
    emitSignalLoss: () => recorder.handleSignalLoss(),
  };
  const events = fc.array(
    fc.oneof(
      fc.tuple(
        fc.constant('sendBeats'),
        fc.nat(40),
        fc.array(fc.nat(3000), {minLength: 1, maxLength: 4}),
      ),
      fc.tuple(fc.constant('advanceTime'), fc.nat(12_000)),
      fc.constant(['emitSignalLoss']),
    ),
    {maxLength: 40, size: 'max'},
  );

  function runEvents(eventList) {
    startRecorder();
    eventList.forEach(([name, ...args]) => eventHandlers[name](...args));
    // Settling plus the full length is the longest time without an event.
    jest.advanceTimersByTime(130_000);
  }

  it('reaches a terminal state', () => {
    fc.assert(
      fc.property(events, eventList => {
        runEvents(eventList);
        expect(recorder.getState().status).not.toBe('active');
      }),
    );
  });

  it('leaves no timer', () => {
    fc.assert(
      fc.property(events, eventList => {
        runEvents(eventList);
        expect(jest.getTimerCount()).toBe(0);
      }),
    );
  });
});
