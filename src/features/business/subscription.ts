import type { BillingStatus } from '@/platform';

export interface Subscription {
  /** `granted` is Pro with no store subscription. `unapplied` is the reverse. */
  state: 'none' | 'active' | 'granted' | 'cancelled' | 'expired' | 'unapplied';
  endsAt: string | null;
}

/** The server's `proUntil` decides whether a business has Pro. The store says whether it renews. */
export function getSubscription(
  { isPro, proUntil }: { isPro: boolean; proUntil: string | null },
  storeStatus: BillingStatus | undefined,
): Subscription {
  const storeState = storeStatus?.state;
  const isPaid = storeState === 'active' || storeState === 'cancelled';
  if (isPro) {
    const renewsAt = storeState === 'active' ? storeStatus?.expiresAt : null;
    return { state: isPaid ? storeState : 'granted', endsAt: renewsAt ?? proUntil };
  }
  if (isPaid) return { state: 'unapplied', endsAt: null };
  const endsAt = proUntil ?? storeStatus?.expiresAt ?? null;
  return { state: endsAt ? 'expired' : 'none', endsAt };
}
