import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraService, CameraViewProps, PhotoPicker } from '@/services/types';
import type { FakeFileStorage, FakePhoto } from './fileStorage';
import { FakePermission } from './permissions';

export class FakeCamera extends FakePermission implements CameraService {
  /** What the shutter captures. */
  photo: Partial<FakePhoto> = {};
  /** While false, a camera view reports an error when it mounts. */
  isAvailable = true;
  readonly CameraView: CameraService['CameraView'];

  constructor(fileStorage: FakeFileStorage) {
    super();
    this.CameraView = createCameraView(this, fileStorage);
  }
}

function createCameraView(camera: FakeCamera, fileStorage: FakeFileStorage) {
  return function CameraView({ ref, onError, ...props }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => fileStorage.writeCacheFile(camera.photo),
    }));
    useEffect(() => {
      if (!camera.isAvailable) {
        onError(new Error('device has no camera'));
      }
    }, [onError]);
    return <View testID="camera-view" {...props} />;
  };
}

export class FakePhotoPicker implements PhotoPicker {
  /** What the user picks. Null cancels the picker. */
  photo: Partial<FakePhoto> | null = {};

  constructor(private readonly fileStorage: FakeFileStorage) {}

  pickPhoto = async (): Promise<string | null> =>
    this.photo && this.fileStorage.writeCacheFile(this.photo);
}
