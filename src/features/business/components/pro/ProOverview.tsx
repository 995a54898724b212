import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import {
  Icon,
  ListRow,
  Notice,
  OfflineNotice,
  RowGroup,
  ScreenBody,
  StateView,
} from '@/components/ui';

import { useBilling } from '../../hooks/useBilling';
import { useContactAction } from '../../hooks/useContactAction';
import { useOwnBusiness } from '../../hooks/useOwnBusiness';
import { PRO_FEATURE_ICONS, PRO_FEATURES } from '../../proFeatures';
import { getSubscription } from '../../subscription';
import { BillingActions } from './BillingActions';
import { SubscriptionBanner } from './SubscriptionBanner';

export function ProOverview() {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const { business, isPro, query } = useOwnBusiness();
  const billing = useBilling();
  const contactAction = useContactAction();

  if (!business) {
    return (
      <StateView
        icon={Store}
        title={t('pro.noBusinessTitle')}
        message={t('pro.noBusinessMessage')}
        action={{
          label: t('editor.createTitle'),
          onPress: () => navigation.navigate('BusinessEditor'),
        }}
      />
    );
  }

  const { proUntil } = business;
  const subscription = getSubscription({ isPro, proUntil }, billing?.statusQuery.data);
  return (
    <ScreenBody
      footer={
        billing ? (
          <BillingActions billing={billing} state={subscription.state} />
        ) : (
          !isPro && <Notice icon={Info} message={t('pro.notOnSale')} action={contactAction} />
        )
      }
    >
      <OfflineNotice query={query} />
      <SubscriptionBanner {...subscription} />
      <RowGroup title={t('pro.included')} footer={t('pro.alwaysFree')}>
        {PRO_FEATURES.map((feature) => (
          <ListRow
            key={feature}
            leading={<Icon icon={PRO_FEATURE_ICONS[feature]} color="accent" />}
            label={t(`features.${feature}.title`)}
            description={t(`features.${feature}.description`)}
          />
        ))}
      </RowGroup>
    </ScreenBody>
  );
}
