import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getToday, subtractDays } from './dates';
import { insertDailyFeature, insertProfile, insertSpotting, insertVote } from './factories';
import { createMediaUrl, saveMedia } from './media';
import type { ProfileRecord } from './records';
import type { Store } from './store';

const ILLUSTRATIONS_DIRECTORY = path.join(__dirname, '../../src/assets/illustrations');

const VOTERS = [
  { displayName: 'Maya Lindqvist', country: 'SE', typeId: 'lenticularis' },
  { displayName: 'Tomás Rivera', country: 'CL', typeId: 'mamma' },
  { displayName: 'Aiko Tanaka', country: 'JP', typeId: 'cirrus' },
  { displayName: 'Kwame Mensah', country: 'GH', typeId: 'cumulonimbus' },
  { displayName: 'Isla Murray', country: 'NZ', typeId: 'rainbow' },
  { displayName: 'Noor Haddad', country: 'JO', typeId: 'altocumulus' },
];

const COLLECTION = [
  { typeId: 'cumulus', agreeCount: 5, disagreeCount: 0 },
  { typeId: '22-degree-halo', agreeCount: 4, disagreeCount: 1 },
  { typeId: 'fluctus', agreeCount: 1, disagreeCount: 4 },
  { typeId: 'uncinus', agreeCount: 2, disagreeCount: 0 },
];

const DAILY_TYPE_IDS = ['asperitas', 'noctilucent', 'crepuscular-rays'];

function saveIllustration(store: Store, typeId: string): { imageKey: string; thumbKey: string } {
  const saveFile = (directory: string) =>
    saveMedia(store, readFileSync(path.join(ILLUSTRATIONS_DIRECTORY, directory, `${typeId}.jpg`)));
  return { imageKey: saveFile('.'), thumbKey: saveFile('thumbnails') };
}

function insertVoters(store: Store): ProfileRecord[] {
  return VOTERS.map(({ displayName, country, typeId }, index) => {
    const email = `voter${index + 1}@example.com`;
    const voter = insertProfile(store, { email, displayName, country });
    const media = saveIllustration(store, typeId);
    insertSpotting(store, { ownerId: voter.id, typeId, country, ...media });
    return voter;
  });
}

function insertCollection(store: Store, ownerId: string, voters: ProfileRecord[]): void {
  for (const { typeId, agreeCount, disagreeCount } of COLLECTION) {
    const spotting = insertSpotting(store, { ownerId, typeId, ...saveIllustration(store, typeId) });
    voters.slice(0, agreeCount + disagreeCount).forEach(({ id: voterId }, index) => {
      insertVote(store, spotting, { voterId, verdict: index < agreeCount ? 'agree' : 'disagree' });
    });
  }
}

function insertDailyFeatures(store: Store): void {
  DAILY_TYPE_IDS.forEach((typeId, index) => {
    const { imageKey, thumbKey } = saveIllustration(store, typeId);
    insertDailyFeature(store, {
      publishDate: subtractDays(getToday(), index),
      imageUrl: createMediaUrl(store, imageKey),
      thumbUrl: createMediaUrl(store, thumbKey),
      caption: store.getFormationType(typeId).summary,
    });
  });
}

/** A small counterpart of the development seed, with the same e-mail addresses. */
export function insertSampleData(store: Store): void {
  const spotter = insertProfile(store, { email: 'spotter@example.com', displayName: 'Sam Okafor' });
  insertProfile(store, {
    email: 'member@example.com',
    displayName: 'Ada Whitfield',
    memberNumber: '10001',
  });
  store.societyMemberNumbers.add('10002');
  insertCollection(store, spotter.id, insertVoters(store));
  insertDailyFeatures(store);
  store.outcomes.forEach(outcome => (outcome.isRead = true));
}
