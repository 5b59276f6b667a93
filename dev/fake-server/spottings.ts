import { HttpError } from './errors';
import type { SpottingRecord } from './records';
import { awardFirstOfTypeBonus } from './stars';
import type { Store } from './store';

export function findPublishedSpottings(store: Store, ownerId: string): SpottingRecord[] {
  return store.spottings.filter(item => item.ownerId === ownerId && item.state !== 'uploading');
}

function getSpotting(
  store: Store,
  spottingId: string,
  isAccessible: (spotting: SpottingRecord) => boolean
): SpottingRecord {
  const spotting = store.spottings.find(({ id }) => id === spottingId);
  if (!spotting || !isAccessible(spotting)) {
    throw new HttpError('not_found', `spotting ${spottingId} does not exist`);
  }
  return spotting;
}

export function getOwnSpotting(store: Store, spottingId: string, ownerId: string): SpottingRecord {
  return getSpotting(store, spottingId, spotting => spotting.ownerId === ownerId);
}

export function getPublishedSpotting(store: Store, spottingId: string): SpottingRecord {
  return getSpotting(store, spottingId, spotting => spotting.state !== 'uploading');
}

/** Also deletes the spotting's votes, awards and outcomes, and reassigns its first-of-type bonus. */
export function deleteSpotting(store: Store, { id, ownerId, typeId }: SpottingRecord): void {
  store.spottings = store.spottings.filter(spotting => spotting.id !== id);
  store.votes = store.votes.filter(({ spottingId }) => spottingId !== id);
  store.starAwards = store.starAwards.filter(({ spottingId }) => spottingId !== id);
  store.outcomes = store.outcomes.filter(({ spottingId }) => spottingId !== id);
  const earliestConfirmed = findPublishedSpottings(store, ownerId).find(
    spotting => spotting.typeId === typeId && spotting.state === 'confirmed'
  );
  if (earliestConfirmed) {
    awardFirstOfTypeBonus(store, earliestConfirmed);
  }
}
