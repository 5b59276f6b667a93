import { Dirs, FileSystem } from 'react-native-file-access';
import type { FileStorage } from '@/services/types';
import { toFileUri } from './fileUri';

// The OS never evicts the documents directory, and iOS includes it in device backups.
const STORAGE_DIRECTORY = `${Dirs.DocumentDir}/spottings`;

function getStoredPath(fileName: string): string {
  return `${STORAGE_DIRECTORY}/${fileName}`;
}

function getFileUri(fileName: string): string {
  return toFileUri(getStoredPath(fileName));
}

async function createStorageDirectory(): Promise<void> {
  try {
    await FileSystem.mkdir(STORAGE_DIRECTORY);
  } catch (error) {
    // Android rejects when the directory exists.
    if (!(await FileSystem.exists(STORAGE_DIRECTORY))) {
      throw error;
    }
  }
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

export const fileStorage: FileStorage = {
  getFileUri,

  /** Copies, then renames, so that a full disk or a crash leaves no truncated `fileName`. */
  async saveFile(sourceUri, fileName) {
    const partialPath = `${Dirs.CacheDir}/${fileName}.partial`;
    await createStorageDirectory();
    // On iOS, `cp` rejects when its target exists.
    await deleteIfPresent(partialPath);
    try {
      await FileSystem.cp(sourceUri, partialPath);
      await FileSystem.mv(partialPath, getStoredPath(fileName));
    } finally {
      await deleteIfPresent(partialPath);
    }
  },

  async listFileNames() {
    return (await FileSystem.exists(STORAGE_DIRECTORY)) ? FileSystem.ls(STORAGE_DIRECTORY) : [];
  },

  deleteFile: fileName => deleteIfPresent(getStoredPath(fileName)),

  async appendToForm(form, fieldName, fileName) {
    // The networking layer would report a missing file as a network error.
    if (!(await FileSystem.exists(getStoredPath(fileName)))) {
      throw new Error(`stored file "${fileName}" does not exist`);
    }
    form.append(fieldName, { uri: getFileUri(fileName), name: fileName, type: 'image/jpeg' });
  },

  async readBytes(uri) {
    const response = await fetch(uri);
    return response.arrayBuffer();
  },
};
