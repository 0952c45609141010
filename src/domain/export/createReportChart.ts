import {isReliableReading} from '../records/Reading';
import type {Session} from '../records/Session';
import type {LocalDate} from '../time/localDate';
import {
  createDateSeries,
  type DatedValue,
  type DateSeries,
} from '../trends/createDateSeries';
import type {ExportData} from './ExportData';

type ReportChart = {metric: 'rmssd' | 'dailyMinutes'; series: DateSeries};

function sumDailyMinutes(sessions: readonly Session[]): DatedValue[] {
  const minutesByDate = new Map<LocalDate, number>();
  for (const {localDate, durationSec} of sessions) {
    minutesByDate.set(
      localDate,
      (minutesByDate.get(localDate) ?? 0) + durationSec / 60,
    );
  }
  return Array.from(minutesByDate, ([localDate, value]) => ({
    localDate,
    value,
  }));
}

/** Charts RMSSD, else daily minutes. Returns null when there are only poor readings. */
export function createReportChart({
  readings,
  sessions,
}: ExportData): ReportChart | null {
  const rmssdSamples = readings
    .filter(isReliableReading)
    .map(({localDate, rmssdMs}) => ({localDate, value: rmssdMs}));
  const metric = rmssdSamples.length > 0 ? 'rmssd' : 'dailyMinutes';
  const samples = metric === 'rmssd' ? rmssdSamples : sumDailyMinutes(sessions);
  if (samples.length === 0) {
    return null;
  }
  const dates = samples.map(({localDate}) => localDate).sort();
  return {
    metric,
    series: createDateSeries(samples, {
      startDate: dates[0],
      endDate: dates[dates.length - 1],
    }),
  };
}
