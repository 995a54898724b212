import { Image } from 'expo-image';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';

import { Icon, RemoteImage } from '@/components/ui';
import { createThemedStyles, radii } from '@/core/theme';

export const LOGO_SIZE = 80;

interface BusinessLogoProps {
  logoUrl: string | null;
  /** A picked file, which takes the place of `logoUrl`. */
  localUri?: string;
}

export function BusinessLogo({ logoUrl, localUri }: BusinessLogoProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={Store} size={LOGO_SIZE / 2} color="onSolid" />
      {localUri ? (
        <Image source={localUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        logoUrl && <RemoteImage url={logoUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.business,
  },
}));
