import {daysInWeek} from 'date-fns/constants';
import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import {
  isBaselineEligible,
  type ReadingSummary,
} from '../../domain/records/Reading';
import type {Session} from '../../domain/records/Session';
import {
  type DateRange,
  getMaxPlausibleDate,
  getTrailingRange,
  listDates,
  type LocalDate,
} from '../../domain/time/localDate';
import type {TrainingProgress} from '../../domain/training/trainingProgram';
import type {DatedValue} from '../../domain/trends/createDateSeries';
import {
  type DailyReading,
  listDailyReadings,
} from '../../domain/trends/listDailyReadings';
import {
  findLatestReading,
  listReadingsByDate,
} from '../../storage/readingRepository';
import {findRecordDateRange} from '../../storage/recordRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {findLatestSession} from '../../storage/sessionRepository';
import {listDailyMinutes} from '../../storage/trendRepository';
import {loadReadingAssessment} from './loadReadingAssessment';
import {loadTrainingProgress} from './loadTrainingProgress';

type AssessedReading = {
  reading: ReadingSummary;
  assessment: ReadingAssessment;
};

export type HomeSummary = {
  hasRecords: boolean;
  trainingProgress: TrainingProgress;
  latestReading: ReadingSummary | null;
  latestSession: Session | null;
  /** The whole minutes of breathing on each of the last 7 dates; today is last. */
  dailyMinutes: DatedValue[];
  /** The last 7 dates; today is last. */
  dailyReadings: DailyReading[];
  /** Today's latest eligible reading, else today's latest. */
  todayResult: AssessedReading | null;
};

async function loadDailyMinutes(
  store: RecordStore,
  range: DateRange,
): Promise<DatedValue[]> {
  const totals = await listDailyMinutes(store, range);
  return listDates(range).map(localDate => {
    const total = totals.find(sample => sample.localDate === localDate);
    // Rounds down, as the training goal does, but never shows a session as 0.
    return {localDate, value: total ? Math.max(Math.floor(total.value), 1) : 0};
  });
}

export async function loadHomeSummary(
  store: RecordStore,
  today: LocalDate,
): Promise<HomeSummary> {
  const weekRange = getTrailingRange(today, daysInWeek);
  const weekReadings = await listReadingsByDate(store, weekRange);
  const todayReadings = weekReadings.filter(
    ({localDate}) => localDate === today,
  );
  const reading =
    todayReadings.filter(isBaselineEligible).at(-1) ?? todayReadings.at(-1);
  return {
    hasRecords: (await findRecordDateRange(store)) !== null,
    trainingProgress: await loadTrainingProgress(store, today),
    latestReading: await findLatestReading(store, getMaxPlausibleDate(today)),
    latestSession: await findLatestSession(store, getMaxPlausibleDate(today)),
    dailyMinutes: await loadDailyMinutes(store, weekRange),
    dailyReadings: listDailyReadings(weekReadings, weekRange),
    todayResult: reading
      ? {reading, assessment: await loadReadingAssessment(store, reading)}
      : null,
  };
}
