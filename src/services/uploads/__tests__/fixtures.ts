import { setImmediate as waitForNextTask } from 'node:timers/promises';
import type { SpottingInput } from '@/services/api/types';
import type { UploadQueue } from '@/services/uploads/UploadQueue';
import { createProfile, createRuntime, server, type FakeServices } from 'dev/testing';
import type { RoutePattern } from 'dev/fake-server/faults';

export const PUT_ROUTE = 'PUT /spottings/:id';
export const MEDIA_ROUTE = 'POST /spottings/:id/media';
export const DELETE_ROUTE = 'DELETE /spottings/:id';

const DEFAULT_INPUT = { typeId: 'cumulus', takenAt: '2026-06-01T14:20:00+01:00', country: 'IE' };

/** Launches the runtime. With the `services` of an earlier launch, it relaunches on that phone. */
export async function launchQueue(profile = createProfile(), previousServices?: FakeServices) {
  const runtime = await createRuntime({ signedInAs: profile, services: previousServices });
  const { services } = runtime;
  const queue = runtime.uploadQueues.getQueue(profile.id);
  await waitUntil(() => queue.store.getState().isLoaded);
  return {
    profile,
    runtime,
    services,
    queue,
    getItems: () => queue.store.getState().items,
    saveSpotting: (input?: Partial<SpottingInput>) => enqueueSpotting(queue, services, input),
  };
}

export function enqueueSpotting(
  queue: UploadQueue,
  { fileStorage }: FakeServices,
  input?: Partial<SpottingInput>
): Promise<string> {
  const photoUris = { image: fileStorage.writeCacheFile(), thumb: fileStorage.writeCacheFile() };
  return queue.enqueueSpotting({ ...DEFAULT_INPUT, ...input }, photoUris);
}

/** Uses no timer, so it also works while Jest fakes them. */
export async function waitUntil(condition: () => boolean): Promise<void> {
  const deadlineMs = performance.now() + 15_000;
  while (!condition()) {
    if (performance.now() > deadlineMs) {
      throw new Error(`condition stayed false: ${condition}`);
    }
    await waitForNextTask();
  }
}

export function waitForRequests(route: RoutePattern, requestCount = 1): Promise<void> {
  return waitUntil(() => server.getRequests(route).length >= requestCount);
}

export function getPublishedIds(): string[] {
  return server.store.spottings.filter(({ state }) => state !== 'uploading').map(({ id }) => id);
}
