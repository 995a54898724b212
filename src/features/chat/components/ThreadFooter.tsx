import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Notice } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { createThemedStyles, spacing } from '@/core/theme';
import { useViewer } from '@/features/auth';
import { describeErrorCode } from '@/i18n';
import type { ThreadDetail } from '@/services/threads';

import { ReplyComposer } from './ReplyComposer';
import { RequestButtons } from './RequestButtons';

interface ThreadFooterProps {
  thread: ThreadDetail;
  focusInput?: boolean;
}

/** The input bar, or what takes its place when the viewer cannot write. */
export function ThreadFooter(props: ThreadFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      <FooterContent {...props} />
    </View>
  );
}

function FooterContent({ thread, focusInput }: ThreadFooterProps) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const isGuest = useSessionUserId() === null;
  const isSuspended = useViewer()?.isSuspended;
  const name = thread.peer?.displayName ?? '';

  if (thread.state === 'closed') {
    const key = thread.kind === 'post' ? 'conversation.postClosed' : 'conversation.directClosed';
    return <Notice icon={Lock} message={t(key)} />;
  }
  if (isGuest) {
    return (
      <Button label={t('conversation.signIn')} onPress={() => navigation.navigate('SignIn')} />
    );
  }
  if (isSuspended) return <Notice icon={Lock} message={describeErrorCode('account_suspended')} />;
  if (thread.state === 'request_sent') {
    return <Notice icon={Clock} message={t('request.sent', { name })} />;
  }
  if (thread.state === 'request_received') {
    return (
      <>
        <AppText variant="meta" color="textMuted" centered>
          {t('request.received', { name })}
        </AppText>
        <RequestButtons
          threadId={thread.id}
          peerName={name}
          onDeclined={() => navigation.goBack()}
        />
      </>
    );
  }
  return <ReplyComposer thread={thread} autoFocus={focusInput} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
