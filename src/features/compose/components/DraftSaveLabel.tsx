import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/core/theme';
import type { DraftValues } from '@/services/drafts';

import type { Composer } from '../hooks/useComposer';
import { useDraftAutosave } from '../hooks/useDraftAutosave';

/** Runs the autosave too, which needs every keystroke and would re-render the form with each. */
export function DraftSaveLabel({ composer }: { composer: Composer }) {
  const { t } = useTranslation('compose');
  const values = useWatch({ control: composer.form.control }) as DraftValues;
  const status = useDraftAutosave(composer.draftId, values, composer.isAutosavePaused);
  if (status === 'empty') return null;
  return (
    <AppText
      variant="meta"
      color={status === 'failed' ? 'danger' : 'textMuted'}
      maxFontSizeMultiplier={1.3}
      style={styles.label}
    >
      {t(status === 'failed' ? 'notSaved' : 'saved')}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { paddingEnd: spacing.md } });
