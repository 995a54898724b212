import { queryClient } from '@/core/network';
import {
  getMessagesQuery,
  getThreadQuery,
  type ThreadDetail,
  type ThreadMessage,
} from '@/services/threads';
import type { ApiSchemas } from '@/services/types';

/** Returns a promise that settles with the history request in flight, if there is one. */
function getPendingFetch(threadId: string): Promise<unknown> | undefined {
  const { queryKey } = getMessagesQuery(threadId);
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus !== 'fetching') return undefined;
  return query.promise?.catch(() => undefined);
}

function updatePages(
  threadId: string,
  update: (messages: ThreadMessage[], pageIndex: number) => ThreadMessage[],
): void {
  const { queryKey } = getMessagesQuery(threadId);
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(
    queryKey,
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page, index) => ({
          ...page,
          results: update(page.results, index),
        })),
      },
    // A frame does not prove that the rest of the history is current.
    { updatedAt: state?.dataUpdatedAt },
  );
}

/** A response that was read before the frame would overwrite `change`, so it is applied twice. */
function applyFrameChange(threadId: string, change: () => void): void {
  void getPendingFetch(threadId)?.then(change);
  change();
}

function getCachedMessages(threadId: string): ThreadMessage[] | undefined {
  const history = queryClient.getQueryData(getMessagesQuery(threadId).queryKey);
  return history?.pages.flatMap((page) => page.results);
}

/** Fetches what the socket missed, with a request that starts after this call. */
export async function refetchThread(threadId: string): Promise<void> {
  await getPendingFetch(threadId);
  await queryClient.invalidateQueries(
    { queryKey: ['threads', threadId] },
    { cancelRefetch: false },
  );
}

export function insertMessage(message: ThreadMessage): void {
  const { threadId, sequence } = message;
  applyFrameChange(threadId, () => {
    const cachedMessages = getCachedMessages(threadId);
    if (!cachedMessages || cachedMessages.some(({ id }) => id === message.id)) return;
    const newestSequence = cachedMessages[0]?.sequence ?? 0;
    if (sequence > newestSequence) {
      updatePages(threadId, (messages, index) => (index === 0 ? [message, ...messages] : messages));
    }
    // A gap or a late frame: the server's history has the order.
    if (sequence !== newestSequence + 1) void refetchThread(threadId);
  });
}

export function removeMessage(threadId: string, messageId: string): void {
  applyFrameChange(threadId, () =>
    updatePages(threadId, (messages) => messages.filter(({ id }) => id !== messageId)),
  );
}

export function getCachedThreadKind(threadId: string): ThreadDetail['kind'] | undefined {
  return queryClient.getQueryData(getThreadQuery(threadId).queryKey)?.kind;
}

/** Lets Conversation open with its input at once, offline too. The entry is stale from the start. */
export function seedPostThread(post: ApiSchemas['Post']): void {
  const isOnMap = post.status === 'active' || post.status === 'resolved';
  const thread: ThreadDetail = {
    id: post.threadId,
    kind: 'post',
    state: isOnMap ? 'open' : 'closed',
    postTitle: post.event?.title ?? post.text,
    peer: null,
    writesAnonymously: post.isOwner && post.anonymous,
  };
  queryClient.setQueryData(getThreadQuery(post.threadId).queryKey, thread, { updatedAt: 0 });
}
