import Flag from 'lucide-react-native/icons/flag';
import ImageOff from 'lucide-react-native/icons/image-off';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RadioRow } from '@/components/ChoiceRows';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { Sheet, SheetContent } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useBlockMutation } from '@/hooks/useBlocks';
import { useReportMutation } from '@/hooks/useFeed';
import { useShowToast } from '@/hooks/useRuntime';
import type { FeedItem, ReportInput } from '@/services/api/types';

export type ModerationStep = 'menu' | ReportInput['subject'] | 'block';

const REASONS: Record<ReportInput['subject'], { reason: ReportInput['reason']; label: string }[]> =
  {
    photo: [
      { reason: 'not_sky', label: "It isn't a photo of the sky" },
      { reason: 'offensive', label: 'It is offensive or unsafe' },
      { reason: 'not_their_photo', label: "It isn't their own photo" },
      { reason: 'spam', label: 'It is spam or advertising' },
      { reason: 'other', label: 'Something else' },
    ],
    spotter: [
      { reason: 'offensive', label: 'Their name or notes are offensive' },
      { reason: 'not_their_photo', label: "They post other people's photos" },
      { reason: 'spam', label: 'They post spam or advertising' },
      { reason: 'other', label: 'Something else' },
    ],
  };

interface ModerationSheetsProps {
  item: FeedItem;
  step: ModerationStep | null;
  onStepChange(step: ModerationStep | null): void;
  onReported(): void;
  onBlocked(): void;
}

export function ModerationSheets({
  item,
  step,
  onStepChange,
  onReported,
  onBlocked,
}: ModerationSheetsProps) {
  const [reason, setReason] = useState<ReportInput['reason'] | null>(null);
  const report = useReportMutation(item.id);
  const block = useBlockMutation();
  const showToast = useShowToast();
  const { displayName } = item.spotter;
  const subject = step === 'photo' || step === 'spotter' ? step : null;

  function closeSheet(): void {
    onStepChange(null);
    setReason(null);
    report.reset();
    block.reset();
  }

  function finishStep(message: string, onFinished: () => void): void {
    closeSheet();
    showToast(message);
    onFinished();
  }

  function sendReport(): void {
    if (subject && reason) {
      report.mutate(
        { subject, reason },
        { onSuccess: () => finishStep('Thank you. A curator will take a look.', onReported) }
      );
    }
  }

  function blockSpotter(): void {
    block.mutate(item.spotter.id, {
      onSuccess: () => finishStep(`${displayName} is blocked.`, onBlocked),
    });
  }

  return (
    <>
      <Sheet isTitleHidden isOpen={step === 'menu'} title="Report or block" onClose={closeSheet}>
        <ListRow icon={ImageOff} label="Report this photo" onPress={() => onStepChange('photo')} />
        <ListRow
          icon={Flag}
          label={`Report ${displayName}`}
          onPress={() => onStepChange('spotter')}
        />
        <ListRow
          isDestructive
          icon={UserX}
          label={`Block ${displayName}`}
          onPress={() => onStepChange('block')}
        />
      </Sheet>
      <Sheet isOpen={subject !== null} title="What's wrong?" onClose={closeSheet}>
        {REASONS[subject ?? 'photo'].map(option => (
          <RadioRow
            key={option.reason}
            label={option.label}
            isSelected={option.reason === reason}
            onSelect={() => setReason(option.reason)}
          />
        ))}
        <SheetContent>
          <Text variant="caption" color="textSecondary">
            They won't know who reported it. For a wrong name, choose Disagree instead.
          </Text>
          {report.isError && <ErrorBanner error={report.error} />}
          <Button
            label="Send report"
            isDisabled={!reason}
            isLoading={report.isPending}
            onPress={sendReport}
          />
        </SheetContent>
      </Sheet>
      <ConfirmSheet
        isDestructive
        isOpen={step === 'block'}
        title={`Block ${displayName}?`}
        message="You'll stop seeing each other's spottings. You can unblock them in Profile."
        confirmLabel="Block"
        isLoading={block.isPending}
        error={block.error}
        onConfirm={blockSpotter}
        onClose={closeSheet}
      />
    </>
  );
}
