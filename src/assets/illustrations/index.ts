import type { ImageSourcePropType } from 'react-native';

import clearSkySource from './clear-sky.jpg';
import { illustrationsByTypeId } from './illustrations.gen';
import signInSource from './sign-in.jpg';

export interface Illustration {
  /** 1200 × 900 px. */
  image: ImageSourcePropType;
  /** 400 × 300 px. */
  thumb: ImageSourcePropType;
}

export const signInImage: ImageSourcePropType = signInSource;

const illustrations = new Map<string, Illustration>(Object.entries(illustrationsByTypeId));

// The server can list a type that is newer than this build; an empty sky cannot be mistaken for it.
const FALLBACK_ILLUSTRATION: Illustration = {
  image: clearSkySource,
  thumb: clearSkySource,
};

export function getIllustration(typeId: string): Illustration {
  return illustrations.get(typeId) ?? FALLBACK_ILLUSTRATION;
}
