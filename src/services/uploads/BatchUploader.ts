import type { ApiClient } from '@/services/api/client';
import { ApiError, hasErrorCode } from '@/services/api/errors';
import type { Spotting } from '@/services/api/types';
import type { LocalQueueItem } from './queueItem';
import type { QueueStorage } from './QueueStorage';
import { findItem, removeItem, replaceItem, type QueueStore } from './queueStore';
import { uploadSpotting } from './uploadSpotting';

export interface BatchResult {
  uploadedCount: number;
  failedCount: number;
  /** The error that ended the batch early. It raised no item's `attempts`. */
  interruption: ApiError | null;
}

export interface UploaderDependencies {
  client: ApiClient;
  getIsOnline(): boolean;
  onUploaded(spotting: Spotting): void;
  onBatchEnded(result: BatchResult): void;
}

/** Uploads the scheduled items one at a time. */
export class BatchUploader {
  private waitingIds: string[] = [];
  private activeUpload: { spottingId: string; abortController: AbortController } | null = null;
  private runningBatch: Promise<void> | null = null;

  constructor(
    private readonly store: QueueStore,
    private readonly storage: QueueStorage,
    private readonly dependencies: UploaderDependencies
  ) {}

  /** Adds the ids to the running batch, or starts one. Resolves when the batch ends. */
  scheduleUploads(spottingIds: string[]): Promise<void> {
    const newIds = spottingIds.filter(id => id !== this.activeUpload?.spottingId);
    this.waitingIds = [...new Set([...this.waitingIds, ...newIds])];
    if (!this.runningBatch && this.waitingIds.length > 0) {
      this.runningBatch = this.runBatch();
    }
    return this.runningBatch ?? Promise.resolve();
  }

  cancelUpload(spottingId: string): void {
    this.waitingIds = this.waitingIds.filter(id => id !== spottingId);
    if (this.activeUpload?.spottingId === spottingId) {
      this.activeUpload.abortController.abort();
    }
  }

  cancelBatch(): void {
    this.waitingIds = [];
    this.activeUpload?.abortController.abort();
  }

  private async runBatch(): Promise<void> {
    const result: BatchResult = { uploadedCount: 0, failedCount: 0, interruption: null };
    for (let id = this.waitingIds.shift(); id !== undefined; id = this.waitingIds.shift()) {
      await this.uploadItem(id, result);
    }
    this.runningBatch = null;
    this.store.setState({ progress: null });
    this.dependencies.onBatchEnded(result);
  }

  private async uploadItem(spottingId: string, result: BatchResult): Promise<void> {
    const queuedItem = findItem(this.store.getState(), spottingId);
    if (!queuedItem) {
      return;
    }
    const item = { ...queuedItem, lastTriedAt: new Date().toISOString() };
    const abortController = new AbortController();
    this.activeUpload = { spottingId, abortController };
    this.reportProgress(spottingId, 0, result);
    try {
      await this.updateItem({ ...item, state: 'uploading' });
      const spotting = await uploadSpotting(item, {
        client: this.dependencies.client,
        abortController,
        createMediaForm: () => this.storage.createMediaForm(spottingId),
        onProgress: fraction => this.reportProgress(spottingId, fraction, result),
      });
      await this.completeUpload(spotting, result);
    } catch (error) {
      await this.updateItem(this.recordFailure(item, error, result));
    }
    this.activeUpload = null;
  }

  private async completeUpload(spotting: Spotting, result: BatchResult): Promise<void> {
    if (!findItem(this.store.getState(), spotting.id)) {
      return;
    }
    result.uploadedCount += 1;
    this.dependencies.onUploaded(spotting);
    removeItem(this.store, spotting.id);
    // An entry that cannot be removed is pending after the next launch, and replays harmlessly.
    await Promise.allSettled([this.storage.removeEntry(spotting.id)]);
  }

  /** Returns the item's next value, which is unchanged unless the upload was really attempted. */
  private recordFailure(item: LocalQueueItem, error: unknown, result: BatchResult): LocalQueueItem {
    if (hasErrorCode(error, 'cancelled', 'session_changed', 'unauthorized')) {
      return item;
    }
    result.interruption = this.getInterruption(error);
    if (result.interruption) {
      this.waitingIds = [];
      return item;
    }
    result.failedCount += 1;
    const lastError = error instanceof ApiError ? error.code : 'file_unreadable';
    return { ...item, state: 'upload_failed', attempts: item.attempts + 1, lastError };
  }

  private getInterruption(error: unknown): ApiError | null {
    if (error instanceof ApiError && hasErrorCode(error, 'offline', 'rate_limited')) {
      return error;
    }
    if (hasErrorCode(error, 'unreachable', 'timeout') && !this.dependencies.getIsOnline()) {
      return new ApiError('offline', 'device went offline during the upload');
    }
    return null;
  }

  /** Ignores a failed write: on a full disk, uploading is what frees the space. */
  private async updateItem(item: LocalQueueItem): Promise<void> {
    if (findItem(this.store.getState(), item.spottingId)) {
      replaceItem(this.store, item);
      await Promise.allSettled([this.storage.writeEntry(item)]);
    }
  }

  private reportProgress(
    activeSpottingId: string,
    activeFraction: number,
    result: BatchResult
  ): void {
    const completedCount = result.uploadedCount + result.failedCount;
    const totalCount = completedCount + 1 + this.waitingIds.length;
    this.store.setState({
      progress: { completedCount, totalCount, activeSpottingId, activeFraction },
    });
  }
}
