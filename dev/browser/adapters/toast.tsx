import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radii, spacing, typography, useAppTheme } from '@/core/theme';
import type { ToastAdapter, ToastMessage } from '@/platform';

const TOAST_DURATION_MS = 5_000;

const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

function BrowserToastHost({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const textColor = { color: colors.textInverse };
  return (
    <>
      {children}
      {toast && (
        <View role="alert" style={[styles.card, { top, backgroundColor: colors.surfaceInverse }]}>
          <Text style={[typography.header, textColor]}>{toast.title}</Text>
          {toast.message ? <Text style={[typography.body, textColor]}>{toast.message}</Text> : null}
        </View>
      )}
    </>
  );
}

export const browserToast: ToastAdapter = {
  show: (toast) => useToastStore.setState({ toast }),
  Host: BrowserToastHost,
};

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
});
