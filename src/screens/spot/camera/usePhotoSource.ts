import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import { useServices, useShowToast } from '@/hooks/useRuntime';
import { loadCameraPhoto, loadLibraryPhoto, type SourcePhoto } from '@/services/photos/sourcePhoto';
import type { CameraHandle } from '@/services/types';

const ERROR_MESSAGES = {
  camera: "The camera couldn't take that photo. Please try again.",
  library: "That file couldn't be opened as a photo. Please choose another.",
};

/** Takes or picks a photo and passes it to `onPhoto`. A cancelled picker passes nothing. */
export function usePhotoSource(
  cameraRef: RefObject<CameraHandle | null>,
  onPhoto: (photo: SourcePhoto) => void
) {
  const services = useServices();
  const showToast = useShowToast();

  async function loadPhoto(origin: SourcePhoto['origin']): Promise<SourcePhoto | null> {
    if (origin === 'camera') {
      services.haptics.trigger('selection');
      const uri = await cameraRef.current?.capturePhoto();
      return uri ? loadCameraPhoto(services, uri) : null;
    }
    const uri = await services.photoPicker.pickPhoto();
    return uri ? loadLibraryPhoto(services, uri) : null;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: loadPhoto,
    onSuccess: photo => photo && onPhoto(photo),
    onError: (_error, origin) => showToast(ERROR_MESSAGES[origin], 'error'),
  });
  return {
    isLoading: isPending,
    takePhoto: () => mutate('camera'),
    pickPhoto: () => mutate('library'),
  };
}
