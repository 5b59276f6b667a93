import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useShowToast } from '@/hooks/useRuntime';
import { useDeleteSpottingsMutation } from '@/hooks/useSpottings';
import { formatCount } from '@/utils/text';

interface DeleteSheetProps {
  isOpen: boolean;
  spottingIds: string[];
  /** Says which stars go with the spottings. */
  starsMessage?: string;
  onConfirm?(): void;
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteSheet(props: DeleteSheetProps) {
  const { isOpen, spottingIds, starsMessage, onConfirm, onDeleted, onClose } = props;
  const deletion = useDeleteSpottingsMutation();
  const showToast = useShowToast();
  const isSingle = spottingIds.length === 1;
  const subject = formatCount(spottingIds.length, 'spotting');
  const consequence = isSingle
    ? 'The photo and any votes on it will be deleted for good.'
    : 'The photos and any votes on them will be deleted for good.';

  function closeSheet(): void {
    deletion.reset();
    onClose();
  }

  async function deleteSpottings(): Promise<void> {
    onConfirm?.();
    try {
      // Unlike the callbacks of `mutate`, this continues if the screen closes meanwhile.
      await deletion.mutateAsync(spottingIds);
    } catch {
      return;
    }
    showToast(isSingle ? 'Spotting deleted.' : `${subject} deleted.`);
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      title={isSingle ? 'Delete this spotting?' : `Delete ${subject}?`}
      message={starsMessage ? `${starsMessage} ${consequence}` : consequence}
      confirmLabel="Delete"
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deleteSpottings}
      onClose={closeSheet}
    />
  );
}
