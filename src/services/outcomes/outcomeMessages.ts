import { URL_PREFIX } from '@/config/constants';
import type { Outcome } from '@/services/api/types';
import type { LocalNotification } from '@/services/types';
import { formatCount } from '@/utils/text';

export function createOwnerNotification(outcome: Outcome, typeName: string): LocalNotification {
  const link = { id: outcome.id, url: `${URL_PREFIX}spottings/${outcome.spottingId}` };
  if (outcome.state === 'disputed') {
    return {
      ...link,
      title: `Disputed: ${typeName}`,
      body: 'See what other spotters thought it was.',
    };
  }
  const stars = formatCount(outcome.starsAwarded, 'star');
  return {
    ...link,
    title: `Confirmed: ${typeName}`,
    body: outcome.isFirstOfType
      ? `A new type for your collection, and ${stars}.`
      : `You earned ${stars}.`,
  };
}

/** One line for the outcomes that get no celebration, or null when none deserves a message. */
export function summarizeOutcomes(outcomes: Outcome[]): string | null {
  const disputedCount = outcomes.filter(
    ({ role, state }) => role === 'owner' && state === 'disputed'
  ).length;
  if (disputedCount > 0) {
    return `${formatCount(disputedCount, 'spotting was', 'spottings were')} disputed. See why in your collection.`;
  }
  const starCount = outcomes.filter(
    ({ role, starsAwarded }) => role === 'voter' && starsAwarded > 0
  ).length;
  return starCount > 0 ? `You earned ${formatCount(starCount, 'star')} for judging.` : null;
}
