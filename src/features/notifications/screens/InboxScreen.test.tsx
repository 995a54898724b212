import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InboxEntry } from '@/services/notifications';
import { buildMe } from '@test/builders/account';
import { buildInboxEntry } from '@test/builders/chat';
import { buildPage } from '@test/builders/page';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { InboxScreen } from './InboxScreen';

function renderInbox(...entries: InboxEntry[]) {
  mockApi.onGet('/me/notifications').reply(200, buildPage(entries));
  mockApi.onPost('/me/notifications/read').reply(204);
  return renderScreen(InboxScreen, { viewer: buildMe() });
}

const eventStartsAt = '2026-01-17T18:30:00Z';

it.each<[string, Partial<InboxEntry>, string]>([
  ['Lena replied', { threadId: 'thread-1' }, 'Conversation'],
  ['The author replied', { threadId: 'thread-1', actor: null }, 'Conversation'],
  ['Lena sent you a message', { type: 'direct_message', threadId: 'thread-1' }, 'Conversation'],
  ['New sighting on your alert', { type: 'sighting' }, 'PostDetail'],
  ['An alert was resolved', { type: 'alert_resolved' }, 'PostDetail'],
  [
    'An event has a new time',
    { type: 'event_change', action: 'event_rescheduled', eventStartsAt },
    'PostDetail',
  ],
  [
    'Someone posted in Runners',
    { type: 'circle_post', actor: null, postId: null, circleId: 'circle-1', circleName: 'Runners' },
    'CircleDetail',
  ],
  ['A moderator hid your post', { type: 'moderation', action: 'post_hidden' }, 'PostDetail'],
])('opens the target of "%s"', async (title, entry, routeName) => {
  const { navigation } = await renderInbox(buildInboxEntry(entry));

  fireEvent.press(await screen.findByText(title));

  expect(navigation.getCurrentRoute()?.name).toBe(routeName);
});

it("shows a moderator's reason as typed", async () => {
  const reason = '<b>Spam</b> & {{name}}';
  await renderInbox(buildInboxEntry({ type: 'moderation', action: 'message_hidden', reason }));

  expect(await screen.findByText(`Reason: ${reason}`)).toBeOnTheScreen();
});

it('marks the shown entries as read and keeps them under New', async () => {
  const entry = buildInboxEntry({ isRead: false });
  await renderInbox(entry, buildInboxEntry({ id: 'entry-0' }));

  await waitFor(() =>
    expect(getRequestBodies('post', '/me/notifications/read')).toEqual([
      { until: entry.createdAt },
    ]),
  );
  expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
});

it('leads from the empty inbox to the settings', async () => {
  const { navigation } = await renderInbox();

  fireEvent.press(await screen.findByRole('button', { name: 'Choose what you get' }));

  expect(navigation.getCurrentRoute()?.name).toBe('NotificationSettings');
});
