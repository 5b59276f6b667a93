import { v4 as createUuid } from 'uuid';
import { deleteSpotting } from '@/services/api/spottings';
import type { SpottingInput } from '@/services/api/types';
import { BatchUploader, type UploaderDependencies } from './BatchUploader';
import { createQueueItem, isPending, isRetryable, type LocalQueueItem } from './queueItem';
import type { PhotoUris, PhotoVariant, QueueStorage } from './QueueStorage';
import {
  createQueueStore,
  findItem,
  removeItem,
  replaceItem,
  restoreQueueState,
} from './queueStore';

export interface QueueDependencies extends UploaderDependencies {
  /** False once the queue's account has signed out, when the client holds no token of its own. */
  getIsSignedIn(): boolean;
  onTombstoneSent(spottingId: string): void;
}

/** One account's spottings that are still on the device. It never starts an upload by itself. */
export class UploadQueue {
  readonly store = createQueueStore();
  private readonly uploader: BatchUploader;
  private readonly loading: Promise<void>;

  constructor(
    private readonly storage: QueueStorage,
    private readonly dependencies: QueueDependencies
  ) {
    this.uploader = new BatchUploader(this.store, storage, dependencies);
    this.loading = this.loadEntries();
  }

  /** Resolves to the new spotting's id once the photo and its entry are stored. */
  async enqueueSpotting(input: SpottingInput, photoUris: PhotoUris): Promise<string> {
    await this.loading;
    const item = createQueueItem(createUuid(), input);
    await this.storage.addEntry(item, photoUris);
    this.store.setState(({ items }) => ({ items: [item, ...items] }));
    return item.spottingId;
  }

  uploadSpotting(spottingId: string): Promise<void> {
    return this.uploadItems(
      item => item.spottingId === spottingId && (isPending(item) || isRetryable(item))
    );
  }

  uploadPendingSpottings(): Promise<void> {
    return this.uploadItems(isPending);
  }

  retryFailedSpottings(): Promise<void> {
    return this.uploadItems(isRetryable);
  }

  /** The active item returns to its previous state, with no attempt counted. */
  cancelUploads(): void {
    this.uploader.cancelBatch();
  }

  async changeType(spottingId: string, typeId: string): Promise<void> {
    const item = this.getIdleItem(spottingId);
    const changedItem = { ...item, input: { ...item.input, typeId } };
    replaceItem(this.store, changedItem);
    try {
      await this.storage.writeEntry(changedItem);
    } catch (error) {
      replaceItem(this.store, item);
      throw error;
    }
  }

  /** Copies the item under a new id with no attempts, then deletes the original. */
  async saveAsNewSpotting(spottingId: string): Promise<string> {
    const newSpottingId = await this.enqueueSpotting(this.getIdleItem(spottingId).input, {
      image: this.getPhotoUri(spottingId, 'image'),
      thumb: this.getPhotoUri(spottingId, 'thumb'),
    });
    await this.deleteItem(spottingId);
    return newSpottingId;
  }

  /** Works offline. Resolves without waiting for the backend. */
  async deleteItem(spottingId: string): Promise<void> {
    const item = findItem(this.store.getState(), spottingId);
    if (!item) {
      return;
    }
    this.uploader.cancelUpload(spottingId);
    removeItem(this.store, spottingId);
    if (item.lastTriedAt === null) {
      await this.storage.removeEntry(spottingId);
      return;
    }
    this.store.setState(({ tombstoneIds }) => ({ tombstoneIds: [...tombstoneIds, spottingId] }));
    await this.storage.writeTombstone(spottingId);
    this.sendTombstone(spottingId);
  }

  async sendTombstones(): Promise<void> {
    await this.loading;
    for (const spottingId of this.store.getState().tombstoneIds) {
      await this.sendTombstone(spottingId);
    }
  }

  getPhotoUri(spottingId: string, variant: PhotoVariant): string {
    return this.storage.getFileUri(spottingId, variant);
  }

  async clear(): Promise<void> {
    await this.loading;
    this.cancelUploads();
    this.store.setState({ items: [], tombstoneIds: [] });
    await this.storage.clear();
  }

  private async loadEntries(): Promise<void> {
    this.store.setState(restoreQueueState(await this.storage.readEntries()));
    await Promise.allSettled([this.storage.deleteOrphanFiles()]);
  }

  private async uploadItems(predicate: (item: LocalQueueItem) => boolean): Promise<void> {
    await this.loading;
    if (this.dependencies.getIsSignedIn()) {
      const items = this.store.getState().items.filter(predicate).reverse();
      await this.uploader.scheduleUploads(items.map(item => item.spottingId));
    }
  }

  private async sendTombstone(spottingId: string): Promise<void> {
    if (!this.dependencies.getIsSignedIn()) {
      return;
    }
    try {
      await deleteSpotting(this.dependencies.client, spottingId);
      await this.storage.removeEntry(spottingId);
    } catch {
      // The tombstone stays for the next reconnect, return to the foreground or launch.
      return;
    }
    this.dependencies.onTombstoneSent(spottingId);
    this.store.setState(({ tombstoneIds }) => ({
      tombstoneIds: tombstoneIds.filter(id => id !== spottingId),
    }));
  }

  private getIdleItem(spottingId: string): LocalQueueItem {
    const item = findItem(this.store.getState(), spottingId);
    if (!item || item.state === 'uploading') {
      throw new Error(`spotting ${spottingId} is uploading or no longer queued`);
    }
    return item;
  }
}
