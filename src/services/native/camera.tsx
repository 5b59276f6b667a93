import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import type { CameraDevice } from 'react-native-vision-camera';
import type { CameraService, CameraViewProps, PermissionStatus } from '@/services/types';
import { toFileUri } from './fileUri';

/**
 * Resolves the default rear camera, whose zoom factor 1 is the wide-angle lens. `useCameraDevice`
 * is not used because it returns undefined both while loading and when there is no camera.
 */
async function findRearCamera(): Promise<CameraDevice> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera('back');
  if (!device) {
    throw new Error('no camera device with position "back"');
  }
  return device;
}

/** CameraX rejects a zoom request when a newer one replaces it or the session is paused. */
function isCancelledOperation(error: Error): boolean {
  return error.message.includes('OperationCanceledException');
}

function CameraView({ ref, isActive, zoom, onError, style }: CameraViewProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const [lookupError, setLookupError] = useState<Error>();
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useEffect(() => {
    findRearCamera().then(setDevice, setLookupError);
  }, []);

  useEffect(() => {
    if (lookupError) {
      onError(lookupError);
    }
  }, [lookupError, onError]);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        return toFileUri(filePath);
      },
    }),
    [photoOutput]
  );

  function handleSessionError(error: Error) {
    if (!isCancelledOperation(error)) {
      onError(error);
    }
  }

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      device={device}
      isActive={isActive}
      onError={handleSessionError}
      outputs={[photoOutput]}
      style={style}
      zoom={Math.min(Math.max(zoom, device.minZoom), device.maxZoom)}
    />
  );
}

async function getPermission(): Promise<PermissionStatus> {
  switch (VisionCamera.cameraPermissionStatus) {
    case 'authorized':
      return 'granted';
    case 'not-determined':
      return 'requestable';
    default:
      return 'blocked';
  }
}

export const camera: CameraService = {
  CameraView,
  getPermission,
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    return getPermission();
  },
};
