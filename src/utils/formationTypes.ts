import { CONFIRMATION_STARS, FIRST_OF_TYPE_BONUS_STARS } from '@/config/constants';
import type { FormationType } from '@/services/api/types';
import { normalizeSearchText } from './text';

export const KIND_LABELS: Record<FormationType['kind'], string> = {
  cloud: 'Cloud',
  optical: 'Optical effect',
};

export const RARITY_LABELS: Record<FormationType['rarity'], string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
};

export const LEVEL_LABELS: Record<FormationType['level'], string> = {
  low: 'Low',
  middle: 'Mid-level',
  high: 'High',
  any: 'Any height',
};

/** The stars that a user's first confirmed spotting of `type` earns. */
export function getFirstSpottingStars(type: FormationType): number {
  return CONFIRMATION_STARS + FIRST_OF_TYPE_BONUS_STARS[type.rarity];
}

/** Splits at punctuation and drops apostrophes, so that "mare’s tail" finds "Mares' tails". */
function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/['‘’]/g, '')
    .split(/[\s°.,;:!?()"“”–-]+/)
    .filter(Boolean);
}

/**
 * The types that have every word of `query`. A name that starts with it comes first, then other
 * names, everyday names and descriptions.
 */
export function searchFormationTypes(types: FormationType[], query: string): FormationType[] {
  const queryWords = splitSearchWords(query);

  function hasEveryWord(texts: string[]): boolean {
    const searchText = texts.flatMap(splitSearchWords).join(' ');
    return queryWords.every(word => searchText.includes(word));
  }

  const matchers: ((type: FormationType) => boolean)[] = [
    type => splitSearchWords(type.name).join(' ').startsWith(queryWords.join(' ')),
    type => hasEveryWord([type.name]),
    type => hasEveryWord([type.name, ...type.everydayNames]),
    type => hasEveryWord([type.name, ...type.everydayNames, ...type.keyFeatures, type.summary]),
  ];
  return [...new Set(matchers.flatMap(matcher => types.filter(matcher)))];
}
