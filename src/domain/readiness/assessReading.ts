import type {Position, ReadingSummary} from '../records/Reading';
import {calculateRmssdBand, type RmssdBand, selectBaseline} from './baseline';
import {calculateReadiness, type Readiness} from './calculateReadiness';
import {findDeviations, type ReadingDeviations} from './findDeviations';

/** The comparison of one reading with its baseline. */
export type ReadingAssessment = {
  readiness: Readiness;
  baselineReadingCount: number;
  /** null while `readiness` is 'none'. */
  band: RmssdBand | null;
  deviations: ReadingDeviations | null;
  /** The mode of `position` in the baseline; `reading.position` on a tie. */
  mostFrequentPosition: Position;
};

function findMostFrequentPosition(
  baseline: readonly ReadingSummary[],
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

/** Compares `reading` with its baseline, which `selectBaseline` takes from `candidates`. */
export function assessReading(
  reading: ReadingSummary,
  candidates: readonly ReadingSummary[],
): ReadingAssessment {
  const baseline = selectBaseline(candidates, reading.startedAtEpochMs);
  return {
    readiness: calculateReadiness(
      reading.lnRmssd,
      baseline.map(({lnRmssd}) => lnRmssd),
    ),
    baselineReadingCount: baseline.length,
    band: calculateRmssdBand(baseline),
    deviations: findDeviations(reading, baseline),
    mostFrequentPosition: findMostFrequentPosition(baseline, reading.position),
  };
}
