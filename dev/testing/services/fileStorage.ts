import type { FileStorage } from '@/services/types';
import type { Size } from '@/types/media';

const CACHE_DIRECTORY = 'file:///cache/';
/** The start-of-image and end-of-image markers: a JPEG with no segments. */
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export interface FakePhoto extends Size {
  bytes: Uint8Array;
}

/** An in-memory disk with a cache directory and a documents directory. */
export class FakeFileStorage implements FileStorage {
  /** While true, `saveFile` rejects. */
  isDiskFull = false;
  private readonly cacheFilesByUri = new Map<string, FakePhoto>();
  private readonly documentsByName = new Map<string, FakePhoto>();
  private documentsDirectoryIndex = 0;
  private cacheFileCount = 0;

  /** Returns the URI of the new file. */
  writeCacheFile(photo: Partial<FakePhoto> = {}): string {
    this.cacheFileCount += 1;
    const uri = `${CACHE_DIRECTORY}${this.cacheFileCount}.jpg`;
    this.cacheFilesByUri.set(uri, { width: 4032, height: 3024, bytes: EMPTY_JPEG, ...photo });
    return uri;
  }

  clearCacheDirectory(): void {
    this.cacheFilesByUri.clear();
  }

  /** Invalidates every URI that `getFileUri` has returned, as an iOS update does. */
  moveDocumentsDirectory(): void {
    this.documentsDirectoryIndex += 1;
  }

  /** Throws when `uri` names no file. */
  readFile(uri: string): FakePhoto {
    const file =
      this.cacheFilesByUri.get(uri) ??
      [...this.documentsByName].find(([fileName]) => this.getFileUri(fileName) === uri)?.[1];
    if (!file) {
      throw new Error(`ENOENT: ${uri} does not exist`);
    }
    return file;
  }

  saveFile = async (sourceUri: string, fileName: string): Promise<void> => {
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: no space left for ${fileName}`);
    }
    this.documentsByName.set(fileName, this.readFile(sourceUri));
  };

  getFileUri = (fileName: string): string =>
    `file:///container-${this.documentsDirectoryIndex}/Documents/${fileName}`;

  listFileNames = async (): Promise<string[]> => [...this.documentsByName.keys()];

  deleteFile = async (fileName: string): Promise<void> => {
    this.documentsByName.delete(fileName);
  };

  appendToForm = async (form: FormData, fieldName: string, fileName: string): Promise<void> => {
    const bytes = await this.readBytes(this.getFileUri(fileName));
    form.append(fieldName, new File([bytes], fileName, { type: 'image/jpeg' }));
  };

  readBytes = async (uri: string): Promise<ArrayBuffer> =>
    new Uint8Array(this.readFile(uri).bytes).buffer;
}
