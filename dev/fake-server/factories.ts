import { randomUUID } from 'node:crypto';
import type { DailyFeature, ReferencePhoto, Vote } from '@/services/api/types';
import { getToday } from './dates';
import { createMediaKey, createMediaUrl } from './media';
import type { ProfileRecord, SpottingRecord } from './records';
import type { Store } from './store';
import { castVote } from './voting';

export function insertProfile(store: Store, fields: Partial<ProfileRecord> = {}): ProfileRecord {
  const id = randomUUID();
  const profile = {
    id,
    email: `${id}@example.com`,
    displayName: `Spotter ${store.profiles.length + 1}`,
    country: 'GB',
    memberNumber: null,
    allowsPhotoReuse: false,
    createdAt: store.createTimestamp(),
    ...fields,
  };
  store.profiles.push(profile);
  if (profile.memberNumber) {
    store.societyMemberNumbers.add(profile.memberNumber);
  }
  return profile;
}

/** A published cumulus by a new profile, unless `fields` says otherwise. Writes no media file. */
export function insertSpotting(store: Store, fields: Partial<SpottingRecord> = {}): SpottingRecord {
  const createdAt = store.createTimestamp();
  const spotting: SpottingRecord = {
    id: randomUUID(),
    ownerId: fields.ownerId ?? insertProfile(store).id,
    typeId: 'cumulus',
    takenAt: createdAt.replace('Z', '+00:00'),
    country: 'GB',
    lat: null,
    lon: null,
    note: null,
    state: 'awaiting_votes',
    agreeCount: 0,
    disagreeCount: 0,
    imageKey: createMediaKey(),
    thumbKey: createMediaKey(),
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  store.spottings.push(spotting);
  return spotting;
}

export interface VoteFields {
  /** Defaults to a new profile. */
  voterId?: string;
  verdict: Vote['verdict'];
  suggestedTypeId?: string;
}

/** Follows the voting rules: the fifth vote decides the spotting, awards stars and emits outcomes. */
export function insertVote(store: Store, spotting: SpottingRecord, fields: VoteFields): Vote {
  const { voterId = insertProfile(store).id, ...input } = fields;
  return castVote(store, spotting, voterId, { ...input, typeId: spotting.typeId });
}

export function insertDailyFeature(store: Store, fields: Partial<DailyFeature> = {}): DailyFeature {
  const feature = {
    id: randomUUID(),
    publishDate: getToday(),
    imageUrl: createMediaUrl(store, createMediaKey()),
    thumbUrl: createMediaUrl(store, createMediaKey()),
    photographerName: 'Maya Lindqvist',
    caption: 'Fair-weather cumulus, each one marking the top of a thermal.',
    quoteText: 'I am the daughter of Earth and Water, and the nursling of the Sky.',
    quoteSource: 'Percy Bysshe Shelley',
    artImageUrl: null,
    artTitle: null,
    artArtist: null,
    ...fields,
  };
  store.dailyFeatures.push(feature);
  return feature;
}

export function insertReferencePhoto(
  store: Store,
  typeId: string,
  fields: Partial<ReferencePhoto> = {}
): ReferencePhoto {
  const photo = {
    id: randomUUID(),
    contributorName: 'Maya Lindqvist',
    country: 'SE',
    imageUrl: createMediaUrl(store, createMediaKey()),
    displayUrl: createMediaUrl(store, createMediaKey()),
    thumbUrl: createMediaUrl(store, createMediaKey()),
    ...fields,
  };
  store.getFormationType(typeId).referencePhotos.push(photo);
  return photo;
}
