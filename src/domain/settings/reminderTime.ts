import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {addLocalDays, type LocalDate, toLocalDate} from '../time/localDate';

const SCHEDULED_DAY_COUNT = 30;

/** Returns the local time of `date` as HH:mm. */
export function toReminderTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** A `reminderTime` that DST skips on `localDate` moves forward by the DST offset. */
export function getReminderDate(
  reminderTime: string,
  localDate: LocalDate,
): Date {
  return parseISO(`${localDate}T${reminderTime}`);
}

/** Returns the next `SCHEDULED_DAY_COUNT` occurrences of `reminderTime` after `nowMs`. */
export function listReminderTimestamps(
  reminderTime: string,
  nowMs: number,
): number[] {
  const today = toLocalDate(nowMs);
  const firstDayOffset =
    getReminderDate(reminderTime, today).getTime() > nowMs ? 0 : 1;
  return Array.from({length: SCHEDULED_DAY_COUNT}, (_, index) =>
    getReminderDate(
      reminderTime,
      addLocalDays(today, firstDayOffset + index),
    ).getTime(),
  );
}
