import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durationsMs, MIN_TARGET_SIZE, spacing } from '@/core/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export const TOOLBAR_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.sm;

interface FloatingToolbarProps {
  /** True once the cover has scrolled away, so that text passes under a solid bar. */
  isOpaque: boolean;
  /** Shown while the bar is opaque. */
  title?: string;
  /** The trailing buttons. */
  children?: ReactNode;
}

/** A back button and actions over a screen that starts with a photo or a map. */
export function FloatingToolbar({ isOpaque, title, children }: FloatingToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: durationsMs.fast }),
  }));
  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <IconButton
        icon={ChevronLeft}
        label={t('back')}
        variant="elevated"
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      {isOpaque && !!title && (
        <AppText
          variant="header"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  title: { flex: 1, alignSelf: 'center' },
  back: { marginRight: 'auto' },
}));
