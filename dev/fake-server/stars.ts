import { randomUUID } from 'node:crypto';
import type { StarAward } from '@/services/api/types';
import type { SpottingRecord, StarAwardRecord } from './records';
import type { Store } from './store';

const FIRST_OF_TYPE_BONUS_BY_RARITY = { common: 1, uncommon: 2, rare: 4 };
const MAX_VOTER_STARS_PER_DAY = 10;

type AwardFilter = Partial<Pick<StarAwardRecord, 'profileId' | 'spottingId' | 'typeId' | 'reason'>>;

export function findAwards(store: Store, filter: AwardFilter): StarAwardRecord[] {
  const fieldNames = Object.keys(filter) as (keyof AwardFilter)[];
  return store.starAwards.filter(award => fieldNames.every(name => award[name] === filter[name]));
}

export function sumStars(awards: StarAward[]): number {
  return awards.reduce((total, { amount }) => total + amount, 0);
}

export function countVoterStarsToday(store: Store, profileId: string): number {
  const utcDate = new Date().toISOString().slice(0, 10);
  const awards = findAwards(store, { profileId, reason: 'matching_vote' });
  return sumStars(awards.filter(({ createdAt }) => createdAt.startsWith(utcDate)));
}

function addAward(
  store: Store,
  { id: spottingId, typeId }: SpottingRecord,
  award: Pick<StarAwardRecord, 'profileId' | 'reason' | 'amount'>
): void {
  const createdAt = store.createTimestamp();
  store.starAwards.push({ id: randomUUID(), spottingId, typeId, createdAt, ...award });
}

/** Does nothing when the owner already holds the bonus for the spotting's type. */
export function awardFirstOfTypeBonus(store: Store, spotting: SpottingRecord): void {
  const { ownerId: profileId, typeId } = spotting;
  if (findAwards(store, { profileId, typeId, reason: 'first_of_type' }).length === 0) {
    const amount = FIRST_OF_TYPE_BONUS_BY_RARITY[store.getFormationType(typeId).rarity];
    addAward(store, spotting, { profileId, reason: 'first_of_type', amount });
  }
}

export function awardOwnerStars(store: Store, spotting: SpottingRecord): void {
  const profileId = spotting.ownerId;
  addAward(store, spotting, { profileId, reason: 'confirmed_spotting', amount: 1 });
  awardFirstOfTypeBonus(store, spotting);
}

export function awardVoterStar(store: Store, spotting: SpottingRecord, profileId: string): void {
  if (countVoterStarsToday(store, profileId) < MAX_VOTER_STARS_PER_DAY) {
    addAward(store, spotting, { profileId, reason: 'matching_vote', amount: 1 });
  }
}
