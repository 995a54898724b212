import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { getRequests, mockApi } from '@test/mockApi';
import { receiveFrame, withRealtime } from '@test/realtime';
import { renderScreen } from '@test/renderScreen';

import { InboxButton } from '../components/InboxButton';
import { useNotificationUpdates } from './useNotificationUpdates';

const COUNT_URL = '/me/notifications/unread-count';

const Badge = withRealtime(function Badge() {
  useNotificationUpdates();
  return <InboxButton />;
});

function createAdaptersWithPush() {
  const push = { register: jest.fn(async () => 'device-token'), onReceive: jest.fn() };
  return Object.assign(createFakeAdapters(), { push });
}

it('updates the badge when a notification arrives', async () => {
  await renderScreen(Badge, { viewer: buildMe() });
  await waitFor(() => expect(getRequests('get', COUNT_URL)).toHaveLength(1));
  mockApi.onGet(COUNT_URL).reply(200, { unreadCount: 3 });

  await receiveFrame({ type: 'notification:new' });

  expect(await screen.findByRole('button', { name: 'Inbox, 3 unread' })).toBeOnTheScreen();
});

it("registers a member's device and opens the target of a push message", async () => {
  const adapters = createAdaptersWithPush();
  const { navigation } = await renderScreen(Badge, { viewer: buildMe(), adapters });

  const [listener] = adapters.push.onReceive.mock.lastCall;
  act(() => listener({ title: '', body: '', data: { postId: 'post-1' } }));

  expect(adapters.push.register).toHaveBeenCalled();
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PostDetail',
    params: { postId: 'post-1' },
  });
});

it("does not register a guest's device", async () => {
  const adapters = createAdaptersWithPush();

  await renderScreen(Badge, { adapters });

  expect(adapters.push.register).not.toHaveBeenCalled();
});
