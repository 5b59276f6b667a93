import type { Spotting } from '@/services/api/types';
import { findSignInCode, listMessages } from '../../client/inbox';
import { createHttpClient, signInWithCode } from '../../client/session';
import { useDeviceStore } from '../device/deviceStore';
import { storeSession } from '../device/storeSession';
import { tokenStorage } from '../services/storage';

const SERVER_URLS = { apiUrl: window.origin, inboxUrl: `${window.origin}/inbox` };
const VOTER_EMAILS = [1, 2, 3, 4, 5].map(number => `voter${number}@example.com`);

function assertOnline(): void {
  if (useDeviceStore.getState().isAirplaneMode) {
    throw new Error('Turn off airplane mode first.');
  }
}

export async function signInDevice(email: string): Promise<void> {
  assertOnline();
  const { token, profile } = await signInWithCode(SERVER_URLS, email);
  await storeSession({ token, profile });
}

export async function getLatestCode(): Promise<{ code: string; email?: string } | null> {
  const message = (await listMessages(SERVER_URLS.inboxUrl)).findLast(findSignInCode);
  return message ? { code: findSignInCode(message)!, email: message.to[0]?.address } : null;
}

async function getLatestUndecidedSpotting(): Promise<Spotting> {
  const token = await tokenStorage.getToken();
  if (!token) {
    throw new Error('Sign in first.');
  }
  const { data } = await createHttpClient(SERVER_URLS.apiUrl, token).get<{ items: Spotting[] }>(
    '/spottings',
    { params: { state: 'awaiting_votes', limit: 100 } }
  );
  const [spotting] = data.items.toSorted(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
  if (!spotting) {
    throw new Error('None of your spottings is awaiting votes. Spot a cloud first.');
  }
  return spotting;
}

/** Has seeded voters complete the five votes on the signed-in account's latest spotting. */
export async function castFiveVotes(verdict: 'agree' | 'disagree'): Promise<string> {
  assertOnline();
  const { id, typeId, agreeCount, disagreeCount } = await getLatestUndecidedSpotting();
  // The seed votes in the order of VOTER_EMAILS, so the accounts skipped here include its voters.
  const emails = VOTER_EMAILS.slice(agreeCount + disagreeCount);
  for (const email of emails) {
    const { http } = await signInWithCode(SERVER_URLS, email);
    await http.post(`/spottings/${id}/votes`, { verdict, typeId });
  }
  return `Your ${typeId} has its five votes.`;
}
