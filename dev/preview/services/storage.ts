import type { KeyValueStorage, TokenStorage } from '@/services/types';

const KEY_PREFIX = 'app:';
const TOKEN_STORAGE_KEY = 'keychain:token';

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
};

export const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
