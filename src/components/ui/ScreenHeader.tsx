import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/core/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` is for a screen that slides up from the bottom. */
  dismissIcon?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  dismissIcon = 'back',
  onDismiss,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={dismissIcon === 'back' ? ChevronLeft : X}
          label={t(dismissIcon)}
          onPress={onDismiss ?? (() => navigation.goBack())}
        />
      </View>
      <View style={styles.titles}>
        <AppText
          variant="header"
          role="heading"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted" centered numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { minWidth: MIN_TARGET_SIZE + spacing.lg, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  titles: { flex: 1 },
});
