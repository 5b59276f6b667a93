import type { Spotting } from '@/services/api/types';
import type { LocalQueueItem } from '@/services/uploads/queueItem';
import { getMonthKey } from '@/utils/takenAt';

export type GridEntry = { key: string } & (
  | { kind: 'pending_heading' }
  | { kind: 'month_heading'; monthKey: string }
  | { kind: 'queued'; item: LocalQueueItem }
  | { kind: 'uploaded'; spotting: Spotting }
);

export function isHeading({ kind }: GridEntry): boolean {
  return kind === 'pending_heading' || kind === 'month_heading';
}

/**
 * Pending uploads, then each month. A spotting whose response was lost can be both queued and
 * listed, or listed although deleted on the device; the device's state wins.
 */
export function createGridEntries(
  queueItems: LocalQueueItem[],
  tombstoneIds: string[],
  spottings: Spotting[]
): GridEntry[] {
  const entries: GridEntry[] = queueItems.map(item => ({
    kind: 'queued',
    key: item.spottingId,
    item,
  }));
  if (entries.length > 0) {
    entries.unshift({ kind: 'pending_heading', key: 'pending' });
  }

  const hiddenIds = new Set([...queueItems.map(item => item.spottingId), ...tombstoneIds]);
  let currentMonthKey: string | undefined;
  for (const spotting of spottings.filter(({ id }) => !hiddenIds.has(id))) {
    const monthKey = getMonthKey(spotting.takenAt);
    // Local months can interleave across time zones; a month never gets a second heading.
    if (currentMonthKey === undefined || monthKey < currentMonthKey) {
      currentMonthKey = monthKey;
      entries.push({ kind: 'month_heading', key: monthKey, monthKey });
    }
    entries.push({ kind: 'uploaded', key: spotting.id, spotting });
  }
  return entries;
}
