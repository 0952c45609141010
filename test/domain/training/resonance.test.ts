import {
  evaluateSweep,
  isInconclusive,
} from '../../../src/domain/training/resonance';

/** Returns a first cycle that holds all 140 beats, and `cycleCount` usable ones. */
function createCycles({
  blockIndex,
  swingBpm,
  artefactCount = 0,
  cycleCount = 8,
}) {
  return Array.from({length: cycleCount + 1}, (_, cycleIndex) => ({
    blockIndex,
    cycleIndex,
    rrRaw: Array(cycleIndex === 0 ? 140 : 0),
    artefactIndexes: Array(cycleIndex === 0 ? artefactCount : 0),
    swingBpm: cycleIndex === 0 ? null : swingBpm,
  }));
}

/** `middleBlock` overrides the block at 5.5 breaths per minute. */
function getBestPace(swingsBpm, middleBlock) {
  return evaluateSweep(
    swingsBpm.flatMap((swingBpm, blockIndex) =>
      createCycles({
        blockIndex,
        swingBpm,
        ...(blockIndex === 2 && middleBlock),
      }),
    ),
  ).bestPaceBpm;
}

const SWINGS_BPM = [10, 15, 20, 14, 10];

it('skips the largest swing when over 10% of its beats are artefacts', () => {
  expect(getBestPace(SWINGS_BPM, {artefactCount: 15})).toBe(5);
});

it('accepts a block with exactly 10% artefacts', () => {
  expect(getBestPace(SWINGS_BPM, {artefactCount: 14})).toBe(5.5);
});

it('skips a block with under half of its cycles usable', () => {
  expect(getBestPace(SWINGS_BPM, {cycleCount: 5})).toBe(5);
});

it('resolves a tie to the pace nearest 6.0', () => {
  expect(getBestPace([20, 20, 10, 10, 20])).toBe(6.5);
});

it('resolves an equidistant tie to the slower pace', () => {
  expect(getBestPace([10, 10, 20, 10, 20])).toBe(5.5);
});

it('selects no pace when every block is flagged', () => {
  const analyses = SWINGS_BPM.flatMap((swingBpm, blockIndex) =>
    createCycles({blockIndex, swingBpm, artefactCount: 20}),
  );

  expect(evaluateSweep(analyses).bestPaceBpm).toBeNull();
});

it.each([
  [[7.8, 8.5, 7.9, 7.8, 8.2], [], true],
  [[7.2, 8.2, 7.1, 7, 7], [], false],
  [[10, 15, 20, 14, 10], [0, 1, 3], true],
  [[10, 15, 20, 14, 10], [0, 4], false],
  [[10, 18, 20, 14, 10], [2], true],
])(
  'treats swings of %j with the flagged blocks %j as inconclusive: %s',
  (swingsBpm, flaggedIndexes, expected) => {
    const blocks = swingsBpm.map((meanSwingBpm, index) => ({
      meanSwingBpm,
      isFlagged: flaggedIndexes.includes(index),
    }));

    expect(isInconclusive(blocks)).toBe(expected);
  },
);
