import { createAuthResult, createFakeServices, createProfile } from 'dev/testing';
import type { AppServices } from '@/services/types';
import { loadSessionStore } from '../sessionStore';

async function loadSession(services: AppServices) {
  return (await loadSessionStore(services)).getState();
}

describe('session store', () => {
  it('restores the token and the profile after a relaunch', async () => {
    const services = createFakeServices();
    const authResult = createAuthResult(createProfile());

    await (await loadSession(services)).startSession(authResult);

    expect(await loadSession(services)).toMatchObject(authResult);
  });

  it('keeps the token out of the key-value storage', async () => {
    const services = createFakeServices();
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    const authResult = createAuthResult(createProfile());

    await (await loadSession(services)).startSession(authResult);

    expect(setItem).toHaveBeenCalled();
    expect(JSON.stringify(setItem.mock.calls)).not.toContain(authResult.token);
  });

  it('restores a session whose profile is not created yet', async () => {
    const services = createFakeServices();

    await (await loadSession(services)).startSession({ token: 'token', profile: null });

    expect(await loadSession(services)).toMatchObject({ token: 'token', profile: null });
  });

  it('has no token or profile after sign-out and a relaunch', async () => {
    const services = createFakeServices();
    const session = await loadSession(services);
    await session.startSession(createAuthResult(createProfile()));

    await session.endSession();

    expect(await loadSession(services)).toMatchObject({ token: null, profile: null });
  });

  it('ignores a keychain token that outlived an uninstall', async () => {
    const services = createFakeServices();
    await services.tokenStorage.setToken('stale-token');

    expect((await loadSession(services)).token).toBeNull();
  });

  it('ignores that token also after the user has browsed as a guest', async () => {
    const services = createFakeServices();
    await services.tokenStorage.setToken('stale-token');

    await (await loadSession(services)).continueAsGuest();

    expect(await loadSession(services)).toMatchObject({ token: null, isGuest: true });
  });

  it('starts signed out when the keychain cannot decrypt the token', async () => {
    const services = createFakeServices();
    await (await loadSession(services)).startSession(createAuthResult(createProfile()));

    jest.spyOn(services.tokenStorage, 'getToken').mockRejectedValue(new Error('E_CRYPTO_FAILED'));

    expect(await loadSession(services)).toMatchObject({ token: null, profile: null });
  });

  it('ignores a stored profile when the keychain has no token', async () => {
    const services = createFakeServices();
    await (await loadSession(services)).startSession(createAuthResult(createProfile()));

    await services.tokenStorage.clearToken();

    expect((await loadSession(services)).profile).toBeNull();
  });
});
