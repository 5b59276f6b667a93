import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { Badge } from '@/components/Badge';
import { useIsOnline } from '@/hooks/useRuntime';
import { useQueueState, useUploadQueue } from '@/hooks/useUploadQueue';
import { isPending, isRetryable } from '@/services/uploads/queueItem';
import { ActionMenu, OFFLINE_ACTION_DESCRIPTION, type MenuAction } from './ActionMenu';

interface CollectionMenuProps {
  isOpen: boolean;
  canDelete: boolean;
  onDelete(): void;
  onClose(): void;
}

export function CollectionMenu({ isOpen, canDelete, onDelete, onClose }: CollectionMenuProps) {
  const queue = useUploadQueue();
  const items = useQueueState(state => state.items);
  const isOnline = useIsOnline();

  function getUploadProps(itemCount: number): Partial<MenuAction> {
    return {
      isDisabled: itemCount === 0 || !isOnline,
      description: itemCount > 0 && !isOnline ? OFFLINE_ACTION_DESCRIPTION : undefined,
      trailing: itemCount > 0 && <Badge label={String(itemCount)} />,
    };
  }

  const actions: MenuAction[] = [
    {
      label: 'Upload pending',
      icon: CloudUpload,
      onPress: () => queue.uploadPendingSpottings(),
      ...getUploadProps(items.filter(isPending).length),
    },
    {
      label: 'Retry failed',
      icon: RefreshCw,
      onPress: () => queue.retryFailedSpottings(),
      ...getUploadProps(items.filter(isRetryable).length),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      isDisabled: !canDelete,
      onPress: onDelete,
    },
  ];
  return (
    <ActionMenu isOpen={isOpen} title="Collection actions" actions={actions} onClose={onClose} />
  );
}
