import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText, GradientFill, Icon, Touchable } from '@/components/ui';
import { countCodePoints } from '@/core/text';
import {
  createThemedStyles,
  iconSizes,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  typography,
  useAppTheme,
} from '@/core/theme';
import type { ThreadDetail } from '@/services/threads';

import { saveMessageDraft, useMessageDraftStore } from '../stores/messageDraftStore';
import { enqueueMessage } from '../stores/outboxStore';

const MAX_MESSAGE_CODE_POINTS = 1000;
const COUNTER_THRESHOLD_CODE_POINTS = 900;
const MAX_INPUT_HEIGHT = 128;

interface ReplyComposerProps {
  thread: ThreadDetail;
  autoFocus?: boolean;
}

export function ReplyComposer({ thread, autoFocus }: ReplyComposerProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const text = useMessageDraftStore(({ drafts }) => drafts[thread.id] ?? '');
  const length = countCodePoints(text);
  const excessLength = length - MAX_MESSAGE_CODE_POINTS;
  const canSend = length > 0 && excessLength <= 0;
  const label = t(thread.kind === 'post' ? 'input.reply' : 'input.message');

  const sendDraft = () => {
    enqueueMessage({ threadId: thread.id, text: text.trim() });
    saveMessageDraft(thread.id, '');
  };
  return (
    <>
      {thread.writesAnonymously && (
        <View style={styles.note}>
          <Icon icon={VenetianMask} size={iconSizes.medium} color="textMuted" />
          <AppText variant="caption" color="textMuted">
            {t('input.anonymous')}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <View style={[styles.field, excessLength > 0 && styles.invalidField]}>
          <TextInput
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.brand}
            value={text}
            onChangeText={(value) => saveMessageDraft(thread.id, value)}
            autoFocus={autoFocus}
            multiline
            maxFontSizeMultiplier={2}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={t('input.send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={styles.sendButton}
        >
          {canSend && <GradientFill />}
          <Icon icon={SendHorizontal} color={canSend ? 'onSolid' : 'textMuted'} />
        </Touchable>
      </View>
      {length >= COUNTER_THRESHOLD_CODE_POINTS && (
        <AppText
          variant="caption"
          color={excessLength > 0 ? 'danger' : 'textMuted'}
          aria-live="polite"
          style={styles.counter}
        >
          {excessLength > 0
            ? t('input.tooLong', { count: excessLength })
            : t('input.counter', { count: length, max: MAX_MESSAGE_CODE_POINTS })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
  invalidField: { borderColor: colors.danger },
  input: {
    ...typography.body,
    minHeight: MIN_TARGET_SIZE - 2,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    color: colors.text,
  },
  sendButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  counter: { paddingLeft: spacing.lg },
}));
