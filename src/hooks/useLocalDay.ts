import { focusManager } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useSyncExternalStore } from 'react';

export interface LocalDay {
  /** `yyyy-MM-dd` */
  date: string;
  /** An IANA name. */
  timeZone: string;
}

/** The device's date and time zone, read again whenever the app returns to the foreground. */
export function useLocalDay(): LocalDay {
  const date = useSyncExternalStore(focusManager.subscribe, () => format(new Date(), 'yyyy-MM-dd'));
  const timeZone = useSyncExternalStore(
    focusManager.subscribe,
    () => Intl.DateTimeFormat().resolvedOptions().timeZone
  );
  return { date, timeZone };
}
