import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildMessage, buildThread, THREAD_ID } from '@test/builders/chat';
import { buildPage } from '@test/builders/page';
import { listRenderedTexts } from '@test/listRenderedTexts';
import { mockApi } from '@test/mockApi';
import { openSocket, receiveFrame, withRealtime } from '@test/realtime';
import { renderScreen } from '@test/renderScreen';

import { ConversationScreen } from './ConversationScreen';

const THREAD_URL = `/threads/${THREAD_ID}`;

const listRenderedReplies = async (action) =>
  (await listRenderedTexts(action)).filter((text) => /^Reply \d+$/.test(text));

beforeEach(async () => {
  const messages = [4, 3, 2, 1].map((sequence) => buildMessage(sequence));
  mockApi.onGet(THREAD_URL).reply(200, buildThread());
  mockApi.onGet(`${THREAD_URL}/messages`).reply(200, buildPage(messages));
  mockApi.onPost(`${THREAD_URL}/read`).reply(204);
  await renderScreen(withRealtime(ConversationScreen), {
    viewer: buildMe(),
    params: { threadId: THREAD_ID },
  });
  await screen.findByText('Reply 1');
  await openSocket();
});

it('re-renders no message on a keystroke', async () => {
  const replies = await listRenderedReplies(() =>
    fireEvent.changeText(screen.getByLabelText('Write a reply'), 'H'),
  );

  expect(replies).toEqual([]);
});

it('renders only a new message and the one that it follows', async () => {
  const replies = await listRenderedReplies(async () => {
    await receiveFrame({ type: 'message:new', message: buildMessage(5) });
    await screen.findByText('Reply 5');
  });

  expect(replies).toEqual(['Reply 5', 'Reply 4']);
});
