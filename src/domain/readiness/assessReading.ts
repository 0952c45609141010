import {
  isReliableReading,
  type Position,
  type ReadingSummary,
} from '../records/Reading';
import {
  calculateReadiness,
  calculateReadinessThresholds,
  type Readiness,
} from './calculateReadiness';

export const BASELINE_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

type AssessedFields = Pick<
  ReadingSummary,
  'startedAtEpochMs' | 'lnRmssd' | 'qualityGrade' | 'position'
>;

/** The comparison of one reading with its baseline. */
export type ReadingAssessment = {
  readiness: Readiness;
  baselineReadingCount: number;
  /** Mean ± 0.5 SD as RMSSD; null while `readiness` is 'none'. */
  band: {lowMs: number; highMs: number} | null;
  /** The mode of `position` in the baseline; `reading.position` on a tie. */
  mostFrequentPosition: Position;
};

function findMostFrequentPosition(
  baseline: readonly AssessedFields[],
  readingPosition: Position,
): Position {
  const counts: Record<Position, number> = {lying: 0, sitting: 0, standing: 0};
  baseline.forEach(({position}) => counts[position]++);
  return baseline.reduce(
    (mostFrequentPosition, {position}) =>
      counts[position] > counts[mostFrequentPosition]
        ? position
        : mostFrequentPosition,
    readingPosition,
  );
}

/** The baseline is the good and fair `candidates` of the 30 × 24 h before `reading`. */
export function assessReading(
  reading: AssessedFields,
  candidates: readonly AssessedFields[],
): ReadingAssessment {
  const baseline = candidates.filter(candidate => {
    const ageMs = reading.startedAtEpochMs - candidate.startedAtEpochMs;
    return (
      isReliableReading(candidate) && ageMs > 0 && ageMs <= BASELINE_WINDOW_MS
    );
  });
  const lnRmssdValues = baseline.map(({lnRmssd}) => lnRmssd);
  const thresholds = calculateReadinessThresholds(lnRmssdValues);
  return {
    readiness: calculateReadiness(reading.lnRmssd, lnRmssdValues),
    baselineReadingCount: baseline.length,
    band: thresholds && {
      lowMs: Math.exp(thresholds.minGreenLnRmssd),
      highMs: Math.exp(thresholds.maxBandLnRmssd),
    },
    mostFrequentPosition: findMostFrequentPosition(baseline, reading.position),
  };
}
