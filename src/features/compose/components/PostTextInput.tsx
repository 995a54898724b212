import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText, FieldError } from '@/components/ui';
import { countCodePoints } from '@/core/text';
import { createThemedStyles, spacing, typography, useAppTheme } from '@/core/theme';

import type { DraftForm } from '../hooks/useDraftForm';
import { MAX_TEXT_CODE_POINTS } from '../postLimits';

/** The text of a balloon or an alert. It has no maxLength, which would cut pasted text short. */
export function PostTextInput({ form }: { form: DraftForm }) {
  const { control, values, update, getError } = form;
  const { t } = useTranslation('compose');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const text = useWatch({ control, name: 'text' });
  const codePointCount = countCodePoints(text);
  return (
    <View>
      <TextInput
        multiline
        scrollEnabled={false}
        aria-label={t('text.label')}
        placeholder={t(
          `text.placeholders.${values.kind === 'alert' ? 'alert' : values.balloonType}`,
        )}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={2}
        value={text}
        onChangeText={(newText) => update({ text: newText })}
        style={styles.input}
      />
      <View style={styles.footer}>
        <View style={styles.error}>
          <FieldError message={getError('text')} />
        </View>
        <AppText
          variant="meta"
          color={codePointCount > MAX_TEXT_CODE_POINTS ? 'danger' : 'textMuted'}
        >
          {codePointCount}/{MAX_TEXT_CODE_POINTS}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...typography.title,
    fontWeight: typography.body.fontWeight,
    minHeight: 2 * typography.title.lineHeight,
    padding: 0,
    textAlignVertical: 'top',
    color: colors.text,
  },
  footer: { flexDirection: 'row', gap: spacing.md, marginBottom: -spacing.sm },
  error: { flex: 1 },
}));
