import AsyncStorage from '@react-native-async-storage/async-storage';

import { requestConfirmation } from '@/components/ui';
import { apiClient } from '@/core/network';
import { useSessionStore } from '@/core/session';
import type { BillingService, BillingStatus } from '@/platform';

import { getSubscriptionKey, type StoredSubscription } from './billingStorage';

const PRICE_LABEL = '€9.99';
const PERIOD_MS = 30 * 24 * 3_600_000;

const getStorageKey = () =>
  getSubscriptionKey(useSessionStore.getState().credentials?.userId ?? '');

async function getStatus(): Promise<BillingStatus> {
  const storedText = await AsyncStorage.getItem(getStorageKey());
  if (!storedText) return { state: 'none', expiresAt: null, priceLabel: PRICE_LABEL };
  const { expiresAt, isCancelled }: StoredSubscription = JSON.parse(storedText);
  const paidState = isCancelled ? 'cancelled' : 'active';
  const state = Date.parse(expiresAt) > Date.now() ? paidState : 'expired';
  return { state, expiresAt, priceLabel: PRICE_LABEL };
}

/** A store that charges nothing and never renews. It reports to the development server. */
export function createFakeBilling(serverUrl: string): BillingService {
  const reportSubscription = (expiresAt: string | null) =>
    apiClient.put(`${serverUrl}/dev/billing/subscription`, { expiresAt });

  return {
    getStatus,

    async purchase() {
      const isConfirmed = await requestConfirmation({
        title: 'Test store',
        message: `Business Pro, ${PRICE_LABEL} a month. This is a development build, so nothing is charged.`,
        confirmLabel: 'Confirm purchase',
        destructive: false,
      });
      if (!isConfirmed) return 'cancelled';
      const expiresAt = new Date(Date.now() + PERIOD_MS).toISOString();
      try {
        await reportSubscription(expiresAt);
      } catch {
        return 'failed';
      }
      const subscription: StoredSubscription = { expiresAt, isCancelled: false };
      await AsyncStorage.setItem(getStorageKey(), JSON.stringify(subscription));
      return 'purchased';
    },

    async restore() {
      const status = await getStatus();
      if (status.state === 'active' || status.state === 'cancelled') {
        await reportSubscription(status.expiresAt);
      }
      return status;
    },
  };
}
