import type { AuthResult } from '@/services/api/types';
import type { LocalNotification, PermissionStatus } from '@/services/types';
import type { Coordinates } from '@/types/media';

export type PermissionName = 'cameraPermission' | 'locationPermission' | 'notificationPermission';

export interface ScheduledReminder extends LocalNotification {
  firstFireAt: string;
}

/** The emulated phone's settings, and a record of what the app asked it to do. */
export interface DeviceState extends Record<PermissionName, PermissionStatus> {
  /** The status that a `requestable` permission takes when the app shows the system prompt. */
  permissionPromptResult: PermissionStatus;
  isAirplaneMode: boolean;
  hasCamera: boolean;
  /** When true, saving a file fails. */
  isStorageFull: boolean;
  /** Null when the device has no position fix. */
  coordinates: Coordinates | null;
  fontScale: number;
  /** The height of the home indicator or the navigation bar, in points. */
  bottomInset: number;
  /** Null follows the browser. */
  colorScheme: 'light' | 'dark' | null;
  /** The deep link that the next launch receives. */
  initialUrl: string | null;
  notifications: LocalNotification[];
  reminders: ScheduledReminder[];
  openedUrls: string[];
}

/** Published as `window.device` for the control panel and Playwright. */
export interface DeviceControls {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  openDeepLink(url: string): void;
  tapNotification(id: string): void;
}

declare global {
  interface Window {
    device: DeviceControls;
    /** Defined by setup.html only. */
    prepareDevice(settings: Partial<DeviceState>, authResult?: AuthResult): Promise<void>;
  }
}
