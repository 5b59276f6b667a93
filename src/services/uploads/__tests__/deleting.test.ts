import { server } from 'dev/testing';
import {
  DELETE_ROUTE,
  getPublishedIds,
  launchQueue,
  MEDIA_ROUTE,
  PUT_ROUTE,
  waitForRequests,
  waitUntil,
} from './fixtures';

async function launchWithLostMediaResponse() {
  const launch = await launchQueue();
  const spottingId = await launch.saveSpotting();
  server.setFault(MEDIA_ROUTE, { type: 'lose_response', count: 1 });
  await launch.queue.uploadPendingSpottings();
  return { ...launch, spottingId };
}

describe('deleting a queued item', () => {
  it('removes its files and makes no request when it was never sent', async () => {
    const { queue, services, saveSpotting } = await launchQueue();

    await queue.deleteItem(await saveSpotting());
    await queue.sendTombstones();

    expect(await services.fileStorage.listFileNames()).toEqual([]);
    expect(server.getRequests()).toEqual([]);
  });

  it('takes it out of a running batch', async () => {
    const { queue, saveSpotting } = await launchQueue();
    const keptId = await saveSpotting();
    const deletedId = await saveSpotting();
    server.setFault(PUT_ROUTE, { type: 'hang', count: 1 });
    const batch = queue.uploadPendingSpottings();
    await waitForRequests(PUT_ROUTE);

    await queue.deleteItem(deletedId);
    server.releaseRequests();
    await batch;

    expect(getPublishedIds()).toEqual([keptId]);
  });

  it('removes it from the backend during its own upload, and the next one succeeds', async () => {
    const { queue, saveSpotting, getItems } = await launchQueue();
    const deletedId = await saveSpotting();
    const keptId = await saveSpotting();
    server.setFault(MEDIA_ROUTE, { type: 'hold_response', count: 1 });
    const batch = queue.uploadPendingSpottings();
    await waitUntil(() => getPublishedIds().includes(deletedId));

    await queue.deleteItem(deletedId);
    await batch;
    await queue.sendTombstones();

    expect(getPublishedIds()).toEqual([keptId]);
    expect(getItems()).toEqual([]);
  });

  it('offline, after a lost media response, removes it from the backend on reconnect', async () => {
    const { queue, services, spottingId } = await launchWithLostMediaResponse();
    services.networkMonitor.setIsOnline(false);
    await queue.deleteItem(spottingId);
    expect(getPublishedIds()).toEqual([spottingId]);

    services.networkMonitor.setIsOnline(true);
    await waitUntil(() => queue.store.getState().tombstoneIds.length === 0);

    expect(getPublishedIds()).toEqual([]);
  });

  it('sends a DELETE that failed again at the next launch', async () => {
    const { profile, queue, services, spottingId } = await launchWithLostMediaResponse();
    server.setFault(DELETE_ROUTE, { type: 'fail', status: 500, count: 1 });
    await queue.deleteItem(spottingId);
    await waitForRequests(DELETE_ROUTE);

    const relaunch = await launchQueue(profile, services);
    await waitUntil(() => relaunch.queue.store.getState().tombstoneIds.length === 0);

    expect(getPublishedIds()).toEqual([]);
  });

  it('frees its files on a full disk', async () => {
    const { queue, services, spottingId } = await launchWithLostMediaResponse();
    services.keyValueStorage.isDiskFull = true;

    await queue.deleteItem(spottingId);

    expect(await services.fileStorage.listFileNames()).toEqual([]);
  });
});

describe('saveAsNewSpotting', () => {
  it('replaces a failed item with one that the backend stores once', async () => {
    const { queue, spottingId } = await launchWithLostMediaResponse();

    const newSpottingId = await queue.saveAsNewSpotting(spottingId);
    await queue.uploadPendingSpottings();
    await queue.sendTombstones();

    expect(getPublishedIds()).toEqual([newSpottingId]);
  });
});
