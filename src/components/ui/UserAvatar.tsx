import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radii, useAppTheme } from '@/core/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

interface UserAvatarProps {
  /** Null draws the anonymous avatar. */
  user: { displayName: string; avatarUrl: string | null } | null;
  size?: number;
}

function pickAvatarColor(name: string): string | undefined {
  const codePointSum = [...name].reduce(
    (sum, character) => sum + (character.codePointAt(0) ?? 0),
    0,
  );
  return avatarColors[codePointSum % avatarColors.length];
}

export function UserAvatar({ user, size = 36 }: UserAvatarProps) {
  const { colors } = useAppTheme();
  const backgroundColor = user ? pickAvatarColor(user.displayName) : colors.control;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {user ? (
        <AppText
          variant="bodyStrong"
          color="onSolid"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {[...user.displayName][0]?.toUpperCase()}
        </AppText>
      ) : (
        <Icon icon={VenetianMask} size={size * 0.55} color="textMuted" />
      )}
      {user?.avatarUrl && <RemoteImage url={user.avatarUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
