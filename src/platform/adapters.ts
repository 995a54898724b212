import type { ComponentType, PropsWithChildren } from 'react';

import type { GeoPoint } from '@/core/geo';

import type { MapSurfaceComponent } from './map';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface AuthBrowser {
  /** The URL to which the server redirects after the consent page. */
  getRedirectUrl(): string;
  /** Resolves with the redirect URL and its query, or with null if the user closed the page. */
  openConsentPage(url: string): Promise<string | null>;
}

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface DevicePosition extends GeoPoint {
  /** True if the user granted approximate location only. */
  isCoarse: boolean;
}

export interface LocationAdapter {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Reads the position once. Resolves with null if none is available within the timeout. With
   * `mayPrompt`, Android offers to switch location services on.
   */
  readPosition(options?: {
    timeoutMs?: number;
    mayPrompt?: boolean;
  }): Promise<DevicePosition | null>;
}

export type PhotoSource = 'camera' | 'library';

/** A compressed JPEG that survives an app restart until it is removed. Serializable as JSON. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickResult =
  { status: 'picked'; photos: LocalPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Rejects if a selected file cannot be decoded. */
  pickPhotos(options: { source: PhotoSource; maxCount: number }): Promise<PhotoPickResult>;
  /** Downloads a photo that the server already stores, so that a new post can upload it again. */
  downloadPhoto(
    photo: { url: string; width: number; height: number },
    headers: Record<string, string>,
  ): Promise<LocalPhoto>;
  /** Returns the URI to display. The stored `uri` can be stale after an app update. */
  getPhotoUri(photo: LocalPhoto): string;
  removePhoto(photo: LocalPhoto): Promise<void>;
  /** Appends `photo` to `form` as the multipart file `fieldName`. */
  appendPhoto(form: FormData, fieldName: string, photo: LocalPhoto): Promise<void>;
}

export interface CalendarEntry {
  title: string;
  notes: string;
  location: string;
  startsAt: Date;
  endsAt: Date;
  /** IANA name. */
  timeZone: string;
}

export interface CalendarAdapter {
  /** Requests write access if necessary. Rejects if the device has no writable calendar. */
  addEntry(entry: CalendarEntry): Promise<'added' | 'denied'>;
}

export interface DateTimeFieldProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  onChange(value: Date): void;
  /** Accessibility label. The caller renders the visible one. */
  label: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface ToastMessage {
  tone: 'success' | 'error' | 'warning';
  title: string;
  message?: string;
}

export interface ToastAdapter {
  show(toast: ToastMessage): void;
  /** Wraps the app once, inside the safe-area provider, and renders toasts above its children. */
  Host: ComponentType<PropsWithChildren>;
}

export interface PushMessage {
  title: string;
  body: string;
  /** Identifiers of the target that the message opens. */
  data: Record<string, string>;
}

export interface PushService {
  /** Resolves with the device token, or with null if the user denied notifications. */
  register(): Promise<string | null>;
  /** Returns the function that removes `listener`. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}

export interface BillingStatus {
  state: 'none' | 'active' | 'cancelled' | 'expired';
  /** ISO 8601 end of the paid period. */
  expiresAt: string | null;
  /** The store's localized monthly price. */
  priceLabel: string;
}

export interface BillingService {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<'purchased' | 'cancelled' | 'failed'>;
  restore(): Promise<BillingStatus>;
}

/** Everything that depends on the device. Each entry point passes its own set to `<App>`. */
export interface Adapters {
  MapSurface: MapSurfaceComponent;
  tokenStorage: TokenStorage;
  authBrowser: AuthBrowser;
  location: LocationAdapter;
  photoPicker: PhotoPicker;
  calendar: CalendarAdapter;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  toast: ToastAdapter;
  push?: PushService;
  billing?: BillingService;
}
