import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { GradientFill, Icon, Touchable } from '@/components/ui';
import { createThemedStyles, radii } from '@/core/theme';

export const NEW_POST_BUTTON_SIZE = 56;

interface NewPostButtonProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function NewPostButton({ onPress, style }: NewPostButtonProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <Touchable aria-label={t('newPost')} onPress={() => onPress()} style={[styles.button, style]}>
      <GradientFill borderRadius={radii.full} />
      <Icon icon={Plus} size={28} color="onSolid" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    width: NEW_POST_BUTTON_SIZE,
    height: NEW_POST_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: shadows.accent,
  },
}));
