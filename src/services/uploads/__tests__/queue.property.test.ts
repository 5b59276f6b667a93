import * as fc from 'fast-check';
import { server } from 'dev/testing';
import { DELETE_ROUTE, enqueueSpotting, MEDIA_ROUTE, PUT_ROUTE } from './fixtures';
import { SimulatedPhone } from './SimulatedPhone';

const faultArbitrary = fc.oneof(
  { arbitrary: fc.constant({ type: 'lose_response' }), weight: 2 },
  fc.constantFrom({ type: 'refuse' }, { type: 'fail', status: 500 }, { type: 'fail', status: 429 })
);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'upload',
    'upload',
    'delete',
    'delete_in_upload',
    'relaunch'
  ),
  itemIndex: fc.nat(3),
  isOnline: fc.constantFrom(true, true, true, false),
  putFault: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, faultArbitrary),
  mediaFault: fc.oneof(fc.constant(null), { arbitrary: faultArbitrary, weight: 4 }),
  deleteFault: fc.oneof(fc.constant(null), faultArbitrary),
  crashCallCount: fc.oneof(
    { arbitrary: fc.constant(null), weight: 2 },
    fc.integer({ min: 1, max: 8 })
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the user was told. An operation that a crash cut short promises nothing. */
interface Expectations {
  savedIds: Set<string>;
  deletedIds: Set<string>;
}

async function runStep(phone: SimulatedPhone, step: Step, expected: Expectations): Promise<void> {
  const { queue } = phone;
  const { items } = queue.store.getState();
  const targetId = items[step.itemIndex % items.length]?.spottingId;

  async function deleteTarget(): Promise<void> {
    const isQueued = queue.store.getState().items.some(item => item.spottingId === targetId);
    if (targetId && isQueued) {
      expected.savedIds.delete(targetId);
      await queue.deleteItem(targetId);
      expected.deletedIds.add(targetId);
    }
  }

  const uploadAll = () =>
    Promise.all([queue.uploadPendingSpottings(), queue.retryFailedSpottings()]);
  const operationsByAction = {
    save: async () => expected.savedIds.add(await enqueueSpotting(queue, phone.services)),
    upload: uploadAll,
    delete: deleteTarget,
    async delete_in_upload() {
      const progressed = Promise.withResolvers<void>();
      const unsubscribe = queue.store.subscribe(
        ({ progress }) => progress?.activeFraction && progressed.resolve()
      );
      const batch = uploadAll();
      await Promise.race([progressed.promise, batch]);
      unsubscribe();
      await Promise.all([deleteTarget(), batch]);
    },
  };

  phone.isOnline = step.isOnline;
  server.clearFaults();
  for (const [route, fault] of [
    [PUT_ROUTE, step.putFault],
    [MEDIA_ROUTE, step.mediaFault],
    [DELETE_ROUTE, step.deleteFault],
  ] as const) {
    if (fault) {
      server.setFault(route, { ...fault, count: 1 });
    }
  }
  if (step.action === 'relaunch') {
    await phone.relaunchApp();
  } else {
    await phone.runOperation(operationsByAction[step.action], step.crashCallCount);
  }
}

function countPublished(spottingId: string): number {
  return server.store.spottings.filter(
    ({ id, state }) => id === spottingId && state !== 'uploading'
  ).length;
}

describe('the upload queue under random faults, crashes and deletions', () => {
  it('leaves each saved spotting on the backend once or on the device, and no deleted one', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 16, maxLength: 24 }),
      async steps => {
        const phone = new SimulatedPhone();
        const expected: Expectations = { savedIds: new Set(), deletedIds: new Set() };
        await phone.relaunchApp();
        for (const step of steps) {
          await runStep(phone, step, expected);
        }

        server.clearFaults();
        phone.isOnline = true;
        await phone.relaunchApp();
        await phone.queue.uploadPendingSpottings();
        await phone.queue.retryFailedSpottings();

        const queuedIds = phone.queue.store.getState().items.map(item => item.spottingId);
        for (const spottingId of expected.savedIds) {
          expect(queuedIds.includes(spottingId) || countPublished(spottingId) === 1).toBe(true);
        }
        for (const spottingId of expected.deletedIds) {
          expect(queuedIds).not.toContain(spottingId);
          expect(countPublished(spottingId)).toBe(0);
        }
        expect(await phone.services.fileStorage.listFileNames()).toHaveLength(2 * queuedIds.length);
      }
    );

    await fc.assert(property, { seed: 58, numRuns: 50 });
  });
});
