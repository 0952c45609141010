import {sum} from 'simple-statistics';
import {analyzeRrIntervals} from '../hrv/analyzeRrIntervals';
import {createRecordTime} from '../time/recordTime';
import type {Reading} from './Reading';

// Missing beats inflate RMSSD without counting as artefacts.
const MIN_COVERAGE_PERCENT = 80;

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
};

/**
 * Returns null when `rrRaw` covers too little of `recordedMs` or cannot be
 * analyzed. `readiness` is 'none' until the reading is saved.
 */
export function createReading({
  recordedMs,
  ...recording
}: Recording): Reading | null {
  const analysis = analyzeRrIntervals(recording.rrRaw, recording.gapIndexes);
  if (
    !analysis ||
    sum(recording.rrRaw) * 100 < MIN_COVERAGE_PERCENT * recordedMs
  ) {
    return null;
  }
  return {
    ...recording,
    ...createRecordTime(recording.startedAtEpochMs),
    ...analysis,
    durationSec: Math.round(recordedMs / 1000),
    readiness: 'none',
    note: '',
  };
}
