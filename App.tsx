import Constants from 'expo-constants';

import { App } from '@/App';
import { nativeAdapters } from '@/platform/native';

function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string' || apiBaseUrl === '') {
    throw new Error('extra.apiBaseUrl is missing: set API_BASE_URL when building the app');
  }
  return apiBaseUrl;
}

export function ProductionApp() {
  return <App adapters={nativeAdapters} apiBaseUrl={getApiBaseUrl()} />;
}
