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
    sensorId: string;
    note: string;
  };

export type ReadingSeries = Pick<
  Reading,
  'rrRaw' | 'rrClean' | 'gapIndexes' | 'artefactIndexes'
>;

/** A reading without its per-beat arrays, as list queries return it. */
export type ReadingSummary = Omit<Reading, keyof ReadingSeries>;

/** Poor readings are stored, but excluded from baselines and averages. */
export function isReliableReading({
  qualityGrade,
}: Pick<Reading, 'qualityGrade'>): boolean {
  return qualityGrade !== 'poor';
}
