import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createConfirmedSpotting, createFakeServices, createProfile, server } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

async function openProfile(profile = createProfile(), services = createFakeServices()) {
  const { user } = await renderApp({
    signedInAs: profile,
    services,
    initialUrl: 'skyfolio://profile',
  });
  await screen.findByRole('heading', { name: 'Profile' });
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  return { user, services, profile, pressButton };
}

describe('editing the profile', () => {
  async function editName(displayName: string) {
    const app = await openProfile();
    await app.pressButton('Edit name and country');
    await fireEvent.changeText(await screen.findByLabelText('Display name'), displayName);
    return app;
  }

  it('shows the saved name in Profile', async () => {
    const { pressButton } = await editName('Sam Reed');

    await pressButton('Save');

    expect(await screen.findByText('Sam Reed')).toBeOnTheScreen();
  });

  it('refuses a name of 31 code points', async () => {
    const { pressButton } = await editName('🌈'.repeat(31));

    await pressButton('Save');

    expect(await screen.findByText('Use at most 30 characters')).toBeOnTheScreen();
  });

  it('asks before discarding an unsaved change', async () => {
    const { pressButton } = await editName('Sam Reed');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('saves consent to photo reuse', async () => {
    const { user, profile } = await openProfile();

    await user.press(screen.getByRole('switch', { name: /Let curators use my photos/ }));

    await waitFor(() => expect(profile.allowsPhotoReuse).toBe(true));
  });

  it('turns vote outcomes on once the permission is granted', async () => {
    const services = createFakeServices();
    services.notifications.setPermission('requestable', 'granted');
    const { user } = await openProfile(createProfile(), services);

    await user.press(screen.getByRole('switch', { name: 'Vote outcomes', checked: false }));

    expect(
      await screen.findByRole('switch', { name: 'Vote outcomes', checked: true })
    ).toBeOnTheScreen();
  });

  it('says so when a setting cannot be stored', async () => {
    const { user, services } = await openProfile();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await user.press(await screen.findByRole('switch', { name: 'Vote outcomes', checked: true }));

    expect(await screen.findByText(/Couldn't save that setting/)).toBeOnTheScreen();
  });

  it('leads to the system settings when notifications are blocked', async () => {
    const services = createFakeServices();
    services.notifications.setPermission('blocked');
    const { user, pressButton } = await openProfile(createProfile(), services);

    await user.press(screen.getByRole('switch', { name: 'Vote outcomes' }));
    await pressButton('Open Settings');

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });
});

describe('the star history', () => {
  it('explains the award and the bonus of a first confirmation', async () => {
    const profile = createProfile();
    createConfirmedSpotting({ ownerId: profile.id, typeId: 'fluctus' });
    const { pressButton } = await openProfile(profile);

    await pressButton('Star history');

    expect(await screen.findByRole('button', { name: /was confirmed.*\+1/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /New rare type.*\+4/ })).toBeOnTheScreen();
  });
});

describe('the account', () => {
  it('signs out on the device when the server fails', async () => {
    server.setFault('POST /auth/sign-out', { type: 'refuse' });
    const { user, services, pressButton } = await openProfile();
    await pressButton('Sign out');

    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

    await screen.findByRole('button', { name: 'Send me a code' });
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('requests an export', async () => {
    const { pressButton } = await openProfile();

    await pressButton('Export my data');
    await pressButton('E-mail me the link');

    expect(await screen.findByText(/when your export is ready/)).toBeOnTheScreen();
  });

  it("removes the account's entries from the device after a deletion request", async () => {
    const { services, profile, pressButton } = await openProfile();
    await services.keyValueStorage.setItem(`account/${profile.id}/entry`, '{}');

    await pressButton('Request data deletion');
    await pressButton('Delete my data');

    await screen.findByText(/will be erased within 30 days/);
    expect((await services.keyValueStorage.getAllKeys()).join()).not.toContain(profile.id);
  });

  it('stays signed in when the deletion request fails', async () => {
    server.setFault('POST /me/deletion', { type: 'fail', status: 500 });
    const { services, pressButton } = await openProfile();

    await pressButton('Request data deletion');
    await pressButton('Delete my data');

    await screen.findByText(/Something went wrong/);
    expect(await services.tokenStorage.getToken()).not.toBeNull();
  });
});
