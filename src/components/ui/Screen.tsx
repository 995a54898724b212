import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/core/theme';

interface ScreenProps {
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** A screen's root, clear of the status bar. */
export function Screen({ background = 'background', children }: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors[background] }}>
      {children}
    </View>
  );
}
