import type { AuthResult } from '@/services/api/types';
import { loadSessionStore } from '@/store/sessionStore';
import { keyValueStorage, tokenStorage } from '../services/storage';

/** Leaves the device as the app would after a sign-in. The next launch starts signed in. */
export async function storeSession(authResult: AuthResult): Promise<void> {
  const sessionStore = await loadSessionStore({ keyValueStorage, tokenStorage });
  await sessionStore.getState().startSession(authResult);
}
