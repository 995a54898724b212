import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock, StateView } from '@/components/ui';
import { radii, spacing } from '@/core/theme';
import type { ThreadDetail } from '@/services/threads';

const SKELETON_BUBBLE_WIDTHS = ['60%', '45%', '72%', '38%', '55%'] as const;

export function ThreadSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownRow}>
          <SkeletonBlock width={width} height={44} borderRadius={radii.card} />
        </View>
      ))}
    </Skeleton>
  );
}

export function EmptyThread({ thread }: { thread: ThreadDetail }) {
  const { t } = useTranslation('chat');
  if (thread.peer) {
    return (
      <StateView
        icon={MessageCircle}
        title={t('conversation.emptyDirectTitle', { name: thread.peer.displayName })}
        message={thread.state === 'request_unsent' ? t('conversation.emptyDirectMessage') : ''}
      />
    );
  }
  const isClosed = thread.state === 'closed';
  return (
    <StateView
      icon={MessageCircle}
      title={t('conversation.emptyTitle')}
      message={t(isClosed ? 'conversation.emptyClosedMessage' : 'conversation.emptyMessage')}
    />
  );
}

export function UnavailableThread() {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  return (
    <StateView
      icon={MessageCircleOff}
      title={t('conversation.unavailableTitle')}
      message={t('conversation.unavailableMessage')}
      action={{ label: t('common:goBack'), onPress: () => navigation.goBack() }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg },
  ownRow: { alignItems: 'flex-end' },
});
