import {extent, mean, sum} from 'simple-statistics';
import type {TaggedReading} from '../../domain/export/ExportData';
import type {QualityGrade} from '../../domain/hrv/quality';
import type {Readiness} from '../../domain/readiness/calculateReadiness';
import {listTags} from '../../domain/records/Annotation';
import {isBaselineEligible} from '../../domain/records/Reading';
import {getSessionKind, type Session} from '../../domain/records/Session';
import {parseWallClockTime} from '../../domain/time/recordTime';
import type {Localization} from '../../i18n/createLocalization';
import {joinDetails, MISSING_VALUE} from '../../i18n/textFormat';
import {calculateMean} from '../../utils/math';
import {memoizeLabel} from './memoizeLabel';

/** Holds plain text; `buildReportHtml` escapes it. */
export type ReportTable = {
  title: string;
  footnote?: string;
  headers: string[];
  rows: string[][];
};

const METRIC_COLUMNS = [
  {key: 'rmssd', field: 'rmssdMs'},
  {key: 'sdnn', field: 'sdnnMs'},
  {key: 'hrMean', field: 'hrMean'},
] as const;

export function createSummaryTable(
  readings: readonly TaggedReading[],
  {t, formatNumber}: Localization,
): ReportTable {
  const eligibleReadings = readings.filter(isBaselineEligible);
  const rows = METRIC_COLUMNS.map(({key, field}) => {
    const values = eligibleReadings.map(reading => reading[field]);
    const cells =
      values.length > 0
        ? [mean(values), ...extent(values)].map(value => formatNumber(value, 1))
        : [MISSING_VALUE, MISSING_VALUE, MISSING_VALUE];
    return [t(`export.columns.${key}`), ...cells];
  });
  return {
    title: t('export.report.summary'),
    footnote: t('trends.poorExcluded'),
    headers: [
      '',
      t('export.report.mean'),
      t('export.report.lowest'),
      t('export.report.highest'),
    ],
    rows: readings.length > 0 ? rows : [],
  };
}

export function createSessionTable(
  sessions: readonly Session[],
  {t, formatBpm, formatMinutes, formatNumber}: Localization,
): ReportTable {
  const createRow = (
    label: string,
    group: readonly Session[],
    durationMin: number,
  ) => [
    label,
    formatNumber(group.length),
    formatMinutes(durationMin),
    formatBpm(
      calculateMean(group.flatMap(({meanSwingBpm}) => meanSwingBpm ?? [])),
      1,
    ),
  ];
  const rows: string[][] = [];
  // The sum of the rounded rows, so that the printed column adds up.
  let totalMin = 0;
  for (const kind of new Set(sessions.map(getSessionKind))) {
    const group = sessions.filter(session => getSessionKind(session) === kind);
    const durationMin = Math.round(
      sum(group.map(({durationSec}) => durationSec)) / 60,
    );
    rows.push(createRow(t(`sessionNames.${kind}`), group, durationMin));
    totalMin += durationMin;
  }
  return {
    title: t('history.types.session'),
    headers: [
      '',
      t('history.types.session'),
      t('summary.duration'),
      t('summary.meanSwing'),
    ],
    rows:
      rows.length > 1
        ? [...rows, createRow(t('export.report.total'), sessions, totalMin)]
        : rows,
  };
}

export function createReadingTable(
  readings: readonly TaggedReading[],
  {t, formatDateTime, formatNumber, formatTag}: Localization,
): ReportTable {
  const formatGrade = memoizeLabel((grade: QualityGrade) =>
    t(`qualityGrades.${grade}`),
  );
  const formatReadiness = memoizeLabel((readiness: Readiness) =>
    readiness === 'none' ? MISSING_VALUE : t(`readiness.${readiness}.word`),
  );
  const exclusionLabel = t('result.excluded');
  const formatTagLabel = memoizeLabel(
    formatTag,
    ({kind, value}) => `${kind}=${value}`,
  );
  return {
    title: t('history.types.reading'),
    headers: [
      t('export.columns.date'),
      ...METRIC_COLUMNS.map(({key}) => t(`export.columns.${key}`)),
      t('explanations.quality.title'),
      t('trends.readiness'),
      t('export.report.annotation'),
    ],
    rows: readings.map(reading => [
      formatDateTime(parseWallClockTime(reading.startedAt)),
      ...METRIC_COLUMNS.map(({field}) => formatNumber(reading[field], 1)),
      joinDetails(
        formatNumber(reading.qualityScore),
        formatGrade(reading.qualityGrade),
      ),
      formatReadiness(reading.readiness),
      joinDetails(
        reading.isExcludedFromBaseline && exclusionLabel,
        ...listTags(reading.tags).map(formatTagLabel),
        reading.note,
      ),
    ]),
  };
}
