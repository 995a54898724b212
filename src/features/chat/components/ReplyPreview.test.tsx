import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildMessage, THREAD_ID } from '@test/builders/chat';
import { buildPage } from '@test/builders/page';
import { buildPost } from '@test/builders/post';
import { mockApi } from '@test/mockApi';
import { openSocket, receiveFrame, withRealtime } from '@test/realtime';
import { renderScreen } from '@test/renderScreen';

import { ConversationScreen } from '../screens/ConversationScreen';
import { ReplyPreview } from './ReplyPreview';

const post = buildPost({ threadId: THREAD_ID, replyCount: 40 });
const Preview = withRealtime(() => <ReplyPreview post={post} />);

function mockHistory(sequences: number[], nextCursor: string | null = null) {
  const messages = sequences.map((sequence) => buildMessage(sequence));
  mockApi.onGet(`/threads/${THREAD_ID}/messages`).reply(200, buildPage(messages, nextCursor));
}

it('shows the latest three replies, oldest first', async () => {
  mockHistory([4, 3, 2, 1]);
  await renderScreen(Preview);

  const replies = await screen.findAllByText(/^Reply/);

  expect(replies.map((reply) => reply.props.children)).toEqual(['Reply 2', 'Reply 3', 'Reply 4']);
});

it("opens the conversation from the post's count", async () => {
  mockHistory([40], 'older');
  const { navigation } = await renderScreen(Preview);
  await screen.findByText('Reply 40');

  fireEvent.press(screen.getByText('See all 40'));

  expect(navigation.getCurrentRoute()?.name).toBe('Conversation');
});

it('counts a reply that arrives', async () => {
  mockHistory([]);
  await renderScreen(Preview);
  await screen.findByText('No replies yet.');
  await openSocket();

  await receiveFrame({ type: 'message:new', message: buildMessage(1) });

  expect(await screen.findByText('See all 1')).toBeOnTheScreen();
});

it('lets the conversation open with its input after the connection is lost', async () => {
  mockHistory([1]);
  await renderScreen(Preview, { viewer: buildMe(), screens: { Conversation: ConversationScreen } });
  mockApi.onPost(`/threads/${THREAD_ID}/read`).networkError();
  const reply = await screen.findByText('Reply 1');
  act(() => onlineManager.setOnline(false));

  fireEvent.press(reply);

  expect(await screen.findByLabelText('Write a reply')).toBeOnTheScreen();
});
