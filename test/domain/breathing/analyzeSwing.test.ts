import {
  analyzeSwing,
  calculateMeanSwing,
} from '../../../src/domain/breathing/analyzeSwing';

function getMeanSwing(rrByCycle, lastCycleFields) {
  const cycles = rrByCycle.map((rrRaw, cycleIndex) => ({
    cycleIndex,
    rrRaw,
    durationMs: 2000,
    interruption: null,
  }));
  Object.assign(cycles.at(-1), lastCycleFields);
  return calculateMeanSwing(analyzeSwing(cycles));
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
    getMeanSwing([CONSTANT_CYCLE, FIVE_BPM_CYCLE, CONSTANT_CYCLE], {
      interruption: 'clock',
    }),
  ).toBe(5);
});

it('uses corrected intervals', () => {
  expect(getMeanSwing([CONSTANT_CYCLE, [800, 400, 800]])).toBe(0);
});

it.each([
  [2000, 0],
  [2001, null],
])(
  'with 1400 ms of accepted intervals in %i ms has the swing %s',
  (durationMs, expectedBpm) => {
    expect(
      getMeanSwing(
        [
          [700, 700, 700],
          [700, 400, 700],
        ],
        {durationMs},
      ),
    ).toBe(expectedBpm);
  },
);

it('returns null without a usable cycle', () => {
  expect(getMeanSwing([FIVE_BPM_CYCLE])).toBeNull();
});
