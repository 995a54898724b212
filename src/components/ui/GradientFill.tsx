import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients } from '@/core/theme';

interface GradientFillProps {
  gradient?: keyof typeof gradients;
  borderRadius?: number;
}

/** Fills its parent with a brand gradient. Render it before the parent's content. */
export function GradientFill({ gradient = 'primary', borderRadius }: GradientFillProps) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
