import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {type LocalDate, toLocalDate} from './localDate';

/** The start of a record. Its local fields do not follow later time zone changes. */
export type RecordTime = {
  /** ISO 8601 with the UTC offset. */
  startedAt: string;
  /** The sort key: ISO strings with different offsets do not sort. */
  startedAtEpochMs: number;
  localDate: LocalDate;
  localHour: number;
};

export function createRecordTime(epochMs: number): RecordTime {
  return {
    startedAt: formatISO(epochMs),
    startedAtEpochMs: epochMs,
    localDate: toLocalDate(epochMs),
    localHour: new Date(epochMs).getHours(),
  };
}

/** Returns a Date for display whose local fields equal those of `startedAt`. */
export function parseWallClockTime(startedAt: string): Date {
  return parseISO(startedAt.slice(0, 'yyyy-MM-ddTHH:mm:ss'.length));
}
