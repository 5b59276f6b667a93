import { useState } from 'react';
import type { RootScreenProps } from '@/navigation/types';
import type { SourcePhoto } from '@/services/photos/sourcePhoto';
import { CameraStep } from './camera/CameraStep';
import { useCameraPermission } from './camera/useCameraPermission';
import { DraftSteps } from './DraftSteps';
import { useCurrentPlace } from './useCurrentPlace';

export function SpotScreen({ navigation, route }: RootScreenProps<'Spot'>) {
  const [photo, setPhoto] = useState<SourcePhoto | null>(null);
  const cameraPermission = useCameraPermission();
  // Waiting for the camera keeps the two system prompts apart.
  const currentPlace = useCurrentPlace(cameraPermission.status === 'granted');

  if (!photo) {
    return (
      <CameraStep
        permission={cameraPermission}
        country={currentPlace?.country ?? null}
        onPhoto={setPhoto}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <DraftSteps
      photo={photo}
      place={photo.origin === 'library' ? photo.place : currentPlace}
      presetTypeId={route.params?.typeId ?? null}
      onRetake={() => setPhoto(null)}
      onSaved={() => navigation.popTo('Main', { screen: 'Collection' })}
    />
  );
}
