import { createStore, type StoreApi } from 'zustand/vanilla';
import { readEntry, writeEntry } from '@/services/storage/entries';
import type { KeyValueStorage } from '@/services/types';

const STORAGE_KEY = 'settings';

export interface Settings {
  appearance: 'system' | 'light' | 'dark';
  isDailyReminderEnabled: boolean;
  dailyReminderTime: { hour: number; minute: number };
  isOutcomeNotificationEnabled: boolean;
}

export type NotificationSetting = 'isDailyReminderEnabled' | 'isOutcomeNotificationEnabled';

const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  isDailyReminderEnabled: true,
  dailyReminderTime: { hour: 8, minute: 0 },
  isOutcomeNotificationEnabled: true,
};

export interface SettingsState {
  settings: Settings;
  updateSettings(change: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const stored = await readEntry<Settings>(storage, STORAGE_KEY);
  return createStore<SettingsState>((set, get) => ({
    settings: { ...DEFAULT_SETTINGS, ...stored },
    updateSettings(change) {
      const settings = { ...get().settings, ...change };
      set({ settings });
      return writeEntry(storage, STORAGE_KEY, settings);
    },
  }));
}
