import { waitForMessage } from 'dev/client/inbox';
import {
  createAccount,
  expectError,
  getProfile,
  listFeedIds,
  publishSpotting,
  signIn,
} from './support/api';
import { getTarget } from './support/target';

describe('PUT /me', () => {
  it('creates a profile with no stars and no consent to photo reuse', async () => {
    const { http, email } = await signIn();

    const { data } = await http.put('/me', { displayName: ' Ada ' });

    expect(data).toEqual({
      id: expect.any(String),
      displayName: 'Ada',
      country: null,
      email,
      stars: 0,
      isMember: false,
      memberNumber: null,
      allowsPhotoReuse: false,
      collectedTypeIds: [],
      awaitingTypeIds: [],
      spottingCount: 0,
      voterStarsToday: 0,
      createdAt: expect.any(String),
    });
  });

  it('keeps the value of an omitted field', async () => {
    const { http } = await signIn();
    await http.put('/me', { displayName: 'Ada', country: 'GB', allowsPhotoReuse: true });

    const { data } = await http.put('/me', { displayName: 'Ada King' });

    expect(data).toMatchObject({ displayName: 'Ada King', country: 'GB', allowsPhotoReuse: true });
  });

  it('counts the display name in code points', async () => {
    const { http } = await signIn();

    await http.put('/me', { displayName: '🌈'.repeat(30) });

    await expectError(http.put('/me', { displayName: '🌈'.repeat(31) }), 400, 'validation_error');
  });

  it('rejects an unknown country', async () => {
    const { http } = await signIn();

    const request = http.put('/me', { displayName: 'Ada', country: 'ZZ' });

    await expectError(request, 400, 'unknown_country');
  });
});

describe('POST /me/deletion', () => {
  it('revokes the session', async () => {
    const account = await createAccount();

    const { status } = await account.http.post('/me/deletion');

    expect(status).toBe(202);
    await expectError(getProfile(account), 401, 'unauthorized');
  });

  it("removes the account's spottings from the feed", async () => {
    const [owner, viewer] = [await createAccount(), await createAccount()];
    const spotting = await publishSpotting(owner);

    await owner.http.post('/me/deletion');

    expect(await listFeedIds(viewer)).not.toContain(spotting.id);
  });

  it('lets the address start a new account', async () => {
    const { http, email } = await createAccount();

    await http.post('/me/deletion');

    await expectError(getProfile(await signIn(email)), 403, 'profile_required');
  });
});

it('POST /me/export sends an e-mail', async () => {
  const { http, email } = await createAccount();

  const message = await waitForMessage(getTarget().inboxUrl, email, () => http.post('/me/export'));

  expect(message.subject).toMatch(/data/);
});
