import {
  analyzeSwing,
  calculateMeanSwing,
} from '../../../src/domain/breathing/analyzeSwing';

function getMeanSwing(rrByCycle, interruptedCycleIndexes = []) {
  const beats = rrByCycle.flatMap((rrIntervalsMs, cycleIndex) =>
    rrIntervalsMs.map(rrMs => ({rrMs, cycleIndex})),
  );
  return calculateMeanSwing([
    analyzeSwing(beats, new Set(interruptedCycleIndexes)),
  ]);
}

// 800 ms is 75 bpm and 750 ms is 80 bpm.
const CONSTANT_CYCLE = [800, 800, 800];
const FIVE_BPM_CYCLE = [800, 750, 800];

it('averages the heart-rate range over cycles', () => {
  expect(getMeanSwing([CONSTANT_CYCLE, FIVE_BPM_CYCLE, CONSTANT_CYCLE])).toBe(
    2.5,
  );
});

it('ignores the first cycle', () => {
  expect(getMeanSwing([FIVE_BPM_CYCLE, CONSTANT_CYCLE])).toBe(0);
});

it('ignores an interrupted cycle', () => {
  expect(
    getMeanSwing([CONSTANT_CYCLE, FIVE_BPM_CYCLE, CONSTANT_CYCLE], [2]),
  ).toBe(5);
});

it('uses corrected intervals', () => {
  expect(getMeanSwing([CONSTANT_CYCLE, [800, 400, 800], CONSTANT_CYCLE])).toBe(
    0,
  );
});

it('returns null without a usable cycle', () => {
  expect(getMeanSwing([FIVE_BPM_CYCLE])).toBeNull();
});
