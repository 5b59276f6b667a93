import { FakeKeyValueStorage } from 'dev/testing/services/storage';
import { writeEntry } from '@/services/storage/entries';
import { loadSettingsStore } from '../settingsStore';

describe('settings store', () => {
  it('sets the daily reminder to 08:00 by default', async () => {
    const store = await loadSettingsStore(new FakeKeyValueStorage());

    expect(store.getState().settings.dailyReminderTime).toEqual({ hour: 8, minute: 0 });
  });

  it('restores a changed setting after a relaunch', async () => {
    const storage = new FakeKeyValueStorage();
    await (await loadSettingsStore(storage)).getState().updateSettings({ appearance: 'dark' });

    const store = await loadSettingsStore(storage);

    expect(store.getState().settings.appearance).toBe('dark');
  });

  it('uses the default of a setting that the stored entry lacks', async () => {
    const storage = new FakeKeyValueStorage();
    await writeEntry(storage, 'settings', { appearance: 'dark' });

    const store = await loadSettingsStore(storage);

    expect(store.getState().settings.isOutcomeNotificationEnabled).toBe(true);
  });
});
