import { act, screen, waitFor } from '@testing-library/react-native';
import { createProfile, createSpotting, server } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

const VOTE_ROUTE = 'POST /spottings/:id/votes';

/** Opens Judge on Robin's cumulus, with a cirrus by another spotter next in the feed. */
async function openJudge() {
  const owner = createProfile({ displayName: 'Robin' });
  const next = createSpotting({ typeId: 'cirrus', createdAt: '2027-01-01T10:00:00Z' });
  const spotting = createSpotting({
    ownerId: owner.id,
    typeId: 'cumulus',
    createdAt: '2027-01-01T11:00:00Z',
  });
  const { user, services } = await renderApp({
    signedInAs: createProfile(),
    initialUrl: 'skyfolio://community',
  });
  const pressButton = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  await pressButton(/^Is this Cumulus/);
  return { user, services, owner, spotting, next, pressButton };
}

function findNextItem() {
  return screen.findByRole('heading', { name: 'Is this Cirrus?' });
}

describe('Judge', () => {
  it('stores an agreeing vote and shows the next item', async () => {
    const { spotting, pressButton } = await openJudge();

    await pressButton('Agree');

    await findNextItem();
    expect(server.store.votes).toMatchObject([{ spottingId: spotting.id, verdict: 'agree' }]);
  });

  it('stores a suggested type with a disagreeing vote', async () => {
    const { pressButton } = await openJudge();

    await pressButton('Disagree');
    await pressButton(/^Suggest Congestus/);

    await findNextItem();
    expect(server.store.votes).toMatchObject([
      { verdict: 'disagree', suggestedTypeId: 'congestus' },
    ]);
  });

  it('preloads the photo of the next item', async () => {
    const { services, next } = await openJudge();

    expect(services.imageCache.preload).toHaveBeenCalledWith([
      expect.objectContaining({ uri: expect.stringContaining(next.imageKey!) }),
    ]);
  });

  it.each([
    [403, 'own_spotting'],
    [404, 'not_found'],
    [409, 'voting_closed'],
  ] as const)('moves on without an error after status %i', async (status, code) => {
    server.setFault(VOTE_ROUTE, { type: 'fail', status, code });
    const { pressButton } = await openJudge();

    await pressButton('Agree');

    await findNextItem();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the item after a network error, and sends the same vote on Retry', async () => {
    server.setFault(VOTE_ROUTE, { type: 'refuse' });
    const { spotting, pressButton } = await openJudge();
    await pressButton('Agree');
    await screen.findByRole('button', { name: 'Retry' });
    server.clearFaults();

    await pressButton('Retry');

    await findNextItem();
    expect(server.store.votes).toMatchObject([{ spottingId: spotting.id, verdict: 'agree' }]);
  });

  it('removes an item from the feed when Judge closes during its vote', async () => {
    server.setFault(VOTE_ROUTE, { type: 'hold_response' });
    const { pressButton } = await openJudge();
    await pressButton('Agree');
    await waitFor(() => expect(server.store.votes).toHaveLength(1));
    await pressButton('Close');

    server.releaseRequests();

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Is this/ })).toHaveLength(1)
    );
  });

  it('counts the stored votes in the finished state', async () => {
    const { pressButton } = await openJudge();

    await pressButton('Skip');
    await findNextItem();
    await pressButton('Agree');

    expect(await screen.findByText(/You judged 1 sky/)).toBeOnTheScreen();
  });

  it('hides skipped items from the feed until it is refreshed', async () => {
    const { pressButton } = await openJudge();
    await pressButton('Skip');
    await pressButton('Skip');
    await pressButton('Done');
    await screen.findByText('Nothing to judge right now');

    await pressButton('Check again');

    expect(await screen.findAllByRole('button', { name: /^Is this/ })).toHaveLength(2);
  });
});

describe('moderation', () => {
  it('reports a photo with its reason and shows the next item', async () => {
    const { user, spotting, pressButton } = await openJudge();

    await pressButton('Report or block');
    await pressButton('Report this photo');
    await user.press(await screen.findByRole('radio', { name: "It isn't a photo of the sky" }));
    await pressButton('Send report');

    await findNextItem();
    expect(server.store.reports).toMatchObject([
      { spottingId: spotting.id, subject: 'photo', reason: 'not_sky' },
    ]);
  });

  it('blocks the spotter after a confirmation', async () => {
    const { owner, pressButton } = await openJudge();

    await pressButton('Report or block');
    await pressButton('Block Robin');
    await pressButton('Block');

    await waitFor(() => expect(server.store.blocks).toMatchObject([{ profileId: owner.id }]));
  });

  it("returns a spotter's items to the feed after they are unblocked", async () => {
    const { services, pressButton } = await openJudge();
    await pressButton('Report or block');
    await pressButton('Block Robin');
    await pressButton('Block');
    await findNextItem();

    await act(() => services.links.emitUrl('skyfolio://profile'));
    await pressButton(/^Blocked/);
    await pressButton(/^Unblock/);
    await act(() => services.links.emitUrl('skyfolio://community'));

    expect(await screen.findByRole('button', { name: /^Is this Cumulus/ })).toBeOnTheScreen();
  });
});
