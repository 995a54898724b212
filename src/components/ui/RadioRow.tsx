import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles, iconSizes, radii } from '@/core/theme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  selected: boolean;
  onSelect: () => void;
}

/** One option of a single choice, for use inside a RowGroup. */
export function RadioRow({ selected, onSelect, ...rowProps }: RadioRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={selected}
      onPress={() => onSelect()}
    >
      <ListRow {...rowProps} trailing={<View style={[styles.ring, selected && styles.filled]} />} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: iconSizes.regular,
    height: iconSizes.regular,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  filled: { borderWidth: 6, borderColor: colors.accent },
}));
