import {evaluateSweep} from '../../../src/domain/training/resonance';

function createAnalysis({swingBpm, artefactCount = 0, cycleCount = 8}) {
  const cycleSwingsBpm = new Map(
    Array.from({length: cycleCount}, (_, index) => [index + 1, swingBpm]),
  );
  return {beatCount: 140, artefactCount, cycleSwingsBpm};
}

/** `middleBlock` overrides the block at 5.5 breaths per minute. */
function getBestPace(swingsBpm, middleBlock) {
  return evaluateSweep(
    swingsBpm.map((swingBpm, index) =>
      createAnalysis({swingBpm, ...(index === 2 && middleBlock)}),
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
  const analyses = SWINGS_BPM.map(swingBpm =>
    createAnalysis({swingBpm, artefactCount: 20}),
  );

  expect(evaluateSweep(analyses).bestPaceBpm).toBeNull();
});
