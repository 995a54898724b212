import { useNavigation } from '@react-navigation/native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';

import { AppText, Icon, Touchable } from '@/components/ui';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '@/core/theme';
import { useMemberAction } from '@/features/auth';

/** Looks like an input, and opens the post's conversation with the keyboard up. */
export function ReplyBar({ threadId }: { threadId: string }) {
  const { t } = useTranslation('posts');
  const styles = useStyles();
  const navigation = useNavigation();
  const asMember = useMemberAction();
  return (
    <Touchable
      onPress={asMember(() => navigation.navigate('Conversation', { threadId, focusInput: true }))}
      style={styles.bar}
    >
      <AppText color="textMuted">{t('writeReply')}</AppText>
      <Icon icon={SendHorizontal} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: MIN_TARGET_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
}));
