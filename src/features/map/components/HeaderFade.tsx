import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { mapColors, useAppTheme } from '@/core/theme';

/** Fades the map out behind the status bar and the floating header, which keeps both legible. */
export function HeaderFade() {
  const { land } = mapColors[useAppTheme().scheme];
  return (
    <LinearGradient
      colors={[`${land}e6`, `${land}99`, `${land}00`]}
      locations={[0, 0.7, 1]}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({ fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
