import type { ApiSchemas } from '@/services/types';

import { buildUserSummary } from './account';

export const THREAD_ID = 'thread-1';

export function buildThread(
  overrides: Partial<ApiSchemas['ThreadDetail']> = {},
): ApiSchemas['ThreadDetail'] {
  return {
    id: THREAD_ID,
    kind: 'post',
    state: 'open',
    postTitle: 'Anyone know a good bike repair?',
    peer: null,
    writesAnonymously: false,
    ...overrides,
  };
}

export function buildMessage(
  sequence: number,
  overrides: Partial<ApiSchemas['ThreadMessage']> = {},
): ApiSchemas['ThreadMessage'] {
  return {
    id: `message-${sequence}`,
    threadId: THREAD_ID,
    sequence,
    clientMessageId: null,
    text: `Reply ${sequence}`,
    createdAt: '2026-01-15T12:00:00Z',
    sender: buildUserSummary(),
    isPostAuthor: false,
    isOwn: false,
    ...overrides,
  };
}

export function buildDirectThread(
  overrides: Partial<ApiSchemas['DirectThread']> = {},
): ApiSchemas['DirectThread'] {
  return {
    id: THREAD_ID,
    state: 'open',
    peer: buildUserSummary(),
    lastMessage: buildMessage(1),
    unreadCount: 0,
    ...overrides,
  };
}

export function buildInboxEntry(
  overrides: Partial<ApiSchemas['InboxEntry']> = {},
): ApiSchemas['InboxEntry'] {
  return {
    id: 'entry-1',
    type: 'reply',
    action: null,
    actor: buildUserSummary(),
    postId: 'post-1',
    postTitle: 'Lost beagle',
    threadId: null,
    messageText: null,
    circleId: null,
    circleName: null,
    eventStartsAt: null,
    reason: null,
    isRead: true,
    createdAt: '2026-01-15T12:00:00Z',
    ...overrides,
  };
}
