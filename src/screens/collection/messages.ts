import { formatCount } from '@/utils/text';

export function formatCollectionSubtitle(spottingCount: number): string {
  return spottingCount === 0
    ? 'Your skies, all in one place'
    : formatCount(spottingCount, 'spotting');
}

export function formatCollectedCount(collectedCount: number, typeCount: number): string {
  return `${collectedCount} of ${typeCount} collected`;
}

/** "Up to", because a first-of-type bonus moves to another spotting where there is one. */
export function describeStarLoss(starCount: number): string {
  return starCount > 0 ? `You'll lose up to ${formatCount(starCount, 'star')}.` : '';
}
