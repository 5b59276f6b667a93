import type { DailyFeature, ReferencePhoto } from '@/services/api/types';
import {
  insertDailyFeature,
  insertProfile,
  insertReferencePhoto,
  insertSpotting,
  insertVote,
  type VoteFields,
} from '../fake-server/factories';
import type { ProfileRecord, SpottingRecord } from '../fake-server/records';
import { server } from './server';

export function createProfile(fields?: Partial<ProfileRecord>): ProfileRecord {
  return insertProfile(server.store, fields);
}

export function createMember(fields?: Partial<ProfileRecord>): ProfileRecord {
  return createProfile({ memberNumber: String(90_000 + server.store.profiles.length), ...fields });
}

export function createSpotting(fields?: Partial<SpottingRecord>): SpottingRecord {
  return insertSpotting(server.store, fields);
}

export function createVote(spotting: SpottingRecord, fields: VoteFields): void {
  insertVote(server.store, spotting, fields);
}

/** Each vote is by a new profile. */
export function createVotes(spotting: SpottingRecord, { agree = 0, disagree = 0 }): void {
  for (let index = 0; index < agree + disagree; index += 1) {
    createVote(spotting, { verdict: index < agree ? 'agree' : 'disagree' });
  }
}

/** Has five agreeing votes and its stars. Its outcomes are read, so the app announces nothing. */
export function createConfirmedSpotting(fields?: Partial<SpottingRecord>): SpottingRecord {
  const spotting = createSpotting(fields);
  createVotes(spotting, { agree: 5 });
  server.store.outcomes
    .filter(outcome => outcome.spottingId === spotting.id)
    .forEach(outcome => (outcome.isRead = true));
  return spotting;
}

export function createDailyFeature(fields?: Partial<DailyFeature>): DailyFeature {
  return insertDailyFeature(server.store, fields);
}

export function createReferencePhoto(
  typeId: string,
  fields?: Partial<ReferencePhoto>
): ReferencePhoto {
  return insertReferencePhoto(server.store, typeId, fields);
}
