import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton, Touchable, UserAvatar } from '@/components/ui';
import { iconSizes, MIN_TARGET_SIZE, spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { formatAge } from '@/i18n';
import type { ApiSchemas } from '@/services/types';

import { useAuthorMessage } from '../hooks/useAuthorMessage';
import { orderPhotos } from '../postText';
import { PhotoButton } from './PhotoButton';
import { PostTypeTile } from './PostTypeTile';

const BUSINESS_APPEARANCE = { icon: Store, fill: 'business', content: 'onSolid' } as const;

/** Who posted and when, beside the post's photos. */
export function PostByline({ post }: { post: ApiSchemas['Post'] }) {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const now = useNow();
  const authorMessage = useAuthorMessage(post);
  const { business } = post;
  const photos = orderPhotos(post);
  const author = post.anonymous ? null : post.author;
  const name =
    business?.name ?? author?.displayName ?? t(post.isOwner ? 'anonymousOwner' : 'anonymous');
  const history = [
    post.status !== 'scheduled' && formatAge(post.publishAt, now),
    post.editedAt && t('edited'),
  ];

  const texts = (
    <View style={styles.texts}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="meta" color="textMuted">
        {history.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
  return (
    <View style={styles.byline}>
      {business ? (
        <Touchable
          role="link"
          onPress={() => navigation.navigate('BusinessCard', { businessId: business.id })}
          style={styles.author}
        >
          <PostTypeTile appearance={BUSINESS_APPEARANCE} logoUrl={business.logoUrl} />
          {texts}
          <Icon icon={ChevronRight} size={iconSizes.medium} color="textMuted" />
        </Touchable>
      ) : (
        <View style={[styles.author, styles.member]}>
          <UserAvatar user={author} size={40} />
          {texts}
          {authorMessage && (
            <IconButton
              icon={MessageCircle}
              label={t('writeToAuthor', { name: authorMessage.name })}
              variant="muted"
              onPress={authorMessage.openThread}
              style={styles.messageButton}
            />
          )}
        </View>
      )}
      {photos.length > 1 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <PhotoButton key={photo.id} photos={photos} index={index} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  author: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  member: { flexGrow: 1 },
  messageButton: { marginLeft: 'auto' },
  texts: { flexShrink: 1 },
  photos: { flexDirection: 'row', gap: spacing.sm },
});
