import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, TabHeader } from '@/components/ui';
import type { GeoPoint } from '@/core/geo';
import { spacing } from '@/core/theme';
import { AccountButton } from '@/features/auth';
import {
  LocationGate,
  LocationNotice,
  usePositionReader,
  useViewerArea,
} from '@/features/location';
import { formatRadius, useAreaPostCount, useCreatePost } from '@/features/map';
import { InboxButton } from '@/features/notifications';

import { PostList } from '../components/PostList';

export function NearbyScreen() {
  return <LocationGate>{(center) => <NearbyContent center={center} />}</LocationGate>;
}

function NearbyContent({ center }: { center: GeoPoint }) {
  const { t } = useTranslation(['nearby', 'map']);
  const navigation = useNavigation();
  const { radiusKm, position } = useViewerArea();
  const readPosition = usePositionReader();
  const createPost = useCreatePost();
  const count = useAreaPostCount(center, radiusKm);
  const radius = formatRadius(radiusKm);
  return (
    <Screen>
      <TabHeader
        title={t('title')}
        subtitle={
          count === undefined ? t('within', { distance: radius }) : t('summary', { count, radius })
        }
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={Search}
              label={t('map:search')}
              onPress={() => navigation.navigate('Explore')}
            />
            <InboxButton variant="plain" />
            <AccountButton />
          </View>
        }
      />
      <PostList
        center={center}
        radiusKm={radiusKm}
        notice={<LocationNotice tone="neutral" style={styles.notice} />}
        onCreatePost={createPost}
        // Without a position, a read would open the permission prompt on every pull.
        onRefresh={position ? () => void readPosition() : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
});
