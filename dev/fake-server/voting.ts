import { randomUUID } from 'node:crypto';
import type { Outcome, VoteInput } from '@/services/api/types';
import { HttpError } from './errors';
import type { SpottingRecord, VoteRecord } from './records';
import { getThumbUrl } from './serializers';
import { awardOwnerStars, awardVoterStar, findAwards, sumStars } from './stars';
import type { Store } from './store';

const REQUIRED_VOTE_COUNT = 5;
const REQUIRED_AGREE_COUNT = 3;

export function hasVoted(store: Store, spottingId: string, voterId: string): boolean {
  return store.votes.some(vote => vote.spottingId === spottingId && vote.voterId === voterId);
}

function publishOutcome(
  store: Store,
  spotting: SpottingRecord,
  profileId: string,
  fields: Pick<Outcome, 'state' | 'role' | 'verdict'>
): void {
  const awards = findAwards(store, { profileId, spottingId: spotting.id });
  const outcome = {
    ...fields,
    id: randomUUID(),
    profileId,
    spottingId: spotting.id,
    typeId: spotting.typeId,
    starsAwarded: sumStars(awards),
    isFirstOfType: awards.some(({ reason }) => reason === 'first_of_type'),
    thumbUrl: getThumbUrl(store, spotting),
    isRead: false,
    createdAt: store.createTimestamp(),
  };
  store.outcomes.push(outcome);
  store.events.emit('outcome', outcome);
}

function decideSpotting(store: Store, spotting: SpottingRecord): void {
  const state = spotting.agreeCount >= REQUIRED_AGREE_COUNT ? 'confirmed' : 'disputed';
  spotting.state = state;
  if (state === 'confirmed') {
    awardOwnerStars(store, spotting);
  }
  publishOutcome(store, spotting, spotting.ownerId, { state, role: 'owner', verdict: null });
  for (const { voterId, verdict } of store.votes.filter(vote => vote.spottingId === spotting.id)) {
    if ((verdict === 'agree') === (state === 'confirmed')) {
      awardVoterStar(store, spotting, voterId);
    }
    publishOutcome(store, spotting, voterId, { state, role: 'voter', verdict });
  }
}

/** Stores a vote. The fifth decides the spotting at once, where the backend queues a task. */
export function castVote(
  store: Store,
  spotting: SpottingRecord,
  voterId: string,
  { verdict, typeId, suggestedTypeId }: VoteInput
): VoteRecord {
  if (spotting.ownerId === voterId) {
    throw new HttpError('own_spotting', `profile ${voterId} owns spotting ${spotting.id}`);
  }
  if (hasVoted(store, spotting.id, voterId)) {
    throw new HttpError('duplicate_vote', `profile ${voterId} has voted on ${spotting.id}`);
  }
  if (spotting.state !== 'awaiting_votes') {
    throw new HttpError('voting_closed', `spotting ${spotting.id} is ${spotting.state}`);
  }
  if (spotting.typeId !== typeId) {
    throw new HttpError('type_changed', `typeId is ${spotting.typeId}, not ${typeId}`);
  }
  const vote = {
    id: randomUUID(),
    spottingId: spotting.id,
    voterId,
    verdict,
    suggestedTypeId: suggestedTypeId ? store.getFormationType(suggestedTypeId).id : null,
    createdAt: store.createTimestamp(),
  };
  store.votes.push(vote);
  spotting[verdict === 'agree' ? 'agreeCount' : 'disagreeCount'] += 1;
  spotting.updatedAt = vote.createdAt;
  if (spotting.agreeCount + spotting.disagreeCount === REQUIRED_VOTE_COUNT) {
    decideSpotting(store, spotting);
  }
  return vote;
}
