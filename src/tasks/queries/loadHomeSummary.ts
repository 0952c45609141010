import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import {
  isReliableReading,
  type ReadingSummary,
} from '../../domain/records/Reading';
import {
  getMaxPlausibleDate,
  getSingleDayRange,
  type LocalDate,
} from '../../domain/time/localDate';
import type {TrainingProgress} from '../../domain/training/trainingProgram';
import {
  findLatestReading,
  listReadingsByDate,
} from '../../storage/readingRepository';
import {findRecordDateRange} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {loadReadingAssessment} from './loadReadingAssessment';
import {loadTrainingProgress} from './loadTrainingProgress';

export type HomeSummary = {
  hasRecords: boolean;
  trainingProgress: TrainingProgress;
  latestReading: ReadingSummary | null;
  hasReadingToday: boolean;
  /** The assessment of today's latest good or fair reading. */
  todayAssessment: ReadingAssessment | null;
};

export async function loadHomeSummary(
  store: RecordStore,
  today: LocalDate,
): Promise<HomeSummary> {
  const todayReadings = await listReadingsByDate(
    store,
    getSingleDayRange(today),
  );
  const reliableReading = todayReadings.filter(isReliableReading).at(-1);
  return {
    hasRecords: (await findRecordDateRange(store)) !== null,
    trainingProgress: await loadTrainingProgress(store, today),
    latestReading: await findLatestReading(store, getMaxPlausibleDate(today)),
    hasReadingToday: todayReadings.length > 0,
    todayAssessment: reliableReading
      ? await loadReadingAssessment(store, reliableReading)
      : null,
  };
}
