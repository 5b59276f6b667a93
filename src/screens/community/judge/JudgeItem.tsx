import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { ErrorBanner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { BottomBar } from '@/components/Screen';
import { useCooldown } from '@/hooks/useCooldown';
import { useCastVoteMutation } from '@/hooks/useFeed';
import { useFormationType } from '@/hooks/useGuide';
import { useServices } from '@/hooks/useRuntime';
import type { FeedItem, VoteInput } from '@/services/api/types';
import { JudgeEvidence } from './JudgeEvidence';
import { ModerationSheets, type ModerationStep } from './ModerationSheets';
import { SuggestionSheet } from './SuggestionSheet';
import { VerdictButtons } from './VerdictButtons';

/** Keeps the second tap of a double tap from agreeing with the next item. Votes are final. */
const AGREE_COOLDOWN_MS = 500;

interface JudgeItemProps {
  item: FeedItem;
  onVoteStored(): void;
  onAdvance(blockedSpotterId?: string): void;
}

export function JudgeItem({ item, onVoteStored, onAdvance }: JudgeItemProps) {
  const { haptics } = useServices();
  const type = useFormationType(item.typeId);
  const vote = useCastVoteMutation(item.id);
  const { isCoolingDown, startCooldown } = useCooldown(AGREE_COOLDOWN_MS);
  const [isSuggesting, setIsSuggesting] = useState(false);
  const [moderationStep, setModerationStep] = useState<ModerationStep | null>(null);

  function submitVote(input: Omit<VoteInput, 'typeId'>): void {
    haptics.trigger('selection');
    startCooldown();
    vote.mutate(
      { ...input, typeId: item.typeId },
      {
        onSuccess: isStored => {
          if (isStored) {
            onVoteStored();
          }
          advanceItem();
        },
      }
    );
  }

  function advanceItem(blockedSpotterId?: string): void {
    vote.reset();
    onAdvance(blockedSpotterId);
  }

  return (
    <>
      <NavigationBar
        title="Judge"
        leading="close"
        trailing={
          <IconButton
            icon={Flag}
            label="Report or block"
            onPress={() => setModerationStep('menu')}
          />
        }
      />
      <OfflineBanner message="You're offline. Judging needs signal." />
      <Animated.View key={item.id} entering={FadeInRight} style={styles.evidence}>
        <JudgeEvidence item={item} type={type} />
      </Animated.View>
      <BottomBar>
        {vote.isError && (
          <ErrorBanner error={vote.error} onRetry={() => submitVote(vote.variables)} />
        )}
        <VerdictButtons
          pendingVerdict={vote.isPending ? vote.variables.verdict : null}
          isAgreeDisabled={isCoolingDown}
          onAgree={() => submitVote({ verdict: 'agree' })}
          onDisagree={() => setIsSuggesting(true)}
          onSkip={advanceItem}
        />
      </BottomBar>
      <SuggestionSheet
        isOpen={isSuggesting}
        claimedType={type}
        onDisagree={suggestedTypeId => submitVote({ verdict: 'disagree', suggestedTypeId })}
        onClose={() => setIsSuggesting(false)}
      />
      <ModerationSheets
        item={item}
        step={moderationStep}
        onStepChange={setModerationStep}
        onReported={advanceItem}
        onBlocked={() => advanceItem(item.spotter.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  evidence: { flex: 1 },
});
