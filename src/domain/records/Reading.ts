import type {RrAnalysis} from '../hrv/analyzeRrIntervals';
import type {Readiness} from '../readiness/calculateReadiness';
import type {RecordTime} from '../time/recordTime';

export const POSITIONS = ['lying', 'sitting', 'standing'] as const;
export type Position = (typeof POSITIONS)[number];

export const READING_LENGTHS_SEC = [60, 120, 300] as const;
export type ReadingLengthSec = (typeof READING_LENGTHS_SEC)[number];

/** The stored record of an HRV measurement. */
export type Reading = RecordTime &
  RrAnalysis & {
    id: string;
    /** Recording time, without settling and gaps. */
    durationSec: number;
    position: Position;
    rrRaw: number[];
    /** The index in `rrRaw` of the first beat after each signal gap. */
    gapIndexes: number[];
    readiness: Readiness;
    shortened: boolean;
    isExcludedFromBaseline: boolean;
    sensorId: string;
    note: string;
  };

export type ReadingSeries = Pick<
  Reading,
  'rrRaw' | 'rrClean' | 'gapIndexes' | 'artefactIndexes'
>;

/** A reading without its per-beat arrays, as list queries return it. */
export type ReadingSummary = Omit<Reading, keyof ReadingSeries>;

/** Whether a reading counts in baselines, means and Home's light. */
export function isBaselineEligible({
  qualityGrade,
  isExcludedFromBaseline,
}: ReadingSummary): boolean {
  return qualityGrade !== 'poor' && !isExcludedFromBaseline;
}

/** `isBaselineEligible` as an SQL condition, for aggregates over all history. */
export const BASELINE_ELIGIBLE_SQL =
  "qualityGrade != 'poor' AND NOT isExcludedFromBaseline";
