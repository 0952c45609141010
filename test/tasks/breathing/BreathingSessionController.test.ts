import {createRandom} from '../../../dev/createRandom';
import {createProtocolPlan} from '../../../src/domain/breathing/SessionPlan';
import {BreathingSessionController} from '../../../src/tasks/breathing/BreathingSessionController';

/** Advances to the first inhale. Each cue's `timeMs` counts from that moment. */
function startSession(protocolId, durationMin) {
  const controller = new BreathingSessionController(
    createProtocolPlan(protocolId, durationMin),
  );
  const originMs = performance.now() + 3000;
  const cues = [];
  controller.subscribeToCues(cue =>
    cues.push({cue, timeMs: performance.now() - originMs}),
  );
  controller.startSession();
  jest.advanceTimersByTime(3000);
  return {controller, cues};
}

/** Adds `getLatencyMs`(`dueAtMs`) to the delay of every timer. */
function delayTimers(getLatencyMs) {
  const setFakeTimeout = global.setTimeout;
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((callback, delayMs) =>
      setFakeTimeout(
        callback,
        delayMs + getLatencyMs(performance.now() + delayMs),
      ),
    );
}

afterEach(() => {
  global.setTimeout.mockRestore?.();
});

describe.each([
  {protocolId: 'coherence', cycleSec: 10, cueOffsetsSec: [0, 5], cueCount: 361},
  {
    protocolId: 'box',
    cycleSec: 16,
    cueOffsetsSec: [0, 4, 8, 12],
    cueCount: 452,
  },
  {protocolId: 'relax', cycleSec: 19, cueOffsetsSec: [0, 4, 11], cueCount: 286},
  {
    protocolId: 'extendedExhale',
    cycleSec: 10,
    cueOffsetsSec: [0, 4],
    cueCount: 361,
  },
])(
  '30 minutes of $protocolId with timers up to 50 ms late',
  ({protocolId, cycleSec, cueOffsetsSec, cueCount}) => {
    let cues;
    beforeEach(() => {
      const getRandom = createRandom(3);
      delayTimers(() => Math.round(50 * getRandom()));
      ({cues} = startSession(protocolId, 30));
      jest.advanceTimersByTime(31 * 60_000);
    });

    it('emits each cue once', () => {
      expect(cues).toHaveLength(cueCount);
    });

    it('emits each cue between 0 and 50 ms late', () => {
      const latenciesMs = cues.map(({timeMs}, index) => {
        const cycleIndex = Math.floor(index / cueOffsetsSec.length);
        return (
          timeMs -
          1000 *
            (cycleIndex * cycleSec +
              cueOffsetsSec[index % cueOffsetsSec.length])
        );
      });

      expect(
        latenciesMs.filter(latencyMs => latencyMs < 0 || latencyMs > 50),
      ).toEqual([]);
    });
  },
);

describe('an 8 s stall from second 1 of Box', () => {
  let session;
  beforeEach(() => {
    const stallStartMs = performance.now() + 4000;
    delayTimers(dueAtMs => (dueAtMs === stallStartMs ? 8000 : 0));
    session = startSession('box', 1);
    jest.advanceTimersByTime(9000);
  });

  it('continues in the phase of second 9', () => {
    expect(session.controller.getState().pacerPosition).toMatchObject({
      phase: 'exhale',
      phaseElapsedMs: 1000,
    });
  });

  it('drops the missed cues', () => {
    jest.advanceTimersByTime(3000);

    expect(session.cues).toEqual([
      {cue: 'inhale', timeMs: 0},
      {cue: 'hold', timeMs: 12_000},
    ]);
  });
});

it('ends Relax for 1 minute after the fourth exhale, at 76 s', () => {
  const {cues} = startSession('relax', 1);
  jest.runAllTimers();

  expect(cues.slice(-2)).toEqual([
    {cue: 'exhale', timeMs: 68_000},
    {cue: 'completion', timeMs: 76_000},
  ]);
});

describe('pause', () => {
  it('excludes paused time and continues the phase', () => {
    const {controller} = startSession('box', 1);
    jest.advanceTimersByTime(5500);
    controller.pauseSession();
    jest.advanceTimersByTime(90_000);
    controller.resumeSession();

    expect(controller.getState()).toMatchObject({
      elapsedMs: 5500,
      pacerPosition: {phase: 'hold1', phaseElapsedMs: 1500},
    });
  });

  it('does not repeat the cue of a phase that has just begun', () => {
    const {controller, cues} = startSession('box', 1);
    controller.pauseSession();
    controller.resumeSession();

    expect(cues).toHaveLength(1);
  });

  it('survives a return from the background', () => {
    const {controller} = startSession('box', 1);
    controller.pauseSession();
    controller.handleBackground();
    jest.advanceTimersByTime(5000);
    controller.handleForeground();

    expect(controller.getState()).toMatchObject({
      status: 'paused',
      elapsedMs: 0,
    });
  });
});

describe.each([
  ['every clock advances', durationMs => jest.advanceTimersByTime(durationMs)],
  [
    'only Date.now() advances',
    durationMs => jest.setSystemTime(Date.now() + durationMs),
  ],
])('the background from second 10, when %s', (_, advanceClock) => {
  function getStateAfterBackground(backgroundMs, durationMin) {
    const {controller} = startSession('box', durationMin);
    jest.advanceTimersByTime(10_000);
    controller.handleBackground();
    advanceClock(backgroundMs);
    controller.handleForeground();
    return controller.getState();
  }

  it('continues after 59 s', () => {
    expect(getStateAfterBackground(59_000, 5)).toMatchObject({
      status: 'running',
      elapsedMs: 69_000,
    });
  });

  it('pauses at the 60 s mark after 61 s', () => {
    expect(getStateAfterBackground(61_000, 5)).toMatchObject({
      status: 'paused',
      elapsedMs: 70_000,
    });
  });

  it('completes a session that ends within the 60 s', () => {
    expect(getStateAfterBackground(600_000, 1)).toMatchObject({
      status: 'completed',
      elapsedMs: 60_000,
    });
  });
});

it('counts a negative background duration as 0', () => {
  const {controller} = startSession('box', 1);
  controller.handleBackground();
  jest.setSystemTime(Date.now() - 3_600_000);
  controller.handleForeground();

  expect(controller.getState()).toMatchObject({
    status: 'running',
    elapsedMs: 0,
  });
});
