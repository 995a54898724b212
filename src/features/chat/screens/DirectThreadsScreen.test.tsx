import { fireEvent, screen } from '@testing-library/react-native';

import type { DirectThread } from '@/services/threads';
import { buildMe } from '@test/builders/account';
import { buildDirectThread, buildMessage, THREAD_ID } from '@test/builders/chat';
import { buildPage } from '@test/builders/page';
import { mockApi } from '@test/mockApi';
import { receiveFrame, withRealtime } from '@test/realtime';
import { renderScreen } from '@test/renderScreen';

import { DirectThreadsScreen } from './DirectThreadsScreen';

const mockThreads = (...threads: DirectThread[]) =>
  mockApi.onGet('/threads').reply(200, buildPage(threads));

const renderAsMember = () => renderScreen(withRealtime(DirectThreadsScreen), { viewer: buildMe() });

it('opens a thread that shows its last message and unread count', async () => {
  mockThreads(buildDirectThread({ unreadCount: 2 }));
  const { navigation } = await renderAsMember();

  fireEvent.press(await screen.findByRole('button', { name: /^Lena, 2 unread, Reply 1/ }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: { threadId: THREAD_ID },
  });
});

it('shows a thread whose first message arrives', async () => {
  mockThreads();
  await renderAsMember();
  await screen.findByText('No messages yet');
  mockThreads(buildDirectThread());

  await receiveFrame({ type: 'message:new', message: buildMessage(1) });

  expect(await screen.findByText('Reply 1')).toBeOnTheScreen();
});

it('removes a request that is declined and confirmed', async () => {
  mockThreads(buildDirectThread({ state: 'request_received' }));
  mockApi.onPost(`/threads/${THREAD_ID}/decline`).reply(() => {
    mockThreads();
    return [200, {}];
  });
  await renderAsMember();

  fireEvent.press(await screen.findByRole('button', { name: 'Decline request from Lena' }));
  await screen.findByText('Decline this request?');
  fireEvent.press(screen.getByLabelText('Decline'));

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('offers Retry when the list fails to load', async () => {
  mockApi.onGet('/threads').reply(503);
  await renderAsMember();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderScreen(DirectThreadsScreen);

  expect(screen.getByText('Talk to your neighbours')).toBeOnTheScreen();
});
