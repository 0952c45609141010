import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

// UTC offsets span 26 h, so local dates differ by at most 2 days.
const MAX_FUTURE_DAY_COUNT = 2;

/** A calendar date as yyyy-MM-dd. String order equals date order. */
export type LocalDate = string;

/** Both dates are inclusive. */
export type DateRange = {startDate: LocalDate; endDate: LocalDate};

export function toLocalDate(date: Date | number): LocalDate {
  return formatISO(date, {representation: 'date'});
}

/** Returns the start of `localDate` in the current time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function addLocalDays(
  localDate: LocalDate,
  dayCount: number,
): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return differenceInCalendarDays(
    parseLocalDate(endDate),
    parseLocalDate(startDate),
  );
}

/** Returns the `dayCount` dates that end on `endDate`. */
export function getTrailingRange(
  endDate: LocalDate,
  dayCount: number,
): DateRange {
  return {startDate: addLocalDays(endDate, 1 - dayCount), endDate};
}

export function getSingleDayRange(date: LocalDate): DateRange {
  return {startDate: date, endDate: date};
}

/** Returns the latest date that travel can produce. A later one comes from a wrong device clock. */
export function getMaxPlausibleDate(today: LocalDate): LocalDate {
  return addLocalDays(today, MAX_FUTURE_DAY_COUNT);
}

/** Returns each date of the range, oldest first. */
export function listDates({startDate, endDate}: DateRange): LocalDate[] {
  return Array.from(
    {length: countDaysBetween(startDate, endDate) + 1},
    (_, dayIndex) => addLocalDays(startDate, dayIndex),
  );
}
