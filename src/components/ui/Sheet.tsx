import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durationsMs, radii, spacing } from '@/core/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const MAX_HEIGHT_RATIO = 0.85;
const ANIMATION_CONFIG = { duration: durationsMs.regular };

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Scrolls when it is taller than the sheet. */
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!visible) return null;
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            enablePanDownToClose
            // Over-drag pads the content below the screen's edge, and focus can scroll that into view.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            onClose={onClose}
            topInset={insets.top}
            maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
            animationConfigs={ANIMATION_CONFIG}
            // The library's defaults expose the sheet as one slider, which hides its controls.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={null}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText variant="title" role="heading" style={styles.fill}>
                    {title}
                  </AppText>
                  <IconButton icon={X} label={t('close')} variant="muted" onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginBottom: -spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
