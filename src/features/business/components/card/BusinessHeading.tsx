import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { getDistanceMeters } from '@/core/geo';
import { spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { useViewerArea } from '@/features/location';
import { formatMeters } from '@/i18n';
import type { Business } from '@/services/businesses';

import { describeOpenStatus } from '../../openingHours';
import { BusinessLogo } from '../BusinessLogo';
import { HeartButton } from './HeartButton';

export const MAP_HEIGHT = 150;
export const MAP_OVERLAP = 28;

export function BusinessHeading({ business }: { business: Business }) {
  const { t } = useTranslation('business');
  const { position } = useViewerArea();
  const status = describeOpenStatus(business, useNow());
  const distance = position && formatMeters(getDistanceMeters(position, business));
  return (
    <View style={styles.heading}>
      <View style={styles.logoRow}>
        <BusinessLogo logoUrl={business.logoUrl} />
        <HeartButton business={business} />
      </View>
      <AppText variant="largeTitle" role="heading">
        {business.name}
      </AppText>
      <View style={styles.statusRow}>
        {!!status && (
          <AppText variant="bodyStrong" color={business.openStatus?.isOpen ? 'success' : 'danger'}>
            {status}
          </AppText>
        )}
        {!!distance && <AppText color="textMuted">{t('card.distance', { distance })}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginTop: -MAP_OVERLAP },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  logoRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
