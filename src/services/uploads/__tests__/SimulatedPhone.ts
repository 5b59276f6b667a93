import { createApiClient } from '@/services/api/client';
import { QueueStorage } from '@/services/uploads/QueueStorage';
import { UploadQueue } from '@/services/uploads/UploadQueue';
import { createAuthResult, createFakeServices, createProfile, server } from 'dev/testing';

/** One run of the app's process. After it is killed, its storage calls and requests never end. */
class AppProcess {
  /** Infinity until a crash is scheduled; the process is killed at 0. */
  remainingCallCount = Infinity;
  readonly killed = Promise.withResolvers<void>();

  get isAlive(): boolean {
    return this.remainingCallCount > 0;
  }

  guardService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name) => {
        const method = Reflect.get(target, name) as (...args: unknown[]) => unknown;
        return name === 'getFileUri'
          ? method
          : (...args: unknown[]) => this.runCall(() => method(...args));
      },
    });
  }

  runCall<Result>(call: () => Result): Result | Promise<never> {
    this.remainingCallCount -= 1;
    if (this.isAlive) {
      return call();
    }
    this.killed.resolve();
    return new Promise(() => {});
  }
}

/** A phone whose storage outlives the app, which can be killed between any two storage calls. */
export class SimulatedPhone {
  readonly profile = createProfile();
  readonly services = createFakeServices();
  isOnline = true;
  queue!: UploadQueue;
  private appProcess = new AppProcess();
  private readonly token = createAuthResult(this.profile).token;

  async relaunchApp(): Promise<void> {
    this.appProcess.remainingCallCount = 0;
    const appProcess = new AppProcess();
    const getIsOnline = () => this.isOnline;
    const client = createApiClient({
      apiUrl: server.url,
      getToken: () => this.token,
      getIsOnline,
      onUnauthorized: () => {},
    });
    client.interceptors.request.use(config => appProcess.runCall(() => config));
    const storageServices = {
      fileStorage: appProcess.guardService(this.services.fileStorage),
      keyValueStorage: appProcess.guardService(this.services.keyValueStorage),
    };
    this.appProcess = appProcess;
    this.queue = new UploadQueue(new QueueStorage(storageServices, this.profile.id), {
      client,
      getIsOnline,
      getIsSignedIn: () => true,
      onUploaded: () => {},
      onBatchEnded: () => {},
      onTombstoneSent: () => {},
    });
    await this.queue.sendTombstones();
  }

  /**
   * Runs `operation`, and kills and relaunches the app at its `crashCallCount`th storage call or
   * request. Resolves to whether the operation completed.
   */
  async runOperation(
    operation: () => Promise<unknown>,
    crashCallCount: number | null
  ): Promise<boolean> {
    const { appProcess } = this;
    appProcess.remainingCallCount = crashCallCount ?? Infinity;
    const isCompleted = await Promise.race([
      operation().then(() => true),
      appProcess.killed.promise.then(() => false),
    ]);
    if (appProcess.isAlive) {
      appProcess.remainingCallCount = Infinity;
    } else {
      await this.relaunchApp();
    }
    return isCompleted;
  }
}
