import type { FeedItem, Outcome, Profile, Spotting, SpottingDetail } from '@/services/api/types';
import { createMediaUrl } from './media';
import type { OutcomeRecord, ProfileRecord, SpottingRecord } from './records';
import { findPublishedSpottings } from './spottings';
import { countVoterStarsToday, findAwards, sumStars } from './stars';
import type { Store } from './store';

export function omitField<Source, Name extends keyof Source>(
  source: Source,
  name: Name
): Omit<Source, Name> {
  const copy = { ...source };
  delete copy[name];
  return copy;
}

export function getThumbUrl(store: Store, { thumbKey }: SpottingRecord): string {
  return createMediaUrl(store, String(thumbKey));
}

export function serializeProfile(store: Store, profile: ProfileRecord): Profile {
  const spottings = findPublishedSpottings(store, profile.id);
  const getTypeIds = (state: Spotting['state']) =>
    store.guide.types
      .map(({ id }) => id)
      .filter(id => spottings.some(item => item.typeId === id && item.state === state));
  const collectedTypeIds = getTypeIds('confirmed');
  return {
    ...profile,
    stars: sumStars(findAwards(store, { profileId: profile.id })),
    isMember: profile.memberNumber !== null,
    collectedTypeIds,
    awaitingTypeIds: getTypeIds('awaiting_votes').filter(id => !collectedTypeIds.includes(id)),
    spottingCount: spottings.length,
    voterStarsToday: countVoterStarsToday(store, profile.id),
  };
}

export function serializeSpotting(store: Store, spotting: SpottingRecord): Spotting {
  const { id: spottingId, ownerId: profileId, imageKey, thumbKey } = spotting;
  return {
    ...omitField(spotting, 'ownerId'),
    starsAwarded: sumStars(findAwards(store, { profileId, spottingId })),
    imageUrl: imageKey && createMediaUrl(store, imageKey),
    thumbUrl: thumbKey && createMediaUrl(store, thumbKey),
  };
}

function countSuggestions(store: Store, spotting: SpottingRecord): SpottingDetail['suggestions'] {
  const typeIds = store.votes
    .filter(vote => vote.spottingId === spotting.id && spotting.state !== 'awaiting_votes')
    .flatMap(vote => vote.suggestedTypeId ?? []);
  return [...new Set(typeIds)]
    .map(typeId => ({ typeId, count: typeIds.filter(id => id === typeId).length }))
    .sort((left, right) => right.count - left.count);
}

export function serializeSpottingDetail(store: Store, spotting: SpottingRecord): SpottingDetail {
  const response = serializeSpotting(store, spotting);
  const awards = findAwards(store, { profileId: spotting.ownerId, spottingId: spotting.id });
  return {
    ...response,
    awards: awards.map(({ reason, amount }) => ({ reason, amount })),
    suggestions: countSuggestions(store, spotting),
    hasOtherConfirmedOfType: findPublishedSpottings(store, spotting.ownerId).some(
      other => other !== spotting && other.typeId === spotting.typeId && other.state === 'confirmed'
    ),
    isReferencePhoto: store
      .getFormationType(spotting.typeId)
      .referencePhotos.some(photo => photo.imageUrl === response.imageUrl),
  };
}

export function serializeFeedItem(store: Store, spotting: SpottingRecord): FeedItem {
  const { id, typeId, country, note, createdAt, ownerId } = spotting;
  const imageUrl = createMediaUrl(store, String(spotting.imageKey));
  return {
    id,
    typeId,
    country,
    note,
    createdAt,
    spotter: { id: ownerId, displayName: store.getProfile(ownerId).displayName },
    imageUrl,
    displayUrl: imageUrl,
    thumbUrl: getThumbUrl(store, spotting),
  };
}

export function serializeOutcome(outcome: OutcomeRecord): Outcome {
  return omitField(outcome, 'profileId');
}
