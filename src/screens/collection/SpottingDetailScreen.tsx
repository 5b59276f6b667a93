import { useQueueState } from '@/hooks/useUploadQueue';
import type { RootScreenProps } from '@/navigation/types';
import { findItem } from '@/services/uploads/queueStore';
import { DetailSkeleton } from './detail/placeholders';
import { QueuedDetail } from './detail/QueuedDetail';
import { UploadedDetail } from './detail/UploadedDetail';

export function SpottingDetailScreen({ route }: RootScreenProps<'SpottingDetail'>) {
  const { spottingId } = route.params;
  const isQueueLoaded = useQueueState(state => state.isLoaded);
  const item = useQueueState(state => findItem(state, spottingId));
  if (!isQueueLoaded) {
    return <DetailSkeleton />;
  }
  // A notification tap changes `spottingId` in place. The key closes the previous one's sheets.
  return item ? (
    <QueuedDetail key={spottingId} item={item} />
  ) : (
    <UploadedDetail key={spottingId} spottingId={spottingId} />
  );
}
