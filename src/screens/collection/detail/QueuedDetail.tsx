import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useIsOnline, useServices, useShowToast } from '@/hooks/useRuntime';
import { useUploadQueue } from '@/hooks/useUploadQueue';
import { hasExhaustedAttempts, isPending, type LocalQueueItem } from '@/services/uploads/queueItem';
import { OFFLINE_ACTION_DESCRIPTION, type MenuAction } from '../ActionMenu';
import { DeleteSheet } from '../DeleteSheet';
import { SupportHint } from '../SupportHint';
import { DetailLayout } from './DetailLayout';
import { TypeActions } from './TypeActions';
import { UploadCard } from './UploadCard';

interface QueuedDetailProps {
  item: LocalQueueItem;
}

/** A spotting that is still on the device. */
export function QueuedDetail({ item }: QueuedDetailProps) {
  const { spottingId, input, state } = item;
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const { share } = useServices();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const fileUri = queue.getPhotoUri(spottingId, 'image');
  const isExhausted = hasExhaustedAttempts(item);

  function saveAsNewSpotting(): void {
    navigation.goBack();
    queue.saveAsNewSpotting(spottingId).then(
      () => showToast('Saved as a new spotting, ready to upload.'),
      () => showToast("Couldn't save a copy. Is your phone's storage full?", 'error')
    );
  }

  const uploadAction: MenuAction = {
    label: isPending(item) ? 'Upload now' : 'Retry upload',
    icon: isPending(item) ? CloudUpload : RefreshCw,
    description: isOnline ? undefined : OFFLINE_ACTION_DESCRIPTION,
    isDisabled: !isOnline || state === 'uploading',
    onPress: () => queue.uploadSpotting(spottingId),
  };
  const actions: MenuAction[] = [
    isExhausted
      ? { label: 'Save as a new spotting', icon: CopyPlus, onPress: saveAsNewSpotting }
      : uploadAction,
    {
      label: 'Share photo',
      icon: Share,
      onPress: () =>
        share.sharePhoto(fileUri).catch(() => showToast("Couldn't share the photo.", 'error')),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => setIsDeleteSheetOpen(true),
    },
  ];

  return (
    <DetailLayout spotting={input} state={state} photo={{ source: { fileUri } }} actions={actions}>
      <UploadCard item={item} />
      {isExhausted && <SupportHint items={[item]} />}
      <TypeActions
        spottingId={spottingId}
        typeId={input.typeId}
        lockReason={state === 'uploading' ? 'The type is locked until the upload ends.' : null}
      />
      {/* The screen closes first, as it would otherwise look for the spotting on the backend. */}
      <DeleteSheet
        isOpen={isDeleteSheetOpen}
        spottingIds={[spottingId]}
        onConfirm={navigation.goBack}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </DetailLayout>
  );
}
