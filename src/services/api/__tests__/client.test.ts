import { waitFor } from '@testing-library/react-native';
import { createAuthResult, createProfile, createRuntime, server } from 'dev/testing';

function waitForRequest(route: 'GET /me') {
  return waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
}

describe('API client', () => {
  it('authenticates a request with the session token', async () => {
    const profile = createProfile();
    const { apiClient } = await createRuntime({ signedInAs: profile });

    const response = await apiClient.get('/me');

    expect(response.data.id).toBe(profile.id);
  });

  it('rejects with the code and status of the error response', async () => {
    const { apiClient } = await createRuntime({ signedInAs: createProfile() });

    const request = apiClient.post('/membership/verify', { memberNumber: '404' });

    await expect(request).rejects.toMatchObject({
      code: 'member_number_not_found',
      details: { status: 404 },
    });
  });

  it('reports the Retry-After header of a 429', async () => {
    const { apiClient } = await createRuntime();
    server.setFault('GET /guide', { type: 'fail', status: 429, retryAfterSeconds: 90 });

    await expect(apiClient.get('/guide')).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSeconds: 90 },
    });
  });

  it('rejects with unreachable when the connection is refused', async () => {
    const { apiClient } = await createRuntime();
    server.setFault('GET /guide', { type: 'refuse' });

    await expect(apiClient.get('/guide')).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('sends no request while the device is offline', async () => {
    const { apiClient, services } = await createRuntime();
    services.networkMonitor.setIsOnline(false);

    await expect(apiClient.get('/guide')).rejects.toMatchObject({ code: 'offline' });
    expect(server.getRequests()).toEqual([]);
  });

  it('times out after 15 s and not before', async () => {
    const { apiClient } = await createRuntime();
    server.setFault('GET /guide', { type: 'hang' });
    jest.useFakeTimers();
    const onError = jest.fn();
    const request = apiClient.get('/guide').catch(onError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await request;

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('ends the session when the response is 401', async () => {
    const { apiClient, sessionStore, services } = await createRuntime({
      signedInAs: createProfile(),
    });
    server.store.emailsByToken.clear();

    await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });

    expect(sessionStore.getState()).toMatchObject({ token: null, profile: null, hasExpired: true });
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('drops a late response to the previous account', async () => {
    const { apiClient, sessionStore } = await createRuntime({ signedInAs: createProfile() });
    server.setFault('GET /me', { type: 'hold_response' });
    const request = apiClient.get('/me');
    await waitForRequest('GET /me');

    await sessionStore.getState().startSession(createAuthResult(createProfile()));
    server.releaseRequests();

    await expect(request).rejects.toMatchObject({ code: 'session_changed' });
  });

  it('keeps the current session when a late 401 answers the previous account', async () => {
    const { apiClient, sessionStore } = await createRuntime({ signedInAs: createProfile() });
    server.setFault('GET /me', { type: 'hang' });
    const request = apiClient.get('/me');
    await waitForRequest('GET /me');
    server.store.emailsByToken.clear();
    const nextSession = createAuthResult(createProfile());

    await sessionStore.getState().startSession(nextSession);
    server.releaseRequests();

    await expect(request).rejects.toMatchObject({ code: 'session_changed' });
    expect(sessionStore.getState().token).toBe(nextSession.token);
  });
});
