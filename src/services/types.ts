import type { ComponentType, PropsWithChildren, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinates, JpegFile, Rectangle } from '@/types/media';

export type Unsubscribe = () => void;

/** `requestable`: the system prompt can still be shown. `blocked`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface AppConfig {
  /** Origin of the backend, without a trailing slash. */
  apiUrl: string;
  supportEmail: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface NetworkMonitor {
  getIsOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG, which may carry an EXIF orientation. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** Magnification relative to the wide-angle lens; the view clamps it to the device's range. */
  zoom: number;
  /** Called when the device has no camera or the session fails. */
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService extends PermissionService {
  CameraView: ComponentType<CameraViewProps>;
}

export interface PhotoPicker {
  /** Resolves to the URI of a temporary copy with its metadata, or null when cancelled. */
  pickPhoto(): Promise<string | null>;
}

export interface JpegOptions {
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Applies the EXIF orientation, scales down (never up) and writes a JPEG with no metadata. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<JpegFile>;
  /** Crops an upright image to `region`, in pixels. Pass the result to `encodeJpeg`. */
  cropImage(uri: string, region: Rectangle): Promise<string>;
}

export interface LocationService extends PermissionService {
  /** Rejects when location is denied, switched off or has no fix within `timeoutMs`. */
  getCoordinates(timeoutMs: number): Promise<Coordinates>;
}

/** Durable files, addressed by name because the directory can move between launches. */
export interface FileStorage {
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Resolves also when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Adds a stored JPEG to a multipart body. */
  appendToForm(form: FormData, fieldName: string, fileName: string): Promise<void>;
  /** Reads a temporary or stored file. */
  readBytes(uri: string): Promise<ArrayBuffer>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Deep link that a tap opens. */
  url: string;
}

export interface NotificationService extends PermissionService {
  showOutcome(notification: LocalNotification): Promise<void>;
  /** Repeats every day from `firstFireAt`, replacing a reminder with the same id. */
  scheduleDailyReminder(notification: LocalNotification, firstFireAt: Date): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
}

/** Deep links, from other apps and from notification taps. */
export interface LinkService {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface SocialAuthorization {
  code: string;
  codeVerifier: string;
}

export interface SocialAuthService {
  /** Runs the PKCE flow in the system browser. Resolves to null when the user cancels. */
  authorize(authorizationUrl: string): Promise<SocialAuthorization | null>;
}

export interface HapticsService {
  trigger(feedback: 'selection' | 'success' | 'error'): void;
}

export interface ShareService {
  sharePhoto(uri: string): Promise<void>;
}

export interface SplashService {
  hide(): Promise<void>;
}

export interface CachedImageProps {
  uri: string;
  /** Identifies the image in the disk cache, so that a new URL signature does not reload it. */
  cacheKey: string;
  resizeMode: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
  onLoad?(): void;
  onError?(): void;
}

export interface ImageCache {
  CachedImage: ComponentType<CachedImageProps>;
  preload(images: Pick<CachedImageProps, 'uri' | 'cacheKey'>[]): void;
  clear(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** What a screen reader says. */
  label: string;
  value: Date;
  maximumDate?: Date;
  onChange(date: Date): void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface AppServices {
  config: AppConfig;
  camera: CameraService;
  fileStorage: FileStorage;
  haptics: HapticsService;
  imageCache: ImageCache;
  imageProcessor: ImageProcessor;
  keyValueStorage: KeyValueStorage;
  links: LinkService;
  location: LocationService;
  networkMonitor: NetworkMonitor;
  notifications: NotificationService;
  photoPicker: PhotoPicker;
  share: ShareService;
  socialAuth: SocialAuthService;
  splash: SplashService;
  tokenStorage: TokenStorage;
  /** A compact control that shows `value` and opens the platform's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
