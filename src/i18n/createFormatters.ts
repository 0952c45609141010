import type {TFunction} from 'i18next';
import type {Tag} from '../domain/records/Annotation';
import type {ReadingSummary} from '../domain/records/Reading';
import {joinDetails, MISSING_VALUE} from './textFormat';

type FractionDigits = 0 | 1;

/** Replaces Intl's `hour12`, with which Hermes formats 00:30 as 24:30 in en-US. */
export type HourCycle = 'h12' | 'h23';

export type Formatters = ReturnType<typeof createFormatters>;

/** Constructs each Intl formatter once: construction is slow on Hermes. */
export function createFormatters(
  locale: string,
  t: TFunction,
  hourCycle?: HourCycle,
) {
  const numberFormats = [0, 1].map(
    digits =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

  // An `Intl.DateTimeFormat` keeps the time zone of its construction. Formatting
  // a date's local fields as UTC stays correct when the device's zone changes.
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const dateFormat = new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: 'UTC',
    });
    return (date: Date): string =>
      dateFormat.format(date.getTime() - date.getTimezoneOffset() * 60_000);
  }

  const formatDate = createDateFormatter({
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const formatTime = createDateFormatter({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle,
  });

  // Rounds first: `Intl.NumberFormat` rounds halves to even on Hermes for iOS.
  function formatNumber(value: number, digits: FractionDigits = 0): string {
    const scale = 10 ** digits;
    return numberFormats[digits].format(Math.round(value * scale) / scale);
  }

  // Intl's `signDisplay` option is unavailable on Hermes for iOS.
  function formatSignedInteger(value: number): string {
    const sign = value < 0 ? '−' : '+';
    return `${value === 0 ? '±' : sign}${formatNumber(Math.abs(value))}`;
  }

  function createUnitFormatter(
    unit: 'ms' | 'bpm' | 'seconds' | 'minutes' | 'pace' | 'percent',
    defaultDigits: FractionDigits = 0,
  ) {
    return (value: number | null, digits = defaultDigits): string =>
      value === null
        ? MISSING_VALUE
        : t(`units.${unit}`, {value: formatNumber(value, digits)});
  }

  return {
    formatNumber,
    formatSignedInteger,
    formatMs: createUnitFormatter('ms'),
    formatBpm: createUnitFormatter('bpm'),
    formatSeconds: createUnitFormatter('seconds'),
    formatMinutes: createUnitFormatter('minutes'),
    formatPercent: createUnitFormatter('percent'),
    formatPace: createUnitFormatter('pace', 1),
    formatDate,
    formatTime,
    formatDateTime: (date: Date) => `${formatDate(date)}, ${formatTime(date)}`,
    formatWeekday: createDateFormatter({weekday: 'short'}),
    formatMonthDay: createDateFormatter({month: 'short', day: 'numeric'}),
    formatMonthYear: createDateFormatter({year: 'numeric', month: 'short'}),
    /** Names why `isBaselineEligible` is false; empty when it is true. */
    formatExclusionReason: ({
      qualityGrade,
      isExcludedFromBaseline,
    }: ReadingSummary): string =>
      joinDetails(
        qualityGrade === 'poor' && t('result.poorSignalShort'),
        isExcludedFromBaseline && t('result.excluded'),
      ),
    formatTag: ({kind, value}: Tag): string =>
      t('tags.label', {
        kind: t(`tags.kinds.${kind}`),
        value: t(`tags.values.${value}`),
      }),
  };
}
