import { useCallback, useEffect, useState } from 'react';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/hooks/useRuntime';
import { requestPermissionIfNeeded } from '@/services/permissions';
import type { PermissionStatus } from '@/services/types';

export interface CameraPermission {
  /** Null until the first request has been answered. */
  status: PermissionStatus | null;
  requestPermission(): void;
}

/** Asks when Spot opens, and reads the status again on return from the system's Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const hasAsked = status !== null;

  const requestPermission = useCallback(() => {
    requestPermissionIfNeeded(camera).then(setStatus);
  }, [camera]);
  useEffect(requestPermission, [requestPermission]);
  useEffect(() => {
    if (hasAsked && isAppActive) {
      camera.getPermission().then(setStatus);
    }
  }, [camera, hasAsked, isAppActive]);

  return { status, requestPermission };
}
