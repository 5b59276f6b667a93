import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '@/screens/spot/__tests__/spotSteps';
import { launchQueue, MEDIA_ROUTE } from '@/services/uploads/__tests__/fixtures';
import { MAX_UPLOAD_ATTEMPTS } from '@/services/uploads/queueItem';
import type { SpottingRecord } from 'dev/fake-server/records';
import {
  createConfirmedSpotting,
  createProfile,
  createSpotting,
  createVote,
  createVotes,
  server,
} from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

function renderDetail({ id, ownerId }: SpottingRecord) {
  const signedInAs = server.store.profiles.find(profile => profile.id === ownerId);
  return renderApp({ signedInAs, initialUrl: `skyfolio://spottings/${id}` });
}

async function renderQueuedDetail(failureCount = 0) {
  const { profile, queue, services, saveSpotting } = await launchQueue();
  const spottingId = await saveSpotting();
  server.setFault(MEDIA_ROUTE, { type: 'fail', status: 500 });
  for (let index = 0; index < failureCount; index += 1) {
    await queue.uploadSpotting(spottingId);
  }
  server.clearFaults();
  return renderApp({
    signedInAs: profile,
    services,
    initialUrl: `skyfolio://spottings/${spottingId}`,
  });
}

describe('an uploaded spotting', () => {
  it('shows its local time and rounded place', async () => {
    const takenAt = '2026-01-08T16:42:00+09:00';

    await renderDetail(createSpotting({ takenAt, country: 'IE', lat: 53.27, lon: -9.057 }));

    expect(
      await screen.findByText('8 January 2026, 16:42 · Ireland (53.270, −9.057)')
    ).toBeOnTheScreen();
  });

  it('gives the reason for its stars', async () => {
    await renderDetail(createConfirmedSpotting({ typeId: 'mamma' }));

    expect(await screen.findByText('1 confirmed + 2 for your first Mamma')).toBeOnTheScreen();
  });

  it('links a suggested type to the guide', async () => {
    const spotting = createSpotting();
    createVote(spotting, { verdict: 'disagree', suggestedTypeId: 'congestus' });
    createVotes(spotting, { disagree: 4 });
    await renderDetail(spotting);

    await pressButtons('Congestus. Suggested by 1 spotter');

    expect(await screen.findByText('Key features')).toBeOnTheScreen();
  });

  it('changes its type before the first vote', async () => {
    const spotting = createSpotting({ typeId: 'cirrus' });
    const { user } = await renderDetail(spotting);

    await pressButtons('Change type');
    await user.press(await screen.findByRole('radio', { name: /^Cumulus\./ }));

    expect(await screen.findByText('Cumulus in the guide')).toBeOnTheScreen();
    expect(spotting.typeId).toBe('cumulus');
  });

  it('says why the type is locked when a vote arrives during the change', async () => {
    const spotting = createSpotting({ typeId: 'cirrus' });
    const { user } = await renderDetail(spotting);
    await pressButtons('Change type');
    createVotes(spotting, { agree: 1 });

    await user.press(await screen.findByRole('radio', { name: /^Cumulus\./ }));

    expect(
      await screen.findByText('The type is locked because voting has started.')
    ).toBeOnTheScreen();
  });

  it('says before deletion that the bonus moves to another spotting of the type', async () => {
    const spotting = createConfirmedSpotting({ typeId: 'mamma' });
    createConfirmedSpotting({ typeId: 'mamma', ownerId: spotting.ownerId });
    await renderDetail(spotting);

    await pressButtons('Spotting actions', 'Delete');

    expect(
      await screen.findByText(/^You'll lose 1 star\. The 2-star bonus moves/)
    ).toBeOnTheScreen();
  });

  it('closes its delete confirmation when a notification opens another spotting', async () => {
    const spotting = createSpotting({ typeId: 'mamma' });
    const other = createSpotting({ typeId: 'cirrus', ownerId: spotting.ownerId });
    const { services } = await renderDetail(spotting);
    await pressButtons('Spotting actions', 'Delete');
    await screen.findByText('Delete this spotting?');

    await act(() => services.links.emitUrl(`skyfolio://spottings/${other.id}`));

    expect(await screen.findByText('Cirrus in the guide')).toBeOnTheScreen();
    expect(screen.queryByText('Delete this spotting?')).toBeNull();
  });

  it("is not found when it is another user's", async () => {
    await renderDetail({ ...createSpotting(), ownerId: createProfile().id });

    expect(await screen.findByText('This spotting has gone')).toBeOnTheScreen();
  });
});

describe('a spotting on the device', () => {
  it('becomes the uploaded one after "Retry upload"', async () => {
    await renderQueuedDetail(1);

    await pressButtons('Spotting actions', 'Retry upload');

    expect(await screen.findByText('Community votes')).toBeOnTheScreen();
  });

  it('is deleted offline', async () => {
    const { services } = await renderQueuedDetail();
    await act(() => services.networkMonitor.setIsOnline(false));

    await pressButtons('Spotting actions', 'Delete');
    await screen.findByText('Delete this spotting?');
    await waitFor(() => expect(screen.queryByText('Share photo')).toBeNull());
    await pressButtons('Delete');

    expect(await screen.findByText('Spotting deleted.')).toBeOnTheScreen();
    expect(await services.fileStorage.listFileNames()).toEqual([]);
  });

  it('opens an e-mail to support after MAX_UPLOAD_ATTEMPTS', async () => {
    const { services } = await renderQueuedDetail(MAX_UPLOAD_ATTEMPTS);

    await pressButtons('E-mail');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:support@example\.com\?/)
    );
  });

  it('shares its photo', async () => {
    const { services } = await renderQueuedDetail();

    await pressButtons('Spotting actions', 'Share photo');

    expect(services.share.sharePhoto).toHaveBeenCalledWith(expect.stringMatching(/_image\.jpg$/));
  });
});
