import { randomUUID } from 'node:crypto';
import {
  castVote,
  createAccount,
  expectError,
  getProfile,
  listItems,
  publishSpotting,
} from './support/api';

describe('GET /spottings', () => {
  it('pages from the newest takenAt, whatever the upload order and offset', async () => {
    const owner = await createAccount();
    const newer = await publishSpotting(owner, { takenAt: '2025-06-01T23:30:00-05:00' });
    const older = await publishSpotting(owner, { takenAt: '2025-06-02T09:00:00+09:00' });

    const firstPage = (await owner.http.get('/spottings?limit=1')).data;
    const params = { limit: 1, cursor: firstPage.nextCursor };
    const secondPage = (await owner.http.get('/spottings', { params })).data;

    expect(firstPage.items).toMatchObject([{ id: newer.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
  });

  it('filters by type and state', async () => {
    const owner = await createAccount();
    await publishSpotting(owner);
    const { id } = await publishSpotting(owner, { typeId: 'cirrus' });

    expect(await listItems(owner, '/spottings?typeId=cirrus')).toMatchObject([{ id }]);
    expect(await listItems(owner, '/spottings?state=confirmed')).toEqual([]);
  });

  it('rejects a limit above 100', async () => {
    const request = listItems(await createAccount(), '/spottings?limit=101');

    await expectError(request, 400, 'validation_error');
  });
});

it('GET /me lists the type of an undecided spotting as awaiting', async () => {
  const owner = await createAccount();

  await publishSpotting(owner);

  expect(await getProfile(owner)).toMatchObject({
    awaitingTypeIds: ['cumulus'],
    collectedTypeIds: [],
    spottingCount: 1,
  });
});

it("GET /spottings/{id} returns 404 for another account's spotting", async () => {
  const { id } = await publishSpotting(await createAccount());
  const { http } = await createAccount();

  await expectError(http.get(`/spottings/${id}`), 404, 'not_found');
});

describe('PATCH /spottings/{id}', () => {
  it('changes the type before the first vote', async () => {
    const owner = await createAccount();
    const { id } = await publishSpotting(owner);

    const { data } = await owner.http.patch(`/spottings/${id}`, { typeId: 'cirrus' });

    expect(data).toMatchObject({ typeId: 'cirrus', state: 'awaiting_votes' });
  });

  it('returns 409 after the first vote', async () => {
    const owner = await createAccount();
    const spotting = await publishSpotting(owner);
    await castVote(await createAccount(), spotting);

    const request = owner.http.patch(`/spottings/${spotting.id}`, { typeId: 'cirrus' });

    await expectError(request, 409, 'type_locked');
  });
});

describe('DELETE /spottings/{id}', () => {
  it('removes the spotting', async () => {
    const owner = await createAccount();
    const { id } = await publishSpotting(owner);

    await owner.http.delete(`/spottings/${id}`);

    expect(await listItems(owner, '/spottings')).toEqual([]);
  });

  it('returns 204 for an unknown id', async () => {
    const { http } = await createAccount();

    expect((await http.delete(`/spottings/${randomUUID()}`)).status).toBe(204);
  });

  it("returns 404 for another account's spotting, and keeps it", async () => {
    const owner = await createAccount();
    const { id } = await publishSpotting(owner);
    const { http } = await createAccount();

    await expectError(http.delete(`/spottings/${id}`), 404, 'not_found');

    expect(await listItems(owner, '/spottings')).toHaveLength(1);
  });
});
