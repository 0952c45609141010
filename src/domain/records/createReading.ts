import {sum} from 'simple-statistics';
import {analyzeRrIntervals} from '../hrv/analyzeRrIntervals';
import {createRecordTime} from '../time/recordTime';
import type {Reading} from './Reading';

// Missing beats inflate RMSSD without counting as artefacts.
const MIN_COVERAGE_PERCENT = 80;
// Duplicated beats deflate it.
const MAX_COVERAGE_PERCENT = 120;

type Recording = Pick<
  Reading,
  | 'id'
  | 'startedAtEpochMs'
  | 'position'
  | 'sensorId'
  | 'rrRaw'
  | 'gapIndexes'
  | 'shortened'
> & {
  recordedMs: number;
  /** Beats from a gap can arrive after it, so gaps raise the upper coverage bound. */
  totalGapMs?: number;
};

/**
 * Returns null when `rrRaw` is outside the coverage bounds or cannot be
 * analyzed. `readiness` is 'none' until the reading is saved.
 */
export function createReading({
  recordedMs,
  totalGapMs = 0,
  ...recording
}: Recording): Reading | null {
  const analysis = analyzeRrIntervals(recording.rrRaw, recording.gapIndexes);
  const rrSumMs = sum(recording.rrRaw);
  if (
    !analysis ||
    rrSumMs * 100 < MIN_COVERAGE_PERCENT * recordedMs ||
    rrSumMs * 100 > MAX_COVERAGE_PERCENT * (recordedMs + totalGapMs)
  ) {
    return null;
  }
  return {
    ...recording,
    ...createRecordTime(recording.startedAtEpochMs),
    ...analysis,
    durationSec: Math.round(recordedMs / 1000),
    readiness: 'none',
    isExcludedFromBaseline: false,
    note: '',
  };
}
