import type { KeyValueStorage, TokenStorage } from '@/services/types';

export class FakeKeyValueStorage implements KeyValueStorage {
  /** While true, `setItem` rejects. */
  isDiskFull = false;
  private readonly valuesByKey = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.valuesByKey.get(key) ?? null;

  setItem = async (key: string, value: string): Promise<void> => {
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: no space left for key ${key}`);
    }
    this.valuesByKey.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.valuesByKey.delete(key);
  };

  getAllKeys = async (): Promise<string[]> => [...this.valuesByKey.keys()];
}

export class FakeTokenStorage implements TokenStorage {
  private token: string | null = null;

  getToken = async (): Promise<string | null> => this.token;

  setToken = async (token: string): Promise<void> => {
    this.token = token;
  };

  clearToken = async (): Promise<void> => {
    this.token = null;
  };
}
