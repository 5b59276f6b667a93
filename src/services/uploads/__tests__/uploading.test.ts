import { readdirSync } from 'node:fs';
import { REQUEST_TIMEOUT_MS } from '@/config/constants';
import { MAX_UPLOAD_ATTEMPTS } from '@/services/uploads/queueItem';
import { createVotes, server } from 'dev/testing';
import { getPublishedIds, launchQueue, MEDIA_ROUTE, PUT_ROUTE, waitForRequests } from './fixtures';

describe('uploading', () => {
  it('publishes a pending item and removes it from the device', async () => {
    const { queue, services, saveSpotting, getItems } = await launchQueue();
    const spottingId = await saveSpotting();

    await queue.uploadPendingSpottings();

    expect(getPublishedIds()).toEqual([spottingId]);
    expect(getItems()).toEqual([]);
    expect(await services.fileStorage.listFileNames()).toEqual([]);
  });

  it('stores one row and one image pair when both responses are lost', async () => {
    const { queue, saveSpotting, getItems } = await launchQueue();
    await saveSpotting();
    server.setFault(PUT_ROUTE, { type: 'lose_response', count: 1 });
    server.setFault(MEDIA_ROUTE, { type: 'lose_response', count: 1 });

    await queue.uploadPendingSpottings();
    await queue.retryFailedSpottings();
    await queue.retryFailedSpottings();

    expect(getItems()).toEqual([]);
    expect(server.store.spottings).toHaveLength(1);
    expect(readdirSync(server.store.mediaDirectory)).toHaveLength(2);
  });

  it('sends each item once when "Upload pending" is tapped five times', async () => {
    const { queue, saveSpotting } = await launchQueue();
    await Promise.all([saveSpotting(), saveSpotting()]);

    await Promise.all(Array.from({ length: 5 }, () => queue.uploadPendingSpottings()));

    expect(server.getRequests(PUT_ROUTE)).toHaveLength(2);
    expect(server.getRequests(MEDIA_ROUTE)).toHaveLength(2);
  });

  it('fails an unanswered media request at its timeout and uploads the next item', async () => {
    const { queue, saveSpotting, getItems } = await launchQueue();
    const stalledId = await saveSpotting();
    const nextId = await saveSpotting();
    server.setFault(MEDIA_ROUTE, { type: 'hang', count: 1 });
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
    });

    const batch = queue.uploadPendingSpottings();
    await waitForRequests(MEDIA_ROUTE);
    // The second period follows the last progress event, which axios delays with a timer.
    jest.advanceTimersByTime(2 * REQUEST_TIMEOUT_MS);
    await batch;

    expect(getItems()).toMatchObject([
      { spottingId: stalledId, attempts: 1, lastError: 'timeout' },
    ]);
    expect(getPublishedIds()).toEqual([nextId]);
  });

  it('skips an item in "Retry failed" after MAX_UPLOAD_ATTEMPTS', async () => {
    const { queue, saveSpotting, getItems } = await launchQueue();
    await saveSpotting();
    server.setFault(MEDIA_ROUTE, { type: 'fail', status: 500 });

    await queue.uploadPendingSpottings();
    for (let index = 0; index < 2 * MAX_UPLOAD_ATTEMPTS; index += 1) {
      await queue.retryFailedSpottings();
    }

    expect(getItems()).toMatchObject([{ state: 'upload_failed', attempts: MAX_UPLOAD_ATTEMPTS }]);
  });

  it('pauses the batch on a 429 without counting an attempt', async () => {
    const { queue, runtime, saveSpotting, getItems } = await launchQueue();
    await Promise.all([saveSpotting(), saveSpotting()]);
    server.setFault(PUT_ROUTE, { type: 'fail', status: 429, retryAfterSeconds: 120 });

    await queue.uploadPendingSpottings();

    expect(server.getRequests(PUT_ROUTE)).toHaveLength(1);
    expect(getItems()).toMatchObject(Array(2).fill({ state: 'pending_upload', attempts: 0 }));
    expect(runtime.toastStore.getState().toast?.message).toMatch(/^Upload paused.*2 minutes/);
  });

  it('counts no attempt when the device goes offline during a request', async () => {
    const { queue, services, saveSpotting, getItems } = await launchQueue();
    await saveSpotting();
    server.setFault(PUT_ROUTE, { type: 'hang' });

    const batch = queue.uploadPendingSpottings();
    await waitForRequests(PUT_ROUTE);
    services.networkMonitor.setIsOnline(false);
    server.releaseRequests();
    await batch;

    expect(getItems()).toMatchObject([{ state: 'pending_upload', attempts: 0 }]);
  });

  it('uploads on a full disk', async () => {
    const { queue, services, saveSpotting } = await launchQueue();
    const spottingId = await saveSpotting();
    services.keyValueStorage.isDiskFull = true;

    await queue.uploadPendingSpottings();

    expect(getPublishedIds()).toEqual([spottingId]);
  });
});

describe('a type changed after the media response was lost', () => {
  async function changeTypeAfterLostResponse() {
    const launch = await launchQueue();
    const spottingId = await launch.saveSpotting({ typeId: 'cumulus' });
    server.setFault(MEDIA_ROUTE, { type: 'lose_response', count: 1 });
    await launch.queue.uploadPendingSpottings();
    await launch.queue.changeType(spottingId, 'congestus');
    return launch;
  }

  it('reaches the backend with the retry', async () => {
    const { queue } = await changeTypeAfterLostResponse();

    await queue.retryFailedSpottings();

    expect(server.store.spottings).toMatchObject([{ typeId: 'congestus' }]);
  });

  it('is dropped, and the upload completes, once someone has voted', async () => {
    const { queue, getItems } = await changeTypeAfterLostResponse();
    createVotes(server.store.spottings[0]!, { agree: 1 });

    await queue.retryFailedSpottings();

    expect(server.store.spottings).toMatchObject([{ typeId: 'cumulus' }]);
    expect(getItems()).toEqual([]);
  });
});
