import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingToolbar, OfflineNotice, TOOLBAR_HEIGHT, usePullToRefresh } from '@/components/ui';
import { createThemedStyles, spacing, useAppTheme } from '@/core/theme';
import { MapPreview } from '@/platform';
import type { Business } from '@/services/businesses';
import { businessPostsQuery } from '@/services/posts';

import { HiddenBusinessNotice } from '../HiddenBusinessNotice';
import { BusinessDetails } from './BusinessDetails';
import { BusinessHeading, MAP_HEIGHT, MAP_OVERLAP } from './BusinessHeading';
import { BusinessMenu } from './BusinessMenu';
import { ContactButtons } from './ContactButtons';
import { TodayPosts } from './TodayPosts';

interface BusinessCardContentProps {
  business: Business;
  query: UseQueryResult<Business>;
}

export function BusinessCardContent({ business, query }: BusinessCardContentProps) {
  const { t } = useTranslation('business');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const [isPastMap, setIsPastMap] = useState(false);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([query.refetch(), queryClient.refetchQueries(businessPostsQuery(business.id))]),
  );
  return (
    <View style={styles.screen}>
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastMap(nativeEvent.contentOffset.y > (MAP_HEIGHT - TOOLBAR_HEIGHT) / 2)
        }
      >
        <MapPreview
          point={{ lat: business.lat, lng: business.lng }}
          color={colors.business}
          padding={{ top: insets.top, right: 0, bottom: MAP_OVERLAP, left: 0 }}
          accessibilityLabel={t('card.map', { address: business.address })}
          style={[styles.map, { height: MAP_HEIGHT + insets.top }]}
        />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
          <BusinessHeading business={business} />
          <OfflineNotice query={query} />
          {business.isHidden && <HiddenBusinessNotice />}
          <ContactButtons business={business} />
          <BusinessDetails business={business} />
          <TodayPosts business={business} />
        </View>
      </ScrollView>
      <FloatingToolbar isOpaque={isPastMap} title={business.name}>
        <BusinessMenu business={business} />
      </FloatingToolbar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { borderRadius: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
