import type { Adapters } from '../adapters';
import { nativeAuthBrowser } from './authBrowser';
import { nativeCalendar } from './calendar';
import { nativeLocation } from './location';
import { NativeDateTimeField } from './NativeDateTimeField';
import { NativeMapSurface } from './NativeMapSurface';
import { nativePhotoPicker } from './photoPicker';
import { nativeToast } from './toast';
import { nativeTokenStorage } from './tokenStorage';

export const nativeAdapters: Adapters = {
  MapSurface: NativeMapSurface,
  tokenStorage: nativeTokenStorage,
  authBrowser: nativeAuthBrowser,
  location: nativeLocation,
  photoPicker: nativePhotoPicker,
  calendar: nativeCalendar,
  DateTimeField: NativeDateTimeField,
  toast: nativeToast,
};
