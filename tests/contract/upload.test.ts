import {
  createAccount,
  createGuestClient,
  expectError,
  listItems,
  postMedia,
  publishSpotting,
  putSpotting,
  SPOTTING_INPUT,
} from './support/api';

describe('PUT /spottings/{id}', () => {
  it('creates an unlisted record in state uploading', async () => {
    const owner = await createAccount();

    const spotting = await putSpotting(owner);

    expect(spotting).toMatchObject({ state: 'uploading', imageUrl: null, note: null, lat: null });
    expect(await listItems(owner, '/spottings')).toEqual([]);
  });

  it('keeps the UTC offset of takenAt', async () => {
    expect((await putSpotting(await createAccount())).takenAt).toBe(SPOTTING_INPUT.takenAt);
  });

  it('rounds coordinates to three decimals', async () => {
    const spotting = await putSpotting(await createAccount(), { lat: 41.87811, lon: -87.62979 });

    expect(spotting).toMatchObject({ lat: 41.878, lon: -87.63 });
  });

  it('changes nothing when replayed after publication', async () => {
    const owner = await createAccount();
    const { id } = await publishSpotting(owner);

    const replayed = await putSpotting(owner, { typeId: 'cirrus' }, id);

    expect(replayed).toMatchObject({ state: 'awaiting_votes', typeId: 'cumulus' });
  });

  it("returns 409 for the id of another account's spotting", async () => {
    const { id } = await putSpotting(await createAccount());

    await expectError(putSpotting(await createAccount(), {}, id), 409, 'spotting_id_conflict');
  });

  it.each([
    ['unknown_type', { typeId: 'no-such-cloud' }],
    ['unknown_country', { country: 'ZZ' }],
    ['taken_at_in_future', { takenAt: '2999-01-01T00:00:00+00:00' }],
    ['validation_error', { lat: 41.878 }],
    ['validation_error', { note: 'x'.repeat(281) }],
  ])('returns 400 %s for invalid input', async (expectedCode, input) => {
    await expectError(putSpotting(await createAccount(), input), 400, expectedCode);
  });
});

describe('POST /spottings/{id}/media', () => {
  it('publishes the spotting', async () => {
    const owner = await createAccount();

    const { id } = await publishSpotting(owner);

    expect(await listItems(owner, '/spottings')).toMatchObject([{ id, state: 'awaiting_votes' }]);
  });

  it('returns image URLs that need no token', async () => {
    const { imageUrl, thumbUrl } = await publishSpotting(await createAccount());

    for (const url of [imageUrl, thumbUrl]) {
      const { headers } = await createGuestClient().get(String(url));
      expect(headers['content-type']).toBe('image/jpeg');
    }
  });

  it('keeps the first image pair when replayed', async () => {
    const owner = await createAccount();
    const { id, imageKey, thumbKey } = await publishSpotting(owner);

    expect(await postMedia(owner, id)).toMatchObject({ imageKey, thumbKey });
  });

  it('returns 415 for a GIF', async () => {
    const owner = await createAccount();
    const { id } = await putSpotting(owner);
    const gifBytes = Buffer.from('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==', 'base64');

    await expectError(postMedia(owner, id, gifBytes), 415, 'unsupported_image_format');
  });

  it("returns 404 for another account's spotting", async () => {
    const { id } = await putSpotting(await createAccount());

    await expectError(postMedia(await createAccount(), id), 404, 'not_found');
  });
});
