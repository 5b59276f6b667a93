import type { FileStorage } from '@/services/types';
import { useDeviceStore } from '../device/deviceStore';
import { readBlob } from './blobs';

/** Keeps files in the origin's private file system, so that they survive a reload. */
export async function createFileStorage(): Promise<FileStorage> {
  const directory = await navigator.storage.getDirectory();
  // `getFileUri` is synchronous, so every stored file has an object URL from the start.
  const urisByFileName = new Map<string, string>();

  async function readFile(fileName: string): Promise<Blob> {
    const file = await (await directory.getFileHandle(fileName)).getFile();
    return new Blob([await file.arrayBuffer()], { type: 'image/jpeg' });
  }

  for await (const fileName of directory.keys()) {
    urisByFileName.set(fileName, URL.createObjectURL(await readFile(fileName)));
  }

  return {
    async saveFile(sourceUri, fileName) {
      if (useDeviceStore.getState().isStorageFull) {
        throw new Error(`cannot write '${fileName}': no space left on device`);
      }
      const blob = await readBlob(sourceUri);
      const fileHandle = await directory.getFileHandle(fileName, { create: true });
      await blob.stream().pipeTo(await fileHandle.createWritable());
      urisByFileName.set(fileName, URL.createObjectURL(blob));
    },
    getFileUri: fileName => urisByFileName.get(fileName) ?? `blob:${window.origin}/${fileName}`,
    listFileNames: async () => [...urisByFileName.keys()],
    async deleteFile(fileName) {
      const uri = urisByFileName.get(fileName);
      if (uri) {
        urisByFileName.delete(fileName);
        URL.revokeObjectURL(uri);
        await directory.removeEntry(fileName);
      }
    },
    appendToForm: async (form, fieldName, fileName) =>
      form.append(fieldName, await readFile(fileName), fileName),
    readBytes: async uri => (await readBlob(uri)).arrayBuffer(),
  };
}
