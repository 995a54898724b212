import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, UserAvatar } from '@/components/ui';
import { spacing } from '@/core/theme';
import type { ThreadDetail } from '@/services/threads';

/** What the thread is about, above its first message. */
export function ThreadIntro({ thread: { peer, postTitle } }: { thread: ThreadDetail }) {
  const { t } = useTranslation('chat');
  if (!peer) {
    return (
      <Card style={styles.post}>
        <AppText variant="metaStrong" color="accent">
          {t('conversation.postIntro')}
        </AppText>
        <AppText variant="bodyMedium">{postTitle}</AppText>
      </Card>
    );
  }
  return (
    <View style={styles.peer}>
      <UserAvatar user={peer} size={64} />
      <AppText variant="meta" color="textMuted" centered>
        {t('conversation.directIntro', { name: peer.displayName })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.xs, padding: spacing.lg },
  peer: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
});
