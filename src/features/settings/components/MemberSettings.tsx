import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ListRow,
  Notice,
  OfflineNotice,
  RowGroup,
  Skeleton,
  SkeletonBlock,
  SkeletonRowGroup,
} from '@/components/ui';
import { radii, spacing } from '@/core/theme';
import { useOpenOperatorLink, useViewerQuery } from '@/features/auth';
import type { Me } from '@/services/me';

import { MemberCard } from './AccountCard';
import { BusinessGroup } from './BusinessGroup';
import { PostDefaultsGroup } from './PostDefaultsGroup';

export function MemberSettings({ viewer }: { viewer: Me }) {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useNavigation();
  const viewerQuery = useViewerQuery();
  const openOperatorLink = useOpenOperatorLink();
  return (
    <>
      <OfflineNotice query={viewerQuery} />
      {viewer.isSuspended && (
        <Notice
          icon={ShieldAlert}
          tone="danger"
          message={t('suspended')}
          action={{ label: t('auth:links.contact'), onPress: () => openOperatorLink('contact') }}
        />
      )}
      <MemberCard viewer={viewer} />
      <RowGroup>
        <ListRow
          icon={MessageCircle}
          label={t('myPosts')}
          onPress={() => navigation.navigate('MyPosts')}
        />
        <ListRow
          icon={Bell}
          label={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow icon={Ban} label={t('blocked')} onPress={() => navigation.navigate('BlockList')} />
      </RowGroup>
      <PostDefaultsGroup viewer={viewer} />
      <BusinessGroup />
    </>
  );
}

export function MemberSettingsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={88} borderRadius={radii.card} />
      <SkeletonRowGroup />
      <SkeletonRowGroup />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
