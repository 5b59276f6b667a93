import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthResult, Profile } from '@/services/api/types';
import { readEntry, writeEntry } from '@/services/storage/entries';
import type { AppServices } from '@/services/types';

const STORAGE_KEY = 'session';

interface StoredSession {
  /** Null with a token means that the first-time profile form is still due. */
  profile: Profile | null;
  /** The user chose to browse without signing in. */
  isGuest: boolean;
}

export interface SessionState extends StoredSession {
  token: string | null;
  /** The backend ended the last session, so Sign-in explains why it is shown. */
  hasExpired: boolean;
  startSession(result: AuthResult): Promise<void>;
  endSession(options?: { hasExpired: boolean }): Promise<void>;
  setProfile(profile: Profile): Promise<void>;
  continueAsGuest(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

/** Restores the session with its last known profile, so that the app opens without a network. */
export async function loadSessionStore({
  keyValueStorage,
  tokenStorage,
}: Pick<AppServices, 'keyValueStorage' | 'tokenStorage'>): Promise<SessionStore> {
  const stored = await readEntry<StoredSession>(keyValueStorage, STORAGE_KEY);
  // iOS keeps keychain entries after an uninstall; without a stored session the token is stale.
  if (!stored) {
    await tokenStorage.clearToken();
  }
  // The Android keystore can lose its key for good. Signing in again replaces the entry.
  const token = await tokenStorage.getToken().catch(() => null);

  return createStore<SessionState>((set, get) => {
    function updateSession(change: Partial<SessionState>): Promise<void> {
      set(change);
      const { profile, isGuest } = get();
      return writeEntry<StoredSession>(keyValueStorage, STORAGE_KEY, { profile, isGuest });
    }

    return {
      token,
      profile: token ? (stored?.profile ?? null) : null,
      isGuest: stored?.isGuest ?? false,
      hasExpired: false,
      async startSession(result) {
        await tokenStorage.setToken(result.token);
        await updateSession({ ...result, hasExpired: false });
      },
      async endSession({ hasExpired } = { hasExpired: false }) {
        await Promise.all([
          updateSession({ token: null, profile: null, isGuest: false, hasExpired }),
          tokenStorage.clearToken(),
        ]);
      },
      setProfile: profile => updateSession({ profile }),
      continueAsGuest: () => updateSession({ isGuest: true }),
    };
  });
}
