import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme';

/** While locked it takes no input, because a change would not reach the request in flight. */
export function FieldStack({ isLocked, children }: { isLocked: boolean; children: ReactNode }) {
  return (
    <View
      collapsable={false}
      aria-hidden={isLocked}
      style={[styles.stack, isLocked && styles.locked]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
