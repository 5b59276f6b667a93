import { getAccountKey, listKeys, readEntry, writeEntry } from '@/services/storage/entries';
import type { AppServices } from '@/services/types';
import type { QueueEntry } from './queueItem';

/** Each name is also the field name in the media request. */
export const PHOTO_VARIANTS = ['image', 'thumb'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type PhotoUris = Record<PhotoVariant, string>;

export type StorageServices = Pick<AppServices, 'fileStorage' | 'keyValueStorage'>;

/** One account's queue on the device: one key and two files for each spotting. */
export class QueueStorage {
  private readonly keyPrefix: string;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: StorageServices,
    private readonly profileId: string
  ) {
    this.keyPrefix = getAccountKey(profileId, 'uploads/');
  }

  /** Skips an unreadable entry and keeps its files, so that it cannot block the other entries. */
  async readEntries(): Promise<QueueEntry[]> {
    const spottingIds = await this.listSpottingIds();
    const entries = await Promise.all(
      spottingIds.map(spottingId =>
        readEntry<QueueEntry>(this.services.keyValueStorage, this.keyPrefix + spottingId).catch(
          () => null
        )
      )
    );
    return entries.filter(entry => entry !== null);
  }

  writeEntry(entry: QueueEntry): Promise<void> {
    const key = this.keyPrefix + entry.spottingId;
    return this.serializeWrite(() => writeEntry(this.services.keyValueStorage, key, entry));
  }

  /** Removes the entry before the files, so that no entry ever lacks its photo. */
  async removeEntry(spottingId: string): Promise<void> {
    const key = this.keyPrefix + spottingId;
    await this.serializeWrite(() => this.services.keyValueStorage.removeItem(key));
    await this.deleteFiles(spottingId);
  }

  /** On a full disk the entry is removed with no tombstone, so that deleting still frees space. */
  async writeTombstone(spottingId: string): Promise<void> {
    try {
      await this.writeEntry({ spottingId, state: 'deleted' });
    } catch {
      return this.removeEntry(spottingId);
    }
    await this.deleteFiles(spottingId);
  }

  /** Writes the files before the entry. After a failure, neither is left. */
  async addEntry(entry: QueueEntry, photoUris: PhotoUris): Promise<void> {
    try {
      for (const variant of PHOTO_VARIANTS) {
        const fileName = this.getFileName(entry.spottingId, variant);
        await this.services.fileStorage.saveFile(photoUris[variant], fileName);
      }
      await this.writeEntry(entry);
    } catch (error) {
      await this.deleteFiles(entry.spottingId);
      throw error;
    }
  }

  getFileUri(spottingId: string, variant: PhotoVariant): string {
    return this.services.fileStorage.getFileUri(this.getFileName(spottingId, variant));
  }

  async createMediaForm(spottingId: string): Promise<FormData> {
    const form = new FormData();
    for (const variant of PHOTO_VARIANTS) {
      const fileName = this.getFileName(spottingId, variant);
      await this.services.fileStorage.appendToForm(form, variant, fileName);
    }
    return form;
  }

  /** Deletes this account's files that have no entry, which an interrupted write leaves. */
  async deleteOrphanFiles(): Promise<void> {
    const { fileStorage } = this.services;
    const referencedNames = new Set(
      (await this.listSpottingIds()).flatMap(spottingId =>
        PHOTO_VARIANTS.map(variant => this.getFileName(spottingId, variant))
      )
    );
    const orphanNames = (await fileStorage.listFileNames()).filter(
      name => name.startsWith(`${this.profileId}_`) && !referencedNames.has(name)
    );
    await Promise.allSettled(orphanNames.map(name => fileStorage.deleteFile(name)));
  }

  async clear(): Promise<void> {
    const spottingIds = await this.listSpottingIds();
    await Promise.all(spottingIds.map(spottingId => this.removeEntry(spottingId)));
    await this.deleteOrphanFiles();
  }

  /** Never rejects: `deleteOrphanFiles` removes a file that is left behind. */
  private async deleteFiles(spottingId: string): Promise<void> {
    const fileNames = PHOTO_VARIANTS.map(variant => this.getFileName(spottingId, variant));
    await Promise.allSettled(fileNames.map(name => this.services.fileStorage.deleteFile(name)));
  }

  private getFileName(spottingId: string, variant: PhotoVariant): string {
    return `${this.profileId}_${spottingId}_${variant}.jpg`;
  }

  private async listSpottingIds(): Promise<string[]> {
    const keys = await listKeys(this.services.keyValueStorage, this.keyPrefix);
    return keys.map(key => key.slice(this.keyPrefix.length));
  }

  /** Applies writes in call order, so that a slow update cannot restore a removed entry. */
  private serializeWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = Promise.allSettled([result]);
    return result;
  }
}
