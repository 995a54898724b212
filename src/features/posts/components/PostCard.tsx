import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { formatMeters, formatNumber } from '@/i18n';
import type { ApiSchemas } from '@/services/types';

import { useOpenPost } from '../hooks/useOpenPost';
import { getPostAppearance } from '../postAppearance';
import { describeEventStart, orderPhotos, summarizePost } from '../postText';
import { MetaItem } from './MetaItem';
import { PhotoButton } from './PhotoButton';
import { PostTypeTile } from './PostTypeTile';

interface PostCardProps {
  post: ApiSchemas['Post'];
  /** Runs before Detail opens, for a sheet that must close first. */
  onOpen?: () => void;
}

export const PostCard = memo(function PostCard({ post, onOpen }: PostCardProps) {
  const { t } = useTranslation('posts');
  const openPost = useOpenPost();
  const now = useNow();
  const appearance = getPostAppearance(post);
  const hasPhotos = post.photos.length > 0;
  const heading = post.event
    ? `${appearance.label} · ${describeEventStart(post.event, now)}`
    : (post.business?.name ?? appearance.label);

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.content}
        onPress={() => {
          onOpen?.();
          openPost(post.id);
        }}
      >
        <PostTypeTile
          appearance={appearance}
          logoUrl={post.event ? null : post.business?.logoUrl}
        />
        <View style={styles.texts}>
          <View style={styles.headingRow}>
            <AppText
              variant="metaStrong"
              color={appearance.text}
              numberOfLines={1}
              style={styles.heading}
            >
              {heading}
            </AppText>
            {post.distanceMeters !== null && (
              <AppText variant="metaStrong" color="textMuted">
                {formatMeters(post.distanceMeters)}
              </AppText>
            )}
          </View>
          <AppText variant="bodyMedium" numberOfLines={2} style={hasPhotos && styles.besidePhoto}>
            {post.event?.title ?? post.text}
          </AppText>
          <View style={[styles.metaRow, hasPhotos && styles.besidePhoto]}>
            <AppText variant="meta" color="textMuted" style={styles.summary}>
              {summarizePost(post, now)}
            </AppText>
            <View style={styles.counts}>
              {post.heartsCount > 0 && (
                <MetaItem
                  icon={Heart}
                  text={formatNumber(post.heartsCount)}
                  accessibilityLabel={t('heart.count', { count: post.heartsCount })}
                />
              )}
              {post.replyCount > 0 && (
                <MetaItem
                  icon={MessageCircle}
                  text={formatNumber(post.replyCount)}
                  accessibilityLabel={t('replyCount', { count: post.replyCount })}
                />
              )}
            </View>
            {post.circle && <MetaItem icon={Lock} text={post.circle.name} />}
          </View>
        </View>
      </Touchable>
      {/* A sibling of the card's button, as a nested one is hidden from screen readers. */}
      {hasPhotos && (
        <PhotoButton key={post.id} photos={orderPhotos(post)} index={0} style={styles.photo} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  headingRow: { flexDirection: 'row', gap: spacing.sm },
  heading: { flex: 1 },
  besidePhoto: { marginRight: MIN_TARGET_SIZE + spacing.sm },
  metaRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  counts: { flexDirection: 'row', gap: spacing.md },
  summary: { flexShrink: 1 },
  photo: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
