import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText, Button, Notice, Skeleton, SkeletonBlock, useOpenUrl } from '@/components/ui';
import { radii } from '@/core/theme';

import type { Billing } from '../../hooks/useBilling';
import type { Subscription } from '../../subscription';

const BUTTON_SKELETON_HEIGHT = 52;

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

const OUTCOME_NOTICES = {
  purchased: { icon: CircleCheck, tone: 'success' },
  restored: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: Info, tone: 'neutral' },
  nothingToRestore: { icon: Info, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'danger' },
  restoreFailed: { icon: CircleAlert, tone: 'danger' },
} as const;

interface BillingActionsProps {
  billing: Billing;
  state: Subscription['state'];
}

export function BillingActions({ billing, state }: BillingActionsProps) {
  const { t } = useTranslation(['business', 'common']);
  const openUrl = useOpenUrl();
  const { statusQuery, pendingAction, outcome, runAction } = billing;

  if (!statusQuery.data) {
    if (statusQuery.isFetching) {
      return (
        <Skeleton>
          <SkeletonBlock height={BUTTON_SKELETON_HEIGHT} borderRadius={radii.card} />
        </Skeleton>
      );
    }
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        message={t('pro.storeFailed')}
        action={{ label: t('common:retry'), onPress: () => void statusQuery.refetch() }}
      />
    );
  }

  const canSubscribe = state === 'none' || state === 'expired';
  const price = statusQuery.data.priceLabel;
  return (
    <>
      {outcome && <Notice {...OUTCOME_NOTICES[outcome]} message={t(`pro.outcome.${outcome}`)} />}
      {canSubscribe && (
        <>
          {' '}
          <Button
            label={t(state === 'none' ? 'pro.subscribe' : 'pro.resubscribe', { price })}
            loading={pendingAction === 'purchase'}
            disabled={pendingAction === 'restore'}
            onPress={() => runAction('purchase')}
          />
          <AppText variant="caption" color="textMuted" centered>
            {t('pro.billingNote')}
          </AppText>
        </>
      )}
      {state === 'active' || state === 'cancelled' ? (
        <Button
          label={t('pro.manage')}
          variant="secondary"
          onPress={() => openUrl(STORE_SUBSCRIPTIONS_URL)}
        />
      ) : (
        <Button
          label={t('pro.restore')}
          variant={state === 'unapplied' ? 'primary' : 'ghost'}
          compact={state !== 'unapplied'}
          loading={pendingAction === 'restore'}
          disabled={pendingAction === 'purchase'}
          onPress={() => runAction('restore')}
        />
      )}
    </>
  );
}
