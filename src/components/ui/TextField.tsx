import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { countCodePoints } from '@/core/text';
import { createThemedStyles, radii, spacing, typography, useAppTheme } from '@/core/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that nothing pasted is lost. */
  maxCodePoints?: number;
}

export function TextField({
  label,
  hideLabel,
  icon,
  trailing,
  hint,
  error,
  maxCodePoints,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const codePointCount = countCodePoints(inputProps.value ?? '');
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="metaStrong" color="textMuted" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.brand}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      {(!!error || !!hint || maxCodePoints !== undefined) && (
        <View style={styles.footer}>
          <AppText
            variant="meta"
            color={error ? 'danger' : 'textMuted'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {error || hint}
          </AppText>
          {maxCodePoints !== undefined && (
            <AppText variant="meta" color={codePointCount > maxCodePoints ? 'danger' : 'textMuted'}>
              {codePointCount}/{maxCodePoints}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs + spacing.xxs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
}));
