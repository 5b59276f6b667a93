import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AxiosInstance } from 'axios';
import { createHttpClient, signInWithCode, type Session } from 'dev/client/session';
import type {
  FeedItem,
  Page,
  Profile,
  Spotting,
  SpottingDetail,
  SpottingInput,
  VoteInput,
} from '@/services/api/types';
import { getTarget } from './target';

const POLL_INTERVAL_MS = 50;
const JPEG_BYTES = readFileSync(
  path.join(__dirname, '../../../src/assets/illustrations/thumbnails/cumulus.jpg')
);

export const SPOTTING_INPUT = {
  typeId: 'cumulus',
  takenAt: '2025-06-01T23:30:00-05:00',
  country: 'US',
} satisfies SpottingInput;

export interface Account extends Session {
  id: string;
}

export async function expectError(request: Promise<unknown>, status: number, code: string) {
  await expect(request).rejects.toMatchObject({
    response: { status, data: { code, message: expect.any(String) } },
  });
}

export function createGuestClient(): AxiosInstance {
  return createHttpClient(getTarget().apiUrl);
}

export function createEmail(): string {
  return `contract-${randomUUID()}@example.com`;
}

export function signIn(email = createEmail()): Promise<Session> {
  return signInWithCode(getTarget(), email);
}

export async function createAccount(): Promise<Account> {
  const session = await signIn();
  const { data } = await session.http.put<Profile>('/me', { displayName: 'Robin Hale' });
  return { ...session, id: data.id };
}

export async function getProfile({ http }: Session): Promise<Profile> {
  return (await http.get<Profile>('/me')).data;
}

export async function listItems<Item>({ http }: Session, url: string): Promise<Item[]> {
  return (await http.get<Page<Item>>(url)).data.items;
}

export async function listFeedIds(viewer: Session): Promise<string[]> {
  return (await listItems<FeedItem>(viewer, '/feed?limit=100')).map(item => item.id);
}

export async function putSpotting(
  { http }: Session,
  input: Partial<SpottingInput> = {},
  id: string = randomUUID()
): Promise<Spotting> {
  return (await http.put<Spotting>(`/spottings/${id}`, { ...SPOTTING_INPUT, ...input })).data;
}

export async function postMedia({ http }: Session, id: string, bytes = JPEG_BYTES) {
  const form = new FormData();
  for (const name of ['image', 'thumb']) {
    form.append(name, new File([bytes], `${name}.jpg`, { type: 'image/jpeg' }));
  }
  return (await http.post<Spotting>(`/spottings/${id}/media`, form)).data;
}

export async function publishSpotting(owner: Session, input?: Partial<SpottingInput>) {
  return postMedia(owner, (await putSpotting(owner, input)).id);
}

export function castVote(voter: Session, spotting: Spotting, input: Partial<VoteInput> = {}) {
  const body = { verdict: 'agree', typeId: spotting.typeId, ...input };
  return voter.http.post(`/spottings/${spotting.id}/votes`, body);
}

/** Polls until the decision is stored. Jest's test timeout ends the wait otherwise. */
async function waitForDecision(owner: Session, id: string): Promise<SpottingDetail> {
  for (;;) {
    const { data } = await owner.http.get<SpottingDetail>(`/spottings/${id}`);
    if (data.state !== 'awaiting_votes') {
      return data;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Five new accounts vote. The first `agreeCount` agree, and the others suggest stratus. */
export async function decideSpotting(owner: Session, spotting: Spotting, agreeCount: number) {
  const voters = await Promise.all(Array.from({ length: 5 }, createAccount));
  const disagreement = { verdict: 'disagree', suggestedTypeId: 'stratus' } as const;
  for (const [index, voter] of voters.entries()) {
    await castVote(voter, spotting, index < agreeCount ? {} : disagreement);
  }
  return { voters, detail: await waitForDecision(owner, spotting.id) };
}

export async function createDecidedSpotting(agreeCount: number, input?: Partial<SpottingInput>) {
  const owner = await createAccount();
  const spotting = await publishSpotting(owner, input);
  return { owner, spotting, ...(await decideSpotting(owner, spotting, agreeCount)) };
}
