import {getCycleSec, type Protocol} from './protocols';

export const PHASES = ['inhale', 'hold1', 'exhale', 'hold2'] as const;
export type Phase = (typeof PHASES)[number];

export type BreathingPhase = {
  phase: Phase;
  /** 0 in the first breath. */
  cycleIndex: number;
  phaseElapsedMs: number;
  phaseDurationMs: number;
};

/**
 * Returns the start of phase number `boundaryIndex`, counted across cycles.
 * Rounding to whole ms makes 11 cycles at 5.5 per minute exactly 120 s.
 */
function getPhaseBoundaryMs(protocol: Protocol, boundaryIndex: number): number {
  let boundarySec =
    Math.floor(boundaryIndex / PHASES.length) * getCycleSec(protocol);
  for (const phase of PHASES.slice(0, boundaryIndex % PHASES.length)) {
    boundarySec += protocol[`${phase}Sec`];
  }
  return Math.round(boundarySec * 1000);
}

/** Never returns a phase whose duration is 0. */
export function getBreathingPhase(
  protocol: Protocol,
  elapsedMs: number,
): BreathingPhase {
  const cycleSec = getCycleSec(protocol);
  const estimatedCycleIndex = Math.floor(elapsedMs / 1000 / cycleSec);
  if (
    !Number.isSafeInteger(estimatedCycleIndex) ||
    elapsedMs < 0 ||
    cycleSec <= 0
  ) {
    throw new RangeError(
      `elapsedMs must be non-negative and cycleSec positive, got ${elapsedMs} and ${cycleSec}`,
    );
  }

  // Floating-point error can make the estimate one cycle too high.
  let boundaryIndex = Math.max(estimatedCycleIndex - 1, 0) * PHASES.length;
  while (getPhaseBoundaryMs(protocol, boundaryIndex + 1) <= elapsedMs) {
    boundaryIndex++;
  }
  const startMs = getPhaseBoundaryMs(protocol, boundaryIndex);
  return {
    phase: PHASES[boundaryIndex % PHASES.length],
    cycleIndex: Math.floor(boundaryIndex / PHASES.length),
    phaseElapsedMs: elapsedMs - startMs,
    phaseDurationMs: getPhaseBoundaryMs(protocol, boundaryIndex + 1) - startMs,
  };
}

/** Extends `requestedDurationMs` to the end of the exhale of the last breath that it begins. */
export function extendToExhaleEnd(
  protocol: Protocol,
  requestedDurationMs: number,
): number {
  const {cycleIndex} = getBreathingPhase(protocol, requestedDurationMs - 1);
  const boundaryIndex = cycleIndex * PHASES.length + PHASES.indexOf('hold2');
  return Math.max(
    requestedDurationMs,
    getPhaseBoundaryMs(protocol, boundaryIndex),
  );
}
