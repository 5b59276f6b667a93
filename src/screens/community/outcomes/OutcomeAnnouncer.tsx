import { useState } from 'react';
import { useGuide } from '@/hooks/useGuide';
import { useOutcomeSync } from '@/hooks/useOutcomes';
import { useServices, useSettings, useShowToast } from '@/hooks/useRuntime';
import type { Outcome } from '@/services/api/types';
import { createOwnerNotification, summarizeOutcomes } from '@/services/outcomes/outcomeMessages';
import { Celebration } from './Celebration';

/** After a long absence, the remaining outcomes show in the collection without a notification. */
const MAX_NOTIFICATIONS_PER_BATCH = 3;

interface OutcomeAnnouncerProps {
  /** Holds back the celebration card, which would cover the shutter and the steps of Spot. */
  isCelebrationDeferred: boolean;
}

/** Tells the signed-in user about new outcomes, on whichever screen they are. */
export function OutcomeAnnouncer({ isCelebrationDeferred }: OutcomeAnnouncerProps) {
  const { haptics, notifications } = useServices();
  const { settings } = useSettings();
  const { types } = useGuide();
  const showToast = useShowToast();
  const [confirmations, setConfirmations] = useState<Outcome[]>([]);

  async function showNotifications(ownOutcomes: Outcome[]): Promise<void> {
    if (
      !settings.isOutcomeNotificationEnabled ||
      (await notifications.getPermission()) !== 'granted'
    ) {
      return;
    }
    for (const outcome of ownOutcomes.slice(0, MAX_NOTIFICATIONS_PER_BATCH)) {
      const typeName = types.find(({ id }) => id === outcome.typeId)?.name ?? 'your spotting';
      await notifications.showOutcome(createOwnerNotification(outcome, typeName));
    }
  }

  useOutcomeSync(outcomes => {
    const ownOutcomes = outcomes.filter(({ role }) => role === 'owner');
    const newConfirmations = ownOutcomes.filter(({ state }) => state === 'confirmed');
    const summary = summarizeOutcomes(outcomes);
    showNotifications(ownOutcomes);
    if (newConfirmations.length > 0) {
      haptics.trigger('success');
      setConfirmations(previous => [...newConfirmations, ...previous]);
    } else if (summary) {
      showToast(summary, 'info');
    }
  });

  const featuredOutcome = confirmations.find(outcome => outcome.isFirstOfType) ?? confirmations[0];
  if (!featuredOutcome || isCelebrationDeferred) {
    return null;
  }
  return (
    <Celebration
      key={featuredOutcome.id}
      outcome={featuredOutcome}
      confirmations={confirmations}
      onClose={() => setConfirmations([])}
    />
  );
}
