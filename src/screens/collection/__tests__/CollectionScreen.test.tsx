import { act, screen, waitFor, within } from '@testing-library/react-native';
import { pressButtons } from '@/screens/spot/__tests__/spotSteps';
import { launchQueue, MEDIA_ROUTE } from '@/services/uploads/__tests__/fixtures';
import { createConfirmedSpotting, createProfile, createSpotting, server } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

const initialUrl = 'skyfolio://collection';

function queryCellLabels(): string[] {
  return screen.queryAllByTestId('collection-cell').map(cell => cell.props.accessibilityLabel);
}

async function renderTwoSpottings() {
  const profile = createProfile();
  const ownerId = profile.id;
  createSpotting({ ownerId, typeId: 'cirrus', takenAt: '2026-01-31T23:30:00-05:00' });
  createConfirmedSpotting({ ownerId, typeId: 'mamma', takenAt: '2025-12-02T09:00:00+00:00' });
  const launch = await renderApp({ signedInAs: profile, initialUrl });
  await screen.findByText('December 2025');
  return launch;
}

describe('CollectionScreen', () => {
  it('asks a guest to sign in', async () => {
    await renderApp({ signedInAs: 'guest', initialUrl });

    expect(await screen.findByText('Start your collection')).toBeOnTheScreen();
  });

  it('lists each spotting under its own local month, with its local time and state', async () => {
    await renderTwoSpottings();

    expect(screen.getByText('January 2026')).toBeOnTheScreen();
    expect(queryCellLabels()).toEqual([
      'Cirrus, 31 January 2026, 23:30, Awaiting votes',
      'Mamma, 2 December 2025, 09:00, Confirmed',
    ]);
  });

  it.each([true, false])('filters by state when isOnline is %s', async isOnline => {
    const { services, user } = await renderTwoSpottings();
    await act(() => services.networkMonitor.setIsOnline(isOnline));

    await user.press(screen.getByRole('checkbox', { name: 'Confirmed' }));

    await waitFor(() => expect(queryCellLabels()).toEqual([expect.stringMatching(/^Mamma/)]));
  });

  it('shows the last loaded spottings after an offline launch', async () => {
    const { services } = await renderTwoSpottings();
    await act(() => services.networkMonitor.setIsOnline(false));

    await renderApp({ services, initialUrl });

    await waitFor(() => expect(queryCellLabels()).toHaveLength(2));
  });

  it('loads after Retry when the first request failed', async () => {
    const profile = createProfile();
    createSpotting({ ownerId: profile.id });
    server.setFault('GET /spottings', { type: 'fail', status: 500, count: 1 });
    await renderApp({ signedInAs: profile, initialUrl });

    await pressButtons('Retry');

    await waitFor(() => expect(queryCellLabels()).toHaveLength(1));
  });

  it('shows a spotting once when it is both queued and listed', async () => {
    const { profile, queue, services, saveSpotting } = await launchQueue();
    await saveSpotting();
    server.setFault(MEDIA_ROUTE, { type: 'lose_response', count: 1 });
    await queue.uploadPendingSpottings();
    createSpotting({ ownerId: profile.id, typeId: 'cirrus' });

    await renderApp({ signedInAs: profile, services, initialUrl });
    await screen.findByRole('button', { name: /^Cirrus, .*Awaiting votes$/ });

    expect(queryCellLabels()).toEqual([expect.stringMatching(/Upload failed$/), expect.anything()]);
  });
});

describe('deleting a selection', () => {
  async function selectBothSpottings() {
    const launch = await renderTwoSpottings();
    await pressButtons('More actions', 'Delete');
    await launch.user.press(await screen.findByRole('checkbox', { name: /^Cirrus/ }));
    await launch.user.press(screen.getByRole('checkbox', { name: /^Mamma/ }));
    await pressButtons('Delete 2 spottings');
    return launch;
  }

  it('says first how many stars go', async () => {
    await selectBothSpottings();

    expect(await screen.findByText(/^You'll lose up to 3 stars\./)).toBeOnTheScreen();
  });

  it('removes the spottings from the backend and the grid', async () => {
    await selectBothSpottings();

    await pressButtons('Delete');

    expect(await screen.findByText('No spottings yet — look up!')).toBeOnTheScreen();
    expect(server.store.spottings).toEqual([]);
  });

  it('keeps uploaded spottings while offline, and says why', async () => {
    const { services } = await selectBothSpottings();
    await act(() => services.networkMonitor.setIsOnline(false));

    await pressButtons('Delete');

    expect(await screen.findByText(/Try again when you have signal/)).toBeOnTheScreen();
    expect(server.store.spottings).toHaveLength(2);
  });
});

describe('the album', () => {
  it("opens the user's own spotting of a collected type", async () => {
    await renderTwoSpottings();
    await pressButtons(/Open album$/);
    const tile = await screen.findByRole('button', { name: 'Mamma, Collected' });
    await within(tile).findByTestId('cached-image', { includeHiddenElements: true });

    await pressButtons('Mamma, Collected');

    expect(await screen.findByText('3 stars earned')).toBeOnTheScreen();
  });
});
