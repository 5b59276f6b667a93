import { useEffect, useState } from 'react';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/hooks/useRuntime';
import type { PermissionStatus } from '@/services/types';

export interface CameraPermission {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Reads the status again on each return to the app, which may follow a visit to Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    if (isAppActive) {
      camera.getPermission().then(setStatus);
    }
  }, [camera, isAppActive]);
  return { status, requestPermission: () => camera.requestPermission().then(setStatus) };
}
