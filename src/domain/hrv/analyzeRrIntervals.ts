import {
  max,
  mean,
  min,
  rootMeanSquare,
  sampleStandardDeviation,
} from 'simple-statistics';
import {type ArtefactCorrection, correctArtefacts} from './correctArtefacts';
import {
  calculateQualityScore,
  getQualityGrade,
  type QualityGrade,
} from './quality';
import {toHeartRateBpm} from './toHeartRateBpm';

export type RrAnalysis = ArtefactCorrection & {
  artefactCount: number;
  qualityScore: number;
  qualityGrade: QualityGrade;
  rmssdMs: number;
  lnRmssd: number;
  sdnnMs: number;
  hrMax: number;
  hrMean: number;
  hrMin: number;
};

function getSuccessiveDifferences(
  rrClean: readonly number[],
  gapIndexes: readonly number[],
): number[] {
  const gapIndexSet = new Set(gapIndexes);
  const differencesMs: number[] = [];
  for (let index = 1; index < rrClean.length; index++) {
    if (!gapIndexSet.has(index)) {
      differencesMs.push(rrClean[index] - rrClean[index - 1]);
    }
  }
  return differencesMs;
}

/**
 * `gapIndexes` holds the index of the first beat after each signal gap; RMSSD
 * skips the pair that spans a gap. Returns null when `rrRaw` has fewer than 2
 * valid intervals or no pair remains.
 */
export function analyzeRrIntervals(
  rrRaw: readonly number[],
  gapIndexes: readonly number[] = [],
): RrAnalysis | null {
  const correction = correctArtefacts(rrRaw);
  if (!correction) {
    return null;
  }
  const {rrClean, artefactIndexes} = correction;
  const differencesMs = getSuccessiveDifferences(rrClean, gapIndexes);
  if (differencesMs.length === 0) {
    return null;
  }

  const qualityScore = calculateQualityScore(
    artefactIndexes.length,
    rrRaw.length,
  );
  const rmssdMs = rootMeanSquare(differencesMs);
  const heartRatesBpm = rrClean.map(toHeartRateBpm);
  return {
    rrClean,
    artefactIndexes,
    artefactCount: artefactIndexes.length,
    qualityScore,
    qualityGrade: getQualityGrade(qualityScore),
    rmssdMs,
    // A constant series has an RMSSD of 0, whose logarithm is -Infinity.
    lnRmssd: Math.log(Math.max(rmssdMs, 1)),
    sdnnMs: sampleStandardDeviation(rrClean),
    hrMax: Math.round(max(heartRatesBpm)),
    hrMean: mean(heartRatesBpm),
    hrMin: Math.round(min(heartRatesBpm)),
  };
}
