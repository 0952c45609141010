import {
  assessReading,
  type ReadingAssessment,
} from '../../domain/readiness/assessReading';
import {BASELINE_WINDOW_MS} from '../../domain/readiness/baseline';
import type {ReadingSummary} from '../../domain/records/Reading';
import {listReadingsByTime} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';

/** Compares `reading`, saved or not, with the stored readings before it. */
export async function loadReadingAssessment(
  store: RecordStore,
  reading: ReadingSummary,
): Promise<ReadingAssessment> {
  const candidates = await listReadingsByTime(
    store,
    reading.startedAtEpochMs - BASELINE_WINDOW_MS,
    reading.startedAtEpochMs,
  );
  return assessReading(reading, candidates);
}
