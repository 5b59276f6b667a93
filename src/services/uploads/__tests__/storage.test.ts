import { createAuthResult, createProfile, server } from 'dev/testing';
import { spottingKeys } from '@/services/collection/cache';
import {
  getPublishedIds,
  launchQueue,
  MEDIA_ROUTE,
  PUT_ROUTE,
  waitForRequests,
  waitUntil,
} from './fixtures';

describe('the stored queue', () => {
  it('returns an item that was uploading to pending at launch, and sends nothing', async () => {
    const { profile, queue, services, saveSpotting } = await launchQueue();
    await saveSpotting();
    server.setFault(PUT_ROUTE, { type: 'hang' });
    queue.uploadPendingSpottings();
    await waitForRequests(PUT_ROUTE);

    const relaunch = await launchQueue(profile, services);
    await relaunch.queue.sendTombstones();

    expect(relaunch.getItems()).toMatchObject([{ state: 'pending_upload', attempts: 0 }]);
    expect(server.getRequests()).toHaveLength(1);
  });

  it('uploads nothing on reconnect', async () => {
    const { queue, services, saveSpotting } = await launchQueue();
    services.networkMonitor.setIsOnline(false);
    await saveSpotting();

    services.networkMonitor.setIsOnline(true);
    await queue.sendTombstones();

    expect(queue.store.getState()).toMatchObject({
      progress: null,
      items: [{ lastTriedAt: null }],
    });
  });

  it('finds the files after the documents directory moves and the cache is emptied', async () => {
    const { profile, services, saveSpotting } = await launchQueue();
    const spottingId = await saveSpotting();
    services.fileStorage.moveDocumentsDirectory();
    services.fileStorage.clearCacheDirectory();

    const { queue } = await launchQueue(profile, services);
    expect(services.fileStorage.readFile(queue.getPhotoUri(spottingId, 'thumb'))).toBeDefined();
    await queue.uploadPendingSpottings();

    expect(getPublishedIds()).toEqual([spottingId]);
  });

  it.each(['fileStorage', 'keyValueStorage'] as const)(
    'leaves no entry and no file when %s is full',
    async storageName => {
      const { profile, services, saveSpotting } = await launchQueue();
      services[storageName].isDiskFull = true;

      await expect(saveSpotting()).rejects.toThrow('ENOSPC');

      services[storageName].isDiskFull = false;
      expect(await services.fileStorage.listFileNames()).toEqual([]);
      expect((await launchQueue(profile, services)).getItems()).toEqual([]);
    }
  );

  it('opens an entry in storage format 1', async () => {
    const { profile, services } = await launchQueue();
    const spottingId = '6f1c1f0e-5c58-4d0b-9d0a-0f6f1a2b3c4d';
    await services.keyValueStorage.setItem(
      `account/${profile.id}/uploads/${spottingId}`,
      `{"version":1,"value":{"spottingId":"${spottingId}","state":"pending_upload","attempts":0,` +
        '"lastError":null,"lastTriedAt":null,"createdAt":"2026-06-01T13:21:00.000Z",' +
        '"input":{"typeId":"cumulus","takenAt":"2026-06-01T14:20:00+01:00","country":"IE"}}}'
    );
    for (const suffix of ['image.jpg', 'thumb.jpg']) {
      const sourceUri = services.fileStorage.writeCacheFile();
      await services.fileStorage.saveFile(sourceUri, `${profile.id}_${spottingId}_${suffix}`);
    }

    await (await launchQueue(profile, services)).queue.uploadPendingSpottings();

    expect(getPublishedIds()).toEqual([spottingId]);
  });

  it('loads the other entries, and keeps every photo, when one entry is damaged', async () => {
    const { profile, services, saveSpotting } = await launchQueue();
    const damagedId = await saveSpotting();
    const intactId = await saveSpotting();
    await services.keyValueStorage.setItem(`account/${profile.id}/uploads/${damagedId}`, '{"ver');

    const { queue, getItems } = await launchQueue(profile, services);
    await queue.sendTombstones();

    expect(getItems()).toMatchObject([{ spottingId: intactId }]);
    expect(await services.fileStorage.listFileNames()).toHaveLength(4);
  });
});

describe('accounts', () => {
  it('keeps pending items through a sign-out', async () => {
    const { profile, runtime, services, saveSpotting } = await launchQueue();
    const spottingId = await saveSpotting();

    await runtime.sessionStore.getState().endSession();

    expect((await launchQueue(profile, services)).getItems()).toMatchObject([{ spottingId }]);
  });

  it('keeps pending items through a 401, with no attempt counted', async () => {
    const { profile, queue, services, saveSpotting } = await launchQueue();
    await Promise.all([saveSpotting(), saveSpotting()]);
    server.store.emailsByToken.clear();

    await queue.uploadPendingSpottings();

    const { getItems } = await launchQueue(profile, services);
    expect(getItems()).toMatchObject(Array(2).fill({ state: 'pending_upload', attempts: 0 }));
  });

  it("gives the next account nothing of the first one's late response or items", async () => {
    const { queue, runtime, saveSpotting } = await launchQueue();
    const { sessionStore, queryClient, toastStore, uploadQueues } = runtime;
    await Promise.all([saveSpotting(), saveSpotting()]);
    server.setFault(MEDIA_ROUTE, { type: 'hold_response' });
    const batch = queue.uploadPendingSpottings();
    await waitUntil(() => getPublishedIds().length === 1);
    const nextProfile = createProfile();
    const listKey = spottingKeys.list(nextProfile.id, {});
    const emptyList = { pages: [{ items: [], nextCursor: null }], pageParams: [undefined] };

    await sessionStore.getState().endSession();
    await sessionStore.getState().startSession(createAuthResult(nextProfile));
    queryClient.setQueryData(listKey, emptyList);
    server.releaseRequests();
    await batch;

    expect(queryClient.getQueryData(listKey)).toEqual(emptyList);
    expect(uploadQueues.getQueue(nextProfile.id).store.getState().items).toEqual([]);
    expect(toastStore.getState().toast).toBeNull();
    expect(server.getRequests(PUT_ROUTE)).toHaveLength(1);
  });

  it("clears one account's entries and files, and keeps another's", async () => {
    const first = await launchQueue();
    await first.saveSpotting();
    const second = await launchQueue(createProfile(), first.services);
    await second.saveSpotting();

    await second.runtime.uploadQueues.clearQueue(second.profile.id);

    expect((await launchQueue(second.profile, first.services)).getItems()).toEqual([]);
    expect(await first.services.fileStorage.listFileNames()).toEqual(
      Array(2).fill(expect.stringContaining(first.profile.id))
    );
  });
});
