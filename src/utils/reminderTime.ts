import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { Settings } from '@/store/settingsStore';

type TimeOfDay = Settings['dailyReminderTime'];

export function getTimeOnDay({ hour, minute }: TimeOfDay, day: Date): Date {
  return set(day, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

/** The first instant after `now` at which the local clock shows `time`. */
export function getNextOccurrence(time: TimeOfDay, now: Date): Date {
  const today = getTimeOnDay(time, now);
  return today > now ? today : getTimeOnDay(time, addDays(now, 1));
}
