import { Text, type TextProps } from 'react-native';

import { typography, useAppTheme, type ColorToken, type TextVariant } from '@/core/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
