import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "Sunday 10 January". `parseISO` reads a bare date as local time; `new Date` reads it as UTC. */
export function formatFeatureDate(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM');
}
