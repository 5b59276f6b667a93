import { createStore, type StoreApi } from 'zustand/vanilla';
import guideSnapshot from '@/assets/guide.gen.json';
import type { GuideVersion } from '@/services/api/guide';
import type { Guide } from '@/services/api/types';
import { readEntry, writeEntry } from '@/services/storage/entries';
import type { KeyValueStorage } from '@/services/types';

const STORAGE_KEY = 'guide';

/** The guide as of this build. TypeScript widens the JSON's enum values to `string`. */
export const bundledGuide = guideSnapshot as Guide;

export interface GuideState extends GuideVersion {
  setGuideVersion(version: GuideVersion): Promise<void>;
}

export type GuideStore = StoreApi<GuideState>;

/** Starts from the last guide received, or from the bundled one if that is unreadable. */
export async function loadGuideStore(storage: KeyValueStorage): Promise<GuideStore> {
  const stored = await readEntry<GuideVersion>(storage, STORAGE_KEY).catch(() => null);
  return createStore<GuideState>(set => ({
    ...(stored ?? { guide: bundledGuide, etag: null }),
    setGuideVersion(version) {
      set(version);
      return writeEntry(storage, STORAGE_KEY, version);
    },
  }));
}
