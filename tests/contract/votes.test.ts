import {
  castVote,
  createAccount,
  createDecidedSpotting,
  decideSpotting,
  expectError,
  getProfile,
  listItems,
  publishSpotting,
} from './support/api';

describe('POST /spottings/{id}/votes', () => {
  it('returns 201 and the vote', async () => {
    const spotting = await publishSpotting(await createAccount());
    const input = { verdict: 'disagree', suggestedTypeId: 'stratus' } as const;

    const response = await castVote(await createAccount(), spotting, input);

    expect(response).toMatchObject({ status: 201, data: { ...input, spottingId: spotting.id } });
  });

  it("returns 403 for the voter's own spotting", async () => {
    const owner = await createAccount();

    await expectError(castVote(owner, await publishSpotting(owner)), 403, 'own_spotting');
  });

  it.each(['agree', 'disagree'] as const)(
    'rejects %s with the claimed type as a suggestion',
    async verdict => {
      const spotting = await publishSpotting(await createAccount());

      const request = castVote(await createAccount(), spotting, {
        verdict,
        suggestedTypeId: 'cumulus',
      });

      await expectError(request, 400, 'validation_error');
    }
  );

  it('returns 409 for a second vote', async () => {
    const spotting = await publishSpotting(await createAccount());
    const voter = await createAccount();
    await castVote(voter, spotting);

    await expectError(castVote(voter, spotting), 409, 'duplicate_vote');
  });

  it('returns 409 when the judged type is not the current one', async () => {
    const spotting = await publishSpotting(await createAccount());

    const request = castVote(await createAccount(), spotting, { typeId: 'cirrus' });

    await expectError(request, 409, 'type_changed');
  });
});

describe('a cumulus with three agreeing votes of five', () => {
  let scenario: Awaited<ReturnType<typeof createDecidedSpotting>>;
  beforeAll(async () => {
    scenario = await createDecidedSpotting(3);
  });

  it('is confirmed with one star and the bonus of a common type', async () => {
    expect(scenario.detail).toMatchObject({ state: 'confirmed', agreeCount: 3, starsAwarded: 2 });
    expect(await getProfile(scenario.owner)).toMatchObject({
      stars: 2,
      collectedTypeIds: ['cumulus'],
    });
  });

  it('earns one star for each voter who agreed', async () => {
    const profiles = await Promise.all(scenario.voters.map(getProfile));

    expect(profiles.map(profile => profile.stars)).toEqual([1, 1, 1, 0, 0]);
  });

  it("appears in a voter's star history", async () => {
    expect(await listItems(scenario.voters[0]!, '/me/stars')).toMatchObject([
      { reason: 'matching_vote', amount: 1, typeId: 'cumulus' },
    ]);
  });

  it('appears in the album', async () => {
    expect(await listItems(scenario.owner, '/album')).toEqual([
      { typeId: 'cumulus', spottingId: scenario.spotting.id, thumbUrl: expect.any(String) },
    ]);
  });

  it('refuses a sixth vote', async () => {
    await expectError(castVote(await createAccount(), scenario.spotting), 409, 'voting_closed');
  });
});

describe('decisions', () => {
  it('disputes a spotting with two agreeing votes and counts the suggestions', async () => {
    const { detail } = await createDecidedSpotting(2);

    expect(detail).toMatchObject({
      state: 'disputed',
      starsAwarded: 0,
      suggestions: [{ typeId: 'stratus', count: 3 }],
    });
  });

  it('awards a bonus of four for the first rare type', async () => {
    const { detail } = await createDecidedSpotting(5, { typeId: 'fluctus' });

    expect(detail.awards).toEqual([
      { reason: 'confirmed_spotting', amount: 1 },
      { reason: 'first_of_type', amount: 4 },
    ]);
  });

  it('moves the bonus to the next confirmed spotting when the first is deleted', async () => {
    const { owner, spotting } = await createDecidedSpotting(5);
    const { detail } = await decideSpotting(owner, await publishSpotting(owner), 5);
    expect(detail).toMatchObject({ starsAwarded: 1, hasOtherConfirmedOfType: true });

    await owner.http.delete(`/spottings/${spotting.id}`);

    expect(await listItems(owner, '/spottings')).toMatchObject([{ starsAwarded: 2 }]);
  });

  it("subtracts the owner's and the voters' stars when the spotting is deleted", async () => {
    const { owner, spotting, voters } = await createDecidedSpotting(5);

    await owner.http.delete(`/spottings/${spotting.id}`);

    const profiles = await Promise.all([owner, ...voters].map(getProfile));
    expect(profiles.map(profile => profile.stars)).toEqual([0, 0, 0, 0, 0, 0]);
  });
});
