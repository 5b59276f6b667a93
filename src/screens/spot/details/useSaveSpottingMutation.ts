import { onlineManager, useMutation } from '@tanstack/react-query';
import { useServices, useShowToast } from '@/hooks/useRuntime';
import { useUploadQueue } from '@/hooks/useUploadQueue';
import type { SpottingInput } from '@/services/api/types';
import type { PreparedPhoto } from '@/services/photos/preparePhoto';

/** Succeeds once the spotting is on the device. Online, its upload continues in the background. */
export function useSaveSpottingMutation(photo: PreparedPhoto, onSaved: () => void) {
  const queue = useUploadQueue();
  const { haptics } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: SpottingInput) =>
      queue.enqueueSpotting(input, { image: photo.image.uri, thumb: photo.thumb.uri }),
    onSuccess(spottingId) {
      haptics.trigger('success');
      if (onlineManager.isOnline()) {
        queue.uploadSpotting(spottingId);
      } else {
        showToast('Saved. Upload when back online.');
      }
      onSaved();
    },
    onError: () => haptics.trigger('error'),
  });
}
