// Free of React Native imports, so that Playwright can seed the fake store.

export interface StoredSubscription {
  expiresAt: string;
  isCancelled: boolean;
}

export const getSubscriptionKey = (userId: string): string =>
  `hereabouts.dev.subscription.${userId}`;
