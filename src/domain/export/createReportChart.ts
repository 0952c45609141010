import {
  createDateSeries,
  type DatedValue,
  type DateSeries,
} from '../trends/createDateSeries';

export type ReportChart = {
  metric: 'rmssd' | 'dailyMinutes';
  series: DateSeries;
};

/** `samples` must be in date order. Returns null when it is empty. */
export function createReportChart(
  metric: ReportChart['metric'],
  samples: readonly DatedValue[],
): ReportChart | null {
  if (samples.length === 0) {
    return null;
  }
  const range = {
    startDate: samples[0].localDate,
    endDate: samples[samples.length - 1].localDate,
  };
  return {metric, series: createDateSeries(samples, range)};
}
