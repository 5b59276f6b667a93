import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, createMember, createProfile, server, setAppState } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

async function submitMemberNumber(memberNumber: string) {
  const { user } = await renderApp({ signedInAs: createProfile(), initialUrl: 'skyfolio://daily' });
  await fireEvent.changeText(await screen.findByLabelText('Membership number'), memberNumber);
  await user.press(screen.getByRole('button', { name: 'Verify membership' }));
  return user;
}

async function reopenApp() {
  await setAppState('background');
  await setAppState('active');
}

describe('membership', () => {
  it('shows "Number not found" for an unknown number', async () => {
    await submitMemberNumber('404');

    expect(await screen.findByText('Number not found')).toBeOnTheScreen();
  });

  it('names the support address for a number that another account has linked', async () => {
    server.store.societyMemberNumbers.add('77');
    createMember({ memberNumber: '77' });

    await submitMemberNumber('77');

    expect(await screen.findByText(/already linked.*support@example.com/)).toBeOnTheScreen();
  });

  it('adds the Daily tab as soon as the number is verified', async () => {
    server.store.societyMemberNumbers.add('77');
    const user = await submitMemberNumber('77');
    await screen.findByText(/Membership verified/);

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('tab', { name: 'Daily' })).toBeOnTheScreen();
  });

  it('removes the Daily tab when the backend refuses the feature', async () => {
    const member = createMember();
    const { user } = await renderApp({ signedInAs: member });
    await waitFor(() => expect(server.getRequests('GET /me')).not.toHaveLength(0));
    member.memberNumber = null;

    await user.press(screen.getByRole('tab', { name: 'Daily' }));

    await waitFor(() => expect(screen.queryByRole('tab', { name: 'Daily' })).toBeNull());
  });
});

describe('the daily reminder', () => {
  async function launchAsMember() {
    const member = createMember();
    const { services, user } = await renderApp({ signedInAs: member });
    await waitFor(() => expect(services.notifications.scheduled).toHaveLength(1));
    return { member, services, user };
  }

  it('is scheduled for 08:00 local time and opens the feature', async () => {
    const { services } = await launchAsMember();

    const { firstFireAt, url } = services.notifications.scheduled[0]!;

    expect([firstFireAt.getHours(), firstFireAt.getMinutes(), url]).toEqual([
      8,
      0,
      'skyfolio://daily',
    ]);
  });

  it('is scheduled again after a change of time zone', async () => {
    const { services } = await launchAsMember();
    services.notifications.scheduled = [];
    const options = { ...Intl.DateTimeFormat().resolvedOptions(), timeZone: 'Pacific/Chatham' };
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue(options);

    await reopenApp();

    await waitFor(() => expect(services.notifications.scheduled).toHaveLength(1));
  });

  it('is cancelled when its switch is turned off', async () => {
    const { services, user } = await launchAsMember();
    await act(() => services.links.emitUrl('skyfolio://profile'));

    await user.press(await screen.findByRole('switch', { name: 'Daily reminder' }));

    await waitFor(() => expect(services.notifications.scheduled).toEqual([]));
  });

  it('is cancelled when membership ends', async () => {
    const { member, services } = await launchAsMember();
    member.memberNumber = null;

    await reopenApp();

    await waitFor(() => expect(services.notifications.scheduled).toEqual([]));
  });

  it('is scheduled after the member accepts the offer in Daily', async () => {
    const services = createFakeServices();
    services.notifications.setPermission('requestable', 'granted');
    const { user } = await renderApp({
      signedInAs: createMember(),
      services,
      initialUrl: 'skyfolio://daily',
    });

    await user.press(await screen.findByRole('button', { name: 'Notify me' }));

    await waitFor(() => expect(services.notifications.scheduled).toHaveLength(1));
  });
});
