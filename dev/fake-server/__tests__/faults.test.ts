import { waitFor } from '@testing-library/react-native';
import { createProfile, createRuntime, createSpotting, server } from 'dev/testing';

const DELETE_ROUTE = 'DELETE /spottings/:id';

async function createDeleteRequest() {
  const owner = createProfile();
  const spotting = createSpotting({ ownerId: owner.id });
  const { apiClient } = await createRuntime({ signedInAs: owner });
  return () => apiClient.delete(`/spottings/${spotting.id}`);
}

describe('faults', () => {
  it.each([
    [{ type: 'fail', status: 503 }, 'service_unavailable'],
    [{ type: 'refuse' }, 'unreachable'],
  ] as const)('%j rejects with %s and commits nothing', async (fault, expectedCode) => {
    const sendRequest = await createDeleteRequest();
    server.setFault(DELETE_ROUTE, fault);

    await expect(sendRequest()).rejects.toMatchObject({ code: expectedCode });

    expect(server.store.spottings).toHaveLength(1);
  });

  it('lose_response commits and closes the connection', async () => {
    const sendRequest = await createDeleteRequest();
    server.setFault(DELETE_ROUTE, { type: 'lose_response' });

    await expect(sendRequest()).rejects.toMatchObject({ code: 'unreachable' });

    expect(server.store.spottings).toEqual([]);
  });

  it('hang commits only after the release', async () => {
    const sendRequest = await createDeleteRequest();
    server.setFault(DELETE_ROUTE, { type: 'hang' });
    const request = sendRequest();
    await waitFor(() => expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1));
    expect(server.store.spottings).toHaveLength(1);

    server.releaseRequests();
    await request;

    expect(server.store.spottings).toEqual([]);
  });

  it('delay lets a later request overtake the delayed one', async () => {
    const sendRequest = await createDeleteRequest();
    server.setFault(DELETE_ROUTE, { type: 'delay', delayMs: 600_000, count: 1 });
    const delayedRequest = sendRequest().then(() => 'delayed');
    await waitFor(() => expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1));

    const winner = await Promise.race([delayedRequest, sendRequest().then(() => 'later')]);

    expect(winner).toBe('later');
  });

  it('leaves other routes unaffected', async () => {
    const sendRequest = await createDeleteRequest();
    server.setFault('GET /spottings/:id', { type: 'refuse' });

    await expect(sendRequest()).resolves.toMatchObject({ status: 204 });
  });

  it('can be set through the control route', async () => {
    const { apiClient } = await createRuntime();

    await apiClient.put('/_control/faults', {
      route: 'GET /guide',
      fault: { type: 'fail', status: 500 },
    });

    await expect(apiClient.get('/guide')).rejects.toMatchObject({ code: 'internal_error' });
  });
});
