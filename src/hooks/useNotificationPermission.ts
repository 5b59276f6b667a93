import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionStatus } from '@/services/types';
import { useServices } from './useRuntime';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is undefined until read, and is read again on return from the system settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const status = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, status);
    return status;
  }

  return { permission, requestPermission };
}
