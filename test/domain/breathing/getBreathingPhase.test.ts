import {
  extendToExhaleEnd,
  getBreathingPhase,
} from '../../../src/domain/breathing/getBreathingPhase';
import {
  BUILT_IN_PROTOCOLS,
  createPacedProtocol,
} from '../../../src/domain/breathing/protocols';

it.each([
  ['box', 0, 'inhale', 0, 0, 4000],
  ['box', 3999, 'inhale', 0, 3999, 4000],
  ['box', 4000, 'hold1', 0, 0, 4000],
  ['box', 12_500, 'hold2', 0, 500, 4000],
  ['box', 16_000, 'inhale', 1, 0, 4000],
  ['relax', 4000, 'hold1', 0, 0, 7000],
  ['relax', 11_000, 'exhale', 0, 0, 8000],
  ['extendedExhale', 4000, 'exhale', 0, 0, 6000],
])(
  'locates %s at %i ms in %s',
  (
    protocolId,
    elapsedMs,
    phase,
    cycleIndex,
    phaseElapsedMs,
    phaseDurationMs,
  ) => {
    expect(
      getBreathingPhase(BUILT_IN_PROTOCOLS[protocolId], elapsedMs),
    ).toEqual({phase, cycleIndex, phaseElapsedMs, phaseDurationMs});
  },
);

it('skips a phase of 0 s', () => {
  expect(getBreathingPhase(BUILT_IN_PROTOCOLS.coherence, 5000).phase).toBe(
    'exhale',
  );
});

it('completes exactly 11 cycles in 120 s at 5.5 breaths per minute', () => {
  expect(getBreathingPhase(createPacedProtocol(5.5), 120_000)).toMatchObject({
    phase: 'inhale',
    cycleIndex: 11,
    phaseElapsedMs: 0,
  });
});

it.each([-1, NaN, Infinity])('rejects an elapsedMs of %f', elapsedMs => {
  expect(() => getBreathingPhase(BUILT_IN_PROTOCOLS.box, elapsedMs)).toThrow(
    RangeError,
  );
});

it.each([
  ['at the end of an exhale', 'box', 60_000, 60_000],
  ['during an inhale', 'relax', 60_000, 76_000],
  ['at the start of a breath', 'coherence', 60_000, 60_000],
  ['at the end of a final hold', 'box', 240_000, 240_000],
])(
  'extends a session whose chosen time falls %s',
  (_, protocolId, requestedDurationMs, expectedMs) => {
    expect(
      extendToExhaleEnd(BUILT_IN_PROTOCOLS[protocolId], requestedDurationMs),
    ).toBe(expectedMs);
  },
);
