import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatCount } from './text';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** "4 min ago", "3 hours ago", "2 days ago", and the date after a week. */
export function formatTimeAgo(isoTime: string, now: Date = new Date()): string {
  const minuteCount = differenceInMinutes(now, isoTime);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return `${minuteCount} min ago`;
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return `${formatCount(Math.floor(minuteCount / MINUTES_PER_HOUR), 'hour')} ago`;
  }
  if (minuteCount < MINUTES_PER_WEEK) {
    return `${formatCount(Math.floor(minuteCount / MINUTES_PER_DAY), 'day')} ago`;
  }
  return format(isoTime, 'd MMM yyyy');
}
