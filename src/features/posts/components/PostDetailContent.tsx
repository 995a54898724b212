import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice, TOOLBAR_HEIGHT, usePullToRefresh } from '@/components/ui';
import { createThemedStyles, radii, spacing, useAppTheme } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { ReplyPreview } from '@/features/chat';
import { formatDayAndTime } from '@/i18n';
import { invalidatePosts } from '@/services/postCache';
import type { ApiSchemas } from '@/services/types';

import { useCoverHeight } from '../hooks/useCoverHeight';
import { useCoverReturn } from '../hooks/useCoverReturn';
import { usePostDuplication } from '../hooks/usePostDuplication';
import { isLostAlert } from '../postAppearance';
import { getCurrentStatus } from '../postText';
import { AlertSection } from './AlertSection';
import { EventSection } from './EventSection';
import { PostByline } from './PostByline';
import { PostCover } from './PostCover';
import { PostHeading } from './PostHeading';
import { PostMapLink } from './PostMapLink';
import { PostMenu } from './PostMenu';
import { PostToolbar } from './PostToolbar';
import { ReplyBar } from './ReplyBar';
import { SightingTrail } from './SightingTrail';

interface PostDetailContentProps {
  post: ApiSchemas['Post'];
  offlineNotice: ReactNode;
}

export function PostDetailContent({ post, offlineNotice }: PostDetailContentProps) {
  const { t } = useTranslation('posts');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const coverHeight = useCoverHeight();
  const [isCoverOnScreen, setIsCoverOnScreen] = useState(true);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isCoverArriving = useCoverReturn(post.id, isCoverOnScreen);
  const duplication = usePostDuplication(post.id);
  const pullToRefresh = usePullToRefresh(invalidatePosts);

  const status = getCurrentStatus(post, useNow());
  const isActive = status === 'active';
  const isOnMap = isActive || status === 'resolved';
  const hasPhoto = post.photos.length > 0;
  const coverScrollDistance = coverHeight - radii.sheet - insets.top - TOOLBAR_HEIGHT;

  return (
    <View style={styles.screen}>
      {isFocused && hasPhoto && isCoverOnScreen && <StatusBar style="light" />}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverOnScreen(nativeEvent.contentOffset.y < coverScrollDistance)
        }
        refreshControl={<RefreshControl {...pullToRefresh} progressViewOffset={insets.top} />}
      >
        <PostCover post={post} height={coverHeight} isHidden={isCoverArriving} />
        {hasPhoto && (
          <LinearGradient
            colors={[colors.scrim, colors.transparent]}
            style={[styles.statusBarScrim, { height: insets.top + spacing.xl }]}
          />
        )}
        <View style={[styles.body, !isOnMap && { paddingBottom: insets.bottom + spacing.xl }]}>
          {offlineNotice}
          <PostHeading post={post} isActive={isActive} />
          <PostByline post={post} />
          {!isActive && (
            <Notice
              icon={Info}
              tone={status === 'hidden' ? 'warning' : 'neutral'}
              message={t(`statusNotice.${status}`, { time: formatDayAndTime(post.publishAt) })}
            />
          )}
          {post.alert && <AlertSection post={post} alert={post.alert} isActive={isActive} />}
          {isLostAlert(post.alertType) && <SightingTrail post={post} />}
          {post.event && <EventSection post={post} event={post.event} isActive={isActive} />}
          {hasPhoto && isOnMap && !isLostAlert(post.alertType) && <PostMapLink post={post} />}
          {status !== 'scheduled' && <ReplyPreview post={post} />}
        </View>
      </ScrollView>
      <PostToolbar
        post={post}
        isOnMap={isOnMap}
        isOpaque={!isCoverOnScreen}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      {(isOnMap || duplication.undo) && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
          {duplication.undo && (
            <Notice
              icon={Copy}
              tone="success"
              message={t('duplicate.done')}
              action={{ label: t('duplicate.undo'), onPress: duplication.undo }}
            />
          )}
          {isOnMap && <ReplyBar threadId={post.threadId} />}
        </View>
      )}
      <PostMenu
        post={post}
        isOnMap={isOnMap}
        visible={isMenuOpen}
        onDuplicate={duplication.duplicate}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  body: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingTop: spacing.lg + spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // The dark map's land has the colour of the surface.
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
