import {extent} from 'simple-statistics';
import {
  BASELINE_WINDOW_MS,
  selectBaseline,
} from '../../domain/readiness/baseline';
import {calculateReadiness} from '../../domain/readiness/calculateReadiness';
import type {ReadingSummary} from '../../domain/records/Reading';
import {
  createSetReadinessCommand,
  listReadingsByTime,
} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import type {SqlCommand} from '../../storage/SqlDatabase';

type ReadingChanges = {
  savedReadings?: readonly ReadingSummary[];
  deletedReadings?: readonly ReadingSummary[];
};

/**
 * Returns the readiness updates that the changes require. Every write that
 * affects a baseline appends them to its batch, after its own commands.
 */
export async function createReassessmentCommands(
  store: RecordStore,
  {savedReadings = [], deletedReadings = []}: ReadingChanges,
): Promise<SqlCommand[]> {
  const changedReadings = [...savedReadings, ...deletedReadings];
  if (changedReadings.length === 0) {
    return [];
  }
  const changedIds = new Set(changedReadings.map(({id}) => id));
  const [firstEpochMs, lastEpochMs] = extent(
    changedReadings.map(({startedAtEpochMs}) => startedAtEpochMs),
  );
  const storedReadings = await listReadingsByTime(
    store,
    firstEpochMs - BASELINE_WINDOW_MS,
    lastEpochMs + BASELINE_WINDOW_MS,
  );
  const readings = [
    ...storedReadings.filter(({id}) => !changedIds.has(id)),
    ...savedReadings,
  ].sort((left, right) => left.startedAtEpochMs - right.startedAtEpochMs);

  // A sliding window keeps the cost linear in the number of readings.
  let windowStartIndex = 0;
  return readings.flatMap((reading, index) => {
    if (reading.startedAtEpochMs < firstEpochMs) {
      return [];
    }
    const windowStartMs = reading.startedAtEpochMs - BASELINE_WINDOW_MS;
    while (readings[windowStartIndex].startedAtEpochMs < windowStartMs) {
      windowStartIndex++;
    }
    const baseline = selectBaseline(
      readings.slice(windowStartIndex, index),
      reading.startedAtEpochMs,
    );
    const readiness = calculateReadiness(
      reading.lnRmssd,
      baseline.map(({lnRmssd}) => lnRmssd),
    );
    return readiness === reading.readiness
      ? []
      : [createSetReadinessCommand(reading.id, readiness)];
  });
}
