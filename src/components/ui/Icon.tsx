import type { LucideIcon } from 'lucide-react-native';

import { iconSizes, useAppTheme, type ColorToken } from '@/core/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  filled?: boolean;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ icon: Glyph, size = iconSizes.regular, color = 'text', filled }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={filled ? colors[color] : 'none'}
      style={glyphStyle}
      aria-hidden
    />
  );
}

const glyphStyle = { flexShrink: 0, position: 'relative' } as const;
