const DAY_MS = 24 * 60 * 60 * 1000;

/** Today's date as YYYY-MM-DD. `timeZone` defaults to the machine's. */
export function getToday(timeZone?: string): string {
  return new Date().toLocaleDateString('sv-SE', { timeZone });
}

export function subtractDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) - dayCount * DAY_MS).toISOString().slice(0, 10);
}
