export const URL_PREFIX = 'skyfolio://';
export const REQUEST_TIMEOUT_MS = 15_000;

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 280;

export const REQUIRED_VOTE_COUNT = 5;
export const MAX_VOTER_STARS_PER_DAY = 10;
export const CONFIRMATION_STARS = 1;
export const FIRST_OF_TYPE_BONUS_STARS = { common: 1, uncommon: 2, rare: 4 } as const;
