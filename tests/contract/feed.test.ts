import type { FeedItem } from '@/services/api/types';
import { castVote, createAccount, listFeedIds, listItems, publishSpotting } from './support/api';

async function createScenario() {
  const [owner, viewer] = await Promise.all([createAccount(), createAccount()]);
  const spotting = await publishSpotting(owner, { lat: 41.878, lon: -87.63 });
  return { owner, viewer, spotting };
}

describe('GET /feed', () => {
  it("shows another account's spotting without its coordinates or tally", async () => {
    const { owner, viewer, spotting } = await createScenario();

    const items = await listItems<FeedItem>(viewer, '/feed?limit=100');

    expect(items.find(item => item.id === spotting.id)).toEqual({
      id: spotting.id,
      typeId: 'cumulus',
      country: 'US',
      note: null,
      createdAt: expect.any(String),
      spotter: { id: owner.id, displayName: 'Robin Hale' },
      imageUrl: expect.any(String),
      displayUrl: expect.any(String),
      thumbUrl: expect.any(String),
    });
  });

  it("omits the viewer's own spottings", async () => {
    const { owner, spotting } = await createScenario();

    expect(await listFeedIds(owner)).not.toContain(spotting.id);
  });

  it('omits a spotting on which the viewer has voted', async () => {
    const { viewer, spotting } = await createScenario();

    await castVote(viewer, spotting);

    expect(await listFeedIds(viewer)).not.toContain(spotting.id);
  });

  it.each([
    ['newest', -1],
    ['oldest', 1],
  ])('sorts by createdAt for order=%s', async (order, expectedSign) => {
    const [first, second] = await listItems<FeedItem>(
      await createAccount(),
      `/feed?order=${order}`
    );

    const differenceMs = Date.parse(second!.createdAt) - Date.parse(first!.createdAt);
    expect([0, expectedSign]).toContain(Math.sign(differenceMs));
  });
});

describe('reports and blocks', () => {
  it('hides a reported spotting from the reporter only', async () => {
    const { viewer, spotting } = await createScenario();

    await viewer.http.post(`/spottings/${spotting.id}/reports`, {
      subject: 'photo',
      reason: 'not_sky',
    });

    expect(await listFeedIds(viewer)).not.toContain(spotting.id);
    expect(await listFeedIds(await createAccount())).toContain(spotting.id);
  });

  it("hides each account's spottings from the other after a block", async () => {
    const { owner, viewer, spotting } = await createScenario();
    const viewerSpotting = await publishSpotting(viewer);

    await viewer.http.put(`/blocks/${owner.id}`);

    expect(await listFeedIds(viewer)).not.toContain(spotting.id);
    expect(await listFeedIds(owner)).not.toContain(viewerSpotting.id);
  });

  it('lists a profile once when it is blocked twice', async () => {
    const { owner, viewer } = await createScenario();

    await viewer.http.put(`/blocks/${owner.id}`);
    await viewer.http.put(`/blocks/${owner.id}`);

    expect(await listItems(viewer, '/blocks')).toEqual([
      { profileId: owner.id, displayName: 'Robin Hale', createdAt: expect.any(String) },
    ]);
  });

  it('shows the spottings again after the block is removed', async () => {
    const { owner, viewer, spotting } = await createScenario();
    await viewer.http.put(`/blocks/${owner.id}`);

    await viewer.http.delete(`/blocks/${owner.id}`);

    expect(await listFeedIds(viewer)).toContain(spotting.id);
  });
});
