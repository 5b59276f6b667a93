import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { useFormationType } from '@/hooks/useGuide';
import { useIsOnline } from '@/hooks/useRuntime';
import { useListedSpotting, useSpottingQuery } from '@/hooks/useSpottings';
import { hasErrorCode } from '@/services/api/errors';
import { OFFLINE_ACTION_DESCRIPTION } from '../ActionMenu';
import { DeleteSheet } from '../DeleteSheet';
import { describeStarLoss } from '../messages';
import { DetailLayout } from './DetailLayout';
import { describeDeletionEffects, formatAwards, getTypeLockReason } from './detailTexts';
import { DetailError, DetailSkeleton } from './placeholders';
import { StarsCard } from './StarsCard';
import { SuggestedTypes } from './SuggestedTypes';
import { TypeActions } from './TypeActions';
import { VotesCard } from './VotesCard';

interface UploadedDetailProps {
  spottingId: string;
}

export function UploadedDetail({ spottingId }: UploadedDetailProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: detail, error, refetch } = useSpottingQuery(spottingId);
  const listedSpotting = useListedSpotting(spottingId);
  const spotting = detail ?? listedSpotting;
  const { name } = useFormationType(spotting?.typeId ?? '');
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  if (!spotting || hasErrorCode(error, 'not_found')) {
    return error ? <DetailError error={error} onRetry={refetch} /> : <DetailSkeleton />;
  }
  const { state, typeId, starsAwarded, imageUrl, thumbUrl } = spotting;
  const deleteAction = {
    label: 'Delete',
    icon: Trash,
    description: isOnline ? undefined : OFFLINE_ACTION_DESCRIPTION,
    isDestructive: true,
    isDisabled: !isOnline,
    onPress: () => setIsDeleteSheetOpen(true),
  };
  return (
    <DetailLayout
      spotting={spotting}
      state={state}
      photo={{ source: { url: imageUrl ?? '' }, previewUrl: thumbUrl ?? undefined }}
      actions={[deleteAction]}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message="You're offline, so newer votes may be missing."
        />
      )}
      {isOnline && error && <ErrorBanner error={error} onRetry={refetch} />}
      <VotesCard spotting={spotting} />
      {starsAwarded > 0 && (
        <StarsCard starCount={starsAwarded} reason={detail && formatAwards(detail, name)} />
      )}
      {detail && <SuggestedTypes suggestions={detail.suggestions} />}
      <TypeActions
        spottingId={spottingId}
        typeId={typeId}
        lockReason={getTypeLockReason(spotting)}
      />
      <DeleteSheet
        isOpen={isDeleteSheetOpen}
        spottingIds={[spottingId]}
        starsMessage={
          detail ? describeDeletionEffects(detail, name) : describeStarLoss(starsAwarded)
        }
        onDeleted={() => navigation.isFocused() && navigation.goBack()}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </DetailLayout>
  );
}
