import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import type { Adapters } from '@/platform';
import { nativeAdapters } from '@/platform/native';

import { createFakeBilling } from '../fakes/billing';
import { fakePushService } from '../fakes/push';

// The API runs on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiBaseUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;

const adapters: Adapters = {
  ...nativeAdapters,
  push: fakePushService,
  billing: createFakeBilling(apiBaseUrl),
};

registerRootComponent(() => <App adapters={adapters} apiBaseUrl={apiBaseUrl} />);
