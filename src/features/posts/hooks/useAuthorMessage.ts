import { useOpenDirectThread } from '@/features/chat';
import type { ApiSchemas } from '@/services/types';

interface AuthorMessage {
  name: string;
  openThread: () => void;
}

/** Returns null for an own, anonymous or business post, and while direct messages are disabled. */
export function useAuthorMessage(post: ApiSchemas['Post']): AuthorMessage | null {
  const openDirectThread = useOpenDirectThread();
  const recipient = post.isOwner || post.business ? null : post.author;
  if (!recipient || !openDirectThread) return null;
  return { name: recipient.displayName, openThread: () => openDirectThread(recipient.id) };
}
