import type { KeyValueStorage } from '@/services/types';

/** Raise this, and convert older values in `readEntry`, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

interface Entry<Value> {
  version: number;
  value: Value;
}

export async function readEntry<Value>(
  storage: KeyValueStorage,
  key: string
): Promise<Value | null> {
  const json = await storage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Entry<Value>).value;
}

export function writeEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  value: Value
): Promise<void> {
  const entry: Entry<Value> = { version: STORAGE_FORMAT_VERSION, value };
  return storage.setItem(key, JSON.stringify(entry));
}

/** The key of an entry that belongs to one account. */
export function getAccountKey(profileId: string, name: string): string {
  return `account/${profileId}/${name}`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function removeEntries(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
