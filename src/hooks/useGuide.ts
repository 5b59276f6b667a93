import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { fetchChangedGuide } from '@/services/api/guide';
import type { FormationType, Guide } from '@/services/api/types';
import { useRuntime } from './useRuntime';

const GUIDE_QUERY_KEY = ['guide'];

/** Stands in for a type that the backend added after this device last refreshed its guide. */
const UNKNOWN_TYPE: FormationType = {
  id: 'unknown',
  name: 'New formation',
  kind: 'cloud',
  rarity: 'common',
  level: 'any',
  shape: 'feature',
  summary: '',
  everydayNames: [],
  keyFeatures: [],
  bodyText: '',
  safetyNote: null,
  similarTypes: [],
  parentTypeIds: [],
  minSunElevationDegrees: null,
  maxSunElevationDegrees: null,
  sortOrder: 0,
  referencePhotos: [],
};

/** The newest guide on the device. It is available from the first render, also offline. */
export function useGuide(): Guide {
  return useStore(useRuntime().guideStore, state => state.guide);
}

export function useFormationType(typeId: string): FormationType {
  return useGuide().types.find(type => type.id === typeId) ?? { ...UNKNOWN_TYPE, id: typeId };
}

/** Refreshes the stored guide at launch, on return and on reconnect. */
export function useGuideSync(): void {
  const { apiClient, guideStore } = useRuntime();
  useQuery({
    queryKey: GUIDE_QUERY_KEY,
    async queryFn({ signal }) {
      const { etag, setGuideVersion } = guideStore.getState();
      const version = await fetchChangedGuide(apiClient, etag, signal);
      if (version) {
        await setGuideVersion(version);
      }
      return guideStore.getState().etag;
    },
  });
}
