import {max, min} from 'simple-statistics';
import {calculateMean} from '../../utils/math';
import {correctArtefacts} from '../hrv/correctArtefacts';
import {toHeartRateBpm} from '../hrv/toHeartRateBpm';

/** A raw RR interval and the pacer cycle in which its packet arrived. */
export type PacedBeat = {rrMs: number; cycleIndex: number};

export type SwingAnalysis = {
  /** Empty when fewer than 2 beats are valid. */
  rrClean: number[];
  beatCount: number;
  artefactCount: number;
  /** Maximum minus minimum heart rate of each usable cycle, by `cycleIndex`. */
  cycleSwingsBpm: Map<number, number>;
};

/** Analyzes one block. Its first cycle and the interrupted ones are unusable. */
export function analyzeSwing(
  beats: readonly PacedBeat[],
  interruptedCycleIndexes: ReadonlySet<number>,
): SwingAnalysis {
  const correction = correctArtefacts(beats.map(({rrMs}) => rrMs));
  const rrClean = correction?.rrClean ?? [];

  const heartRatesByCycle = new Map<number, number[]>();
  rrClean.forEach((rrMs, index) => {
    const {cycleIndex} = beats[index];
    const heartRatesBpm = heartRatesByCycle.get(cycleIndex) ?? [];
    heartRatesBpm.push(toHeartRateBpm(rrMs));
    heartRatesByCycle.set(cycleIndex, heartRatesBpm);
  });

  const cycleSwingsBpm = new Map<number, number>();
  for (const [cycleIndex, heartRatesBpm] of heartRatesByCycle) {
    if (
      cycleIndex > 0 &&
      !interruptedCycleIndexes.has(cycleIndex) &&
      heartRatesBpm.length >= 2
    ) {
      cycleSwingsBpm.set(cycleIndex, max(heartRatesBpm) - min(heartRatesBpm));
    }
  }

  return {
    rrClean,
    beatCount: beats.length,
    artefactCount: correction?.artefactIndexes.length ?? beats.length,
    cycleSwingsBpm,
  };
}

/** Returns null when `analyses` has no usable cycle. */
export function calculateMeanSwing(
  analyses: readonly SwingAnalysis[],
): number | null {
  const swingsBpm = analyses.flatMap(({cycleSwingsBpm}) => [
    ...cycleSwingsBpm.values(),
  ]);
  return calculateMean(swingsBpm);
}
