import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryFallback, Screen } from '@/components/ui';
import { hasErrorCode } from '@/core/network';
import type { StackRoutes } from '@/core/routes';
import { createThemedStyles } from '@/core/theme';
import { getThreadQuery } from '@/services/threads';

import { ConnectionStrip } from '../components/ConnectionStrip';
import { MessageMenu } from '../components/MessageMenu';
import { ThreadFooter } from '../components/ThreadFooter';
import { ThreadHeader } from '../components/ThreadHeader';
import { ThreadMessageList } from '../components/ThreadMessageList';
import { EmptyThread, ThreadSkeleton, UnavailableThread } from '../components/ThreadStates';
import { useReadReceipt } from '../hooks/useReadReceipt';
import { useThreadHistory } from '../hooks/useThreadHistory';
import type { ThreadItem } from '../threadRows';

export function ConversationScreen({ route }: StaticScreenProps<StackRoutes['Conversation']>) {
  const { threadId, focusInput } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const threadQuery = useQuery(getThreadQuery(threadId));
  const history = useThreadHistory(threadId);
  useReadReceipt(threadId, history.messages[0]?.sequence);

  const [menuItem, setMenuItem] = useState<ThreadItem | null>(null);
  const openMenu = useCallback((item: ThreadItem) => {
    Keyboard.dismiss();
    setMenuItem(item);
  }, []);

  const isUnavailable = [threadQuery, history.query].some(({ error }) =>
    hasErrorCode(error, 'not_found'),
  );
  const thread = isUnavailable ? undefined : threadQuery.data;

  const renderMessages = () => {
    if (isUnavailable) return <UnavailableThread />;
    if (!thread) {
      const refetch = () => Promise.all([threadQuery.refetch(), history.query.refetch()]);
      return <QueryFallback query={{ ...threadQuery, refetch }} skeleton={<ThreadSkeleton />} />;
    }
    if (history.items.length > 0) {
      return <ThreadMessageList history={history} thread={thread} onOpenMenu={openMenu} />;
    }
    if (history.query.data) return <EmptyThread thread={thread} />;
    return <QueryFallback query={history.query} skeleton={<ThreadSkeleton />} />;
  };

  return (
    <Screen background="surface">
      <ThreadHeader thread={thread} />
      {/* The keyboard covers the home bar, for which the footer already has padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        {thread && <ConnectionStrip />}
        {renderMessages()}
        {thread && <ThreadFooter thread={thread} focusInput={focusInput} />}
      </KeyboardAvoidingView>
      <MessageMenu
        item={menuItem}
        isDirect={thread?.kind === 'direct'}
        onClose={() => setMenuItem(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
