import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { getDistanceMeters } from '@/core/geo';
import { iconSizes, radii, spacing, useAppTheme } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { useViewerArea } from '@/features/location';
import { formatMeters } from '@/i18n';
import type { ApiSchemas } from '@/services/types';

import { getPostAppearance } from '../postAppearance';
import { describeEventStart, describeLifetime, getDisplayPoint } from '../postText';
import { MetaItem } from './MetaItem';

const LONG_TEXT_LENGTH = 160;

/** Detail's type tag, distance, time left and text. */
export function PostHeading({ post, isActive }: { post: ApiSchemas['Post']; isActive: boolean }) {
  const { t } = useTranslation('posts');
  const { colors } = useAppTheme();
  const now = useNow();
  const { center } = useViewerArea();
  const appearance = getPostAppearance(post);
  const distance = center && formatMeters(getDistanceMeters(center, getDisplayPoint(post)));
  const headline = post.event?.title ?? post.text;

  return (
    <View style={styles.heading}>
      <View style={styles.tagRow}>
        <View
          style={[
            styles.tag,
            { backgroundColor: colors[appearance.fill] },
            post.alert && styles.alertTag,
          ]}
        >
          <Icon icon={appearance.icon} size={iconSizes.medium} color={appearance.content} />
          <AppText variant="metaStrong" color={appearance.content}>
            {appearance.label}
          </AppText>
        </View>
        <View style={styles.meta}>
          {distance && (
            <MetaItem
              icon={MapPin}
              text={post.locMode === 'approx' ? t('aboutDistance', { distance }) : distance}
            />
          )}
          {isActive && (
            <MetaItem
              icon={Clock}
              text={post.event ? describeEventStart(post.event, now) : describeLifetime(post, now)}
            />
          )}
        </View>
      </View>
      {post.circle && <MetaItem icon={Lock} text={t('circleOnly', { name: post.circle.name })} />}
      <AppText
        variant="title"
        role="heading"
        selectable
        style={headline.length > LONG_TEXT_LENGTH && styles.longText}
      >
        {headline}
      </AppText>
      {post.event && <AppText selectable>{post.text}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  tagRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.full,
  },
  alertTag: { borderRadius: radii.tag },
  meta: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  longText: { fontWeight: '400' },
});
