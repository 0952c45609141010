import {analyzeSwing} from '../../src/domain/breathing/analyzeSwing';
import {getBreathingPhase} from '../../src/domain/breathing/getBreathingPhase';
import {
  evaluateSweep,
  RESONANCE_PLAN,
} from '../../src/domain/training/resonance';
import {readRrIntervals} from './dataSet';

function assignBeatsToCycles(rrIntervalsMs, {protocol, durationMs}) {
  const beats = [];
  let elapsedMs = 0;
  for (const rrMs of rrIntervalsMs) {
    elapsedMs += rrMs;
    if (elapsedMs < durationMs) {
      beats.push({
        rrMs,
        cycleIndex: getBreathingPhase(protocol, elapsedMs).cycleIndex,
      });
    }
  }
  return beats;
}

it('does not flag 2 minutes of real deep breathing at any pace', () => {
  const rrIntervalsMs = readRrIntervals('rr/slow_vu_1.txt');
  const analyses = RESONANCE_PLAN.blocks.map(block =>
    analyzeSwing(assignBeatsToCycles(rrIntervalsMs, block), new Set()),
  );

  expect(
    evaluateSweep(analyses).blocks.filter(block => block.isFlagged),
  ).toEqual([]);
});
