import type { PermissionStatus as SystemPermissionStatus } from 'react-native-permissions';
import type { PermissionStatus } from '@/services/types';

/**
 * Returns the most permissive of `statuses`. Android reports `blocked` only in response to a
 * request; a check of the same permission reports `denied`, which maps to `requestable`.
 */
export function toPermissionStatus(statuses: SystemPermissionStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}
