import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { Adapters } from '@/platform';

import { createFakeBilling } from '../fakes/billing';
import { fakePushService } from '../fakes/push';
import { browserAuthBrowser } from './adapters/authBrowser';
import { BrowserDateTimeField } from './adapters/BrowserDateTimeField';
import { browserCalendar } from './adapters/calendar';
import { browserLocation } from './adapters/location';
import { browserPhotoPicker } from './adapters/photoPicker';
import { browserToast } from './adapters/toast';
import { browserTokenStorage } from './adapters/tokenStorage';
import { BrowserMapSurface } from './map/BrowserMapSurface';
import { PhoneFrame } from './PhoneFrame';
import { readPreviewDevice } from './previewDevice';

const MAX_PHONE_WIDTH_PIXELS = 500;

const apiBaseUrl = `http://${window.location.hostname}:${readPreviewDevice().apiPort}`;

const adapters: Adapters = {
  MapSurface: BrowserMapSurface,
  tokenStorage: browserTokenStorage,
  authBrowser: browserAuthBrowser,
  location: browserLocation,
  photoPicker: browserPhotoPicker,
  calendar: browserCalendar,
  DateTimeField: BrowserDateTimeField,
  toast: browserToast,
  push: readPreviewDevice().hasPush ? fakePushService : undefined,
  billing: readPreviewDevice().hasBilling ? createFakeBilling(apiBaseUrl) : undefined,
};

function PreviewApp() {
  return <App adapters={adapters} apiBaseUrl={apiBaseUrl} />;
}

registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH_PIXELS ? PhoneFrame : PreviewApp);
