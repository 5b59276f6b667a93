import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import type { CameraHandle } from '@/services/types';
import { camera } from '../camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { createDeviceFactory: jest.fn() },
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/a b.jpg' }) }),
}));

async function renderCamera({ hasDevice = true, zoom = 1 } = {}) {
  const device = hasDevice ? { minZoom: 1, maxZoom: 8 } : undefined;
  jest
    .mocked(VisionCamera.createDeviceFactory)
    .mockResolvedValue({ getDefaultCamera: () => device } as never);
  const ref = createRef<CameraHandle>();
  const onError = jest.fn();
  await render(<camera.CameraView ref={ref} isActive zoom={zoom} onError={onError} />);
  return { ref, onError, cameraProps: jest.mocked(Camera).mock.lastCall?.[0] };
}

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'requestable'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])('maps the permission status %s to %s', async (cameraPermissionStatus, expectedStatus) => {
  Object.assign(VisionCamera, { cameraPermissionStatus });
  expect(await camera.getPermission()).toBe(expectedStatus);
});

it('converts the captured path to a file URI', async () => {
  const { ref } = await renderCamera();
  expect(await ref.current?.capturePhoto()).toBe('file:///cache/a%20b.jpg');
});

it.each([
  [0.5, 1],
  [20, 8],
])('clamps zoom %d to %d', async (zoom, expectedZoom) => {
  const { cameraProps } = await renderCamera({ zoom });
  expect(cameraProps?.zoom).toBe(expectedZoom);
});

it('reports a device with no rear camera', async () => {
  const { onError } = await renderCamera({ hasDevice: false });
  expect(onError).toHaveBeenCalledWith(new Error('no camera device with position "back"'));
});

it('reports a session error', async () => {
  const { cameraProps, onError } = await renderCamera();
  cameraProps?.onError?.(new Error('camera in use'));
  expect(onError).toHaveBeenCalledWith(new Error('camera in use'));
});

it('ignores a zoom request that a newer one cancelled', async () => {
  const { cameraProps, onError } = await renderCamera();
  cameraProps?.onError?.(new Error('CameraControl$OperationCanceledException: new zoomRatio'));
  expect(onError).not.toHaveBeenCalled();
});
