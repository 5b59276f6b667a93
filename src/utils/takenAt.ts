import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

// `takenAt` is ISO 8601 with the UTC offset of the place where the photo was taken. It is shown
// as written, so these functions read its fields and never convert it to the phone's time zone.

const UTC_OFFSET_PATTERN = /(Z|[+-]\d{2}:\d{2})$/;

export function toTakenAt(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** A date whose fields in the phone's time zone equal those written in `takenAt`. */
export function toWallClockDate(takenAt: string): Date {
  return parseISO(takenAt.slice(0, 19));
}

/** Replaces the date and time in `takenAt` and keeps its offset. */
export function replaceWallClock(takenAt: string, date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm:00") + (UTC_OFFSET_PATTERN.exec(takenAt)?.[0] ?? 'Z');
}

/** "2027-01" */
export function getMonthKey(takenAt: string): string {
  return takenAt.slice(0, 7);
}

/** "January 2027" */
export function formatMonth(monthKey: string): string {
  return format(parseISO(monthKey), 'MMMM yyyy');
}

/** "8 January 2027, 16:42" */
export function formatTakenAt(takenAt: string): string {
  return `${format(toWallClockDate(takenAt), 'd MMMM yyyy')}, ${takenAt.slice(11, 16)}`;
}

/** "Today, 14:20" or "8 Jan 2027, 16:42" */
export function formatShortTakenAt(takenAt: string): string {
  const date = toWallClockDate(takenAt);
  return `${isToday(date) ? 'Today' : format(date, 'd MMM yyyy')}, ${takenAt.slice(11, 16)}`;
}
