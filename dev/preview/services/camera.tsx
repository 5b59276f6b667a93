import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CameraService, CameraViewProps } from '@/services/types';
import skyUrl from '../../../src/assets/illustrations/congestus.jpg?url';
import { useDeviceStore } from '../device/deviceStore';
import { decodeImage, imageProcessor } from './imageProcessor';
import { createPermissionService } from './permissions';

const MAX_ZOOM = 8;
const PHOTO_ASPECT_RATIO = 3 / 4;

/** Returns the central portrait region of the sample sky, as a phone held upright frames it. */
async function captureSky(zoom: number): Promise<string> {
  const sky = await decodeImage(skyUrl);
  const height = Math.floor(sky.height / zoom);
  const width = Math.floor(height * PHOTO_ASPECT_RATIO);
  const x = Math.floor((sky.width - width) / 2);
  const y = Math.floor((sky.height - height) / 2);
  return imageProcessor.cropImage(skyUrl, { x, y, width, height });
}

function CameraView({ ref, isActive, zoom, onError, style }: CameraViewProps) {
  const hasCamera = useDeviceStore(state => state.hasCamera);
  const scale = Math.min(Math.max(zoom, 1), MAX_ZOOM);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({ capturePhoto: () => captureSky(scale) }), [scale]);

  useEffect(() => {
    if (!hasCamera) {
      reportError(new Error('the device has no camera'));
    }
  }, [hasCamera]);

  return (
    <View style={[styles.viewfinder, style]}>
      {hasCamera && isActive && (
        <Image source={{ uri: skyUrl }} style={[styles.sky, { transform: [{ scale }] }]} />
      )}
    </View>
  );
}

export const camera: CameraService = { ...createPermissionService('cameraPermission'), CameraView };

const styles = StyleSheet.create({
  viewfinder: { overflow: 'hidden', backgroundColor: 'black' },
  sky: { width: '100%', height: '100%' },
});
