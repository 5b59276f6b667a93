import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createConfirmedSpotting,
  createProfile,
  createSpotting,
  createVote,
  createVotes,
  server,
} from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

async function launchConnected(profile = createProfile(), initialUrl?: string) {
  const app = await renderApp({ signedInAs: profile, initialUrl });
  await waitFor(() => expect(server.getSocketCount()).toBe(1));
  return { ...app, profile };
}

describe('an outcome for the owner', () => {
  it('raises one notification that opens the spotting', async () => {
    const { services, profile } = await launchConnected();
    const spotting = createSpotting({ ownerId: profile.id, typeId: 'cumulus' });

    createVotes(spotting, { agree: 5 });

    await screen.findByText('New in your collection');
    expect(services.notifications.shown).toMatchObject([
      { title: 'Confirmed: Cumulus', url: `skyfolio://spottings/${spotting.id}` },
    ]);
  });

  it('is celebrated only after Spot has closed', async () => {
    const { user, services, profile } = await launchConnected();
    await user.press(screen.getByRole('tab', { name: /Spot/ }));
    createVotes(createSpotting({ ownerId: profile.id }), { agree: 5 });
    await waitFor(() => expect(services.notifications.shown).toHaveLength(1));
    expect(screen.queryByText('New in your collection')).toBeNull();

    await user.press(screen.getByRole('button', { name: /^Close/ }));

    expect(await screen.findByText('New in your collection')).toBeOnTheScreen();
  });

  it('raises no notification when the setting is off', async () => {
    const { user, services, profile } = await launchConnected(
      createProfile(),
      'skyfolio://profile'
    );
    await user.press(await screen.findByRole('switch', { name: 'Vote outcomes', checked: true }));

    createVotes(createSpotting({ ownerId: profile.id }), { agree: 5 });

    await screen.findByText('New in your collection');
    expect(services.notifications.shown).toEqual([]);
  });

  it('is announced at launch when it arrived while the app was closed', async () => {
    const profile = createProfile();
    createVotes(createSpotting({ ownerId: profile.id }), { disagree: 5 });

    await renderApp({ signedInAs: profile });

    expect(await screen.findByText(/1 spotting was disputed/)).toBeOnTheScreen();
  });

  it('is marked as read once it has been announced', async () => {
    const { profile } = await launchConnected();

    createVotes(createSpotting({ ownerId: profile.id }), { agree: 5 });

    const outcome = server.store.outcomes.find(({ profileId }) => profileId === profile.id);
    await waitFor(() => expect(outcome?.isRead).toBe(true));
  });

  it('offers photo reuse at the first confirmation', async () => {
    const { user, profile } = await launchConnected();
    createVotes(createSpotting({ ownerId: profile.id }), { agree: 5 });

    await user.press(await screen.findByRole('button', { name: 'Yes, they may' }));

    await waitFor(() => expect(profile.allowsPhotoReuse).toBe(true));
  });

  it('does not offer photo reuse at a later confirmation', async () => {
    const profile = createProfile();
    createConfirmedSpotting({ ownerId: profile.id, typeId: 'cirrus' });
    await launchConnected(profile);

    createVotes(createSpotting({ ownerId: profile.id, typeId: 'cumulus' }), { agree: 5 });

    await screen.findByText('New in your collection');
    expect(screen.queryByRole('button', { name: 'Yes, they may' })).toBeNull();
  });
});

describe('an outcome for a voter', () => {
  it("raises today's judging stars live", async () => {
    const { profile } = await launchConnected(createProfile(), 'skyfolio://community');
    const spotting = createSpotting();

    createVote(spotting, { voterId: profile.id, verdict: 'agree' });
    createVotes(spotting, { agree: 4 });

    expect(await screen.findByText('1 of 10 judging stars today')).toBeOnTheScreen();
  });

  it('shows a verdict that did not match in Recent results', async () => {
    const profile = createProfile();
    const spotting = createSpotting();
    createVote(spotting, { voterId: profile.id, verdict: 'disagree' });
    createVotes(spotting, { agree: 4 });
    const { user } = await renderApp({ signedInAs: profile, initialUrl: 'skyfolio://community' });

    await user.press(await screen.findByRole('button', { name: 'Recent results' }));

    expect(await screen.findByText('Most saw it differently')).toBeOnTheScreen();
  });
});

describe('the socket', () => {
  it('closes at sign-out', async () => {
    const { user } = await launchConnected(createProfile(), 'skyfolio://profile');
    await user.press(await screen.findByRole('button', { name: 'Sign out' }));

    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

    await waitFor(() => expect(server.getSocketCount()).toBe(0));
  });

  it('delivers an outcome that was decided while the device was offline', async () => {
    const { services, profile } = await launchConnected();
    await act(() => services.networkMonitor.setIsOnline(false));
    createVotes(createSpotting({ ownerId: profile.id }), { agree: 5 });

    await act(() => services.networkMonitor.setIsOnline(true));

    expect(await screen.findByText('New in your collection')).toBeOnTheScreen();
  });
});
