import type { PermissionService, PermissionStatus } from './types';

/** Shows the system prompt only where it can still change the status. */
export async function requestPermissionIfNeeded(
  service: PermissionService
): Promise<PermissionStatus> {
  const status = await service.getPermission();
  return status === 'requestable' ? service.requestPermission() : status;
}
