export { ReplyPreview } from './components/ReplyPreview';
export { useAreaUpdates } from './hooks/useAreaUpdates';
export {
  useDirectMessagesEnabled,
  useOpenDirectThread,
  useUnreadMessageCount,
} from './hooks/useDirectThreads';
export { useRealtimeUpdates } from './hooks/useRealtimeUpdates';

export const chatScreens = {};
