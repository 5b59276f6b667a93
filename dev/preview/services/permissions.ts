import type { PermissionService } from '@/services/types';
import { useDeviceStore } from '../device/deviceStore';
import type { PermissionName } from '../device/types';

export function createPermissionService(name: PermissionName): PermissionService {
  return {
    getPermission: async () => useDeviceStore.getState()[name],
    async requestPermission() {
      const state = useDeviceStore.getState();
      if (state[name] === 'requestable') {
        useDeviceStore.setState({ [name]: state.permissionPromptResult });
      }
      return useDeviceStore.getState()[name];
    },
  };
}
