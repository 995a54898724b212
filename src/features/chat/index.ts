import { ConversationScreen } from './screens/ConversationScreen';

export { ReplyPreview } from './components/ReplyPreview';
export { useAreaUpdates } from './hooks/useAreaUpdates';
export {
  useDirectMessagesEnabled,
  useOpenDirectThread,
  useUnreadMessageCount,
} from './hooks/useDirectThreads';
export { useRealtimeUpdates } from './hooks/useRealtimeUpdates';
export { DirectThreadsScreen } from './screens/DirectThreadsScreen';

export const chatScreens = {
  Conversation: { screen: ConversationScreen, linking: 'threads/:threadId' },
};
