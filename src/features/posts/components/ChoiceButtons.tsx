import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/core/theme';

interface ChoiceButtonsProps<Choice extends string> {
  options: { value: Choice; label: string; icon: LucideIcon }[];
  value: Choice | null;
  disabled: boolean;
  /** Receives null when the current choice is pressed again. */
  onChange: (value: Choice | null) => void;
}

/** Mutually exclusive reactions, side by side where they fit. */
export function ChoiceButtons<Choice extends string>({
  options,
  value,
  disabled,
  onChange,
}: ChoiceButtonsProps<Choice>) {
  return (
    <View style={styles.row}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Button
            key={option.value}
            compact
            label={option.label}
            icon={option.icon}
            variant={isChosen ? 'strong' : 'secondary'}
            checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(isChosen ? null : option.value)}
            style={styles.button}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
