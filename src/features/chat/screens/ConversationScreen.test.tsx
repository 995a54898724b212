import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { ThreadDetail, ThreadMessage } from '@/services/threads';
import { buildMe, buildUserSummary } from '@test/builders/account';
import { buildMessage, buildThread, THREAD_ID } from '@test/builders/chat';
import { buildPage } from '@test/builders/page';
import { getRequestBodies, getRequests, mockApi } from '@test/mockApi';
import { getSentFrames, openSocket, receiveFrame, withRealtime } from '@test/realtime';
import { renderScreen } from '@test/renderScreen';

import { ConversationScreen } from './ConversationScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const THREAD_URL = `/threads/${THREAD_ID}`;
const MESSAGES_URL = `${THREAD_URL}/messages`;
const Screen = withRealtime(ConversationScreen);

function mockHistory(messages: ThreadMessage[], nextCursor: string | null = null) {
  mockApi.onGet(MESSAGES_URL).reply(200, buildPage([...messages].reverse(), nextCursor));
}

async function renderConversation(thread: Partial<ThreadDetail> = {}, isGuest = false) {
  mockApi.onGet(THREAD_URL).reply(200, buildThread(thread));
  const view = await renderScreen(Screen, {
    viewer: isGuest ? undefined : buildMe(),
    params: { threadId: THREAD_ID },
  });
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  await openSocket();
  return view;
}

const getInput = () => screen.getByLabelText('Write a reply');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

/** Oldest first. */
const getReplyTexts = () =>
  screen
    .getAllByText(/^Reply \d+$/)
    .map((node) => node.props.children)
    .reverse();

async function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  fireEvent.press(getSendButton());
  await waitFor(() => expect(getSentFrames('message:send')).toHaveLength(1));
  return getSentFrames('message:send')[0]!.clientMessageId!;
}

function chooseMenuAction(text: string, label: string) {
  fireEvent(screen.getByText(text), 'longPress');
  fireEvent.press(screen.getByText(label));
}

beforeEach(() => {
  mockHistory([buildMessage(1)]);
  mockApi.onPost(`${THREAD_URL}/read`).reply(204);
});

describe('history', () => {
  it('shows an anonymous author as "Author"', async () => {
    mockHistory([buildMessage(1, { sender: null, isPostAuthor: true })]);
    await renderConversation();

    expect(screen.getByRole('button', { name: 'Author: Reply 1' })).toBeOnTheScreen();
  });

  it('puts a date header before each day', async () => {
    mockHistory([
      buildMessage(1),
      buildMessage(2),
      buildMessage(3, { createdAt: '2026-01-18T12:00:00Z' }),
    ]);
    await renderConversation();

    expect(screen.getAllByRole('heading', { name: /Jan/ })).toHaveLength(2);
  });

  it('loads older messages at the end of the list', async () => {
    mockHistory([buildMessage(2)], 'older');
    await renderConversation();
    mockHistory([buildMessage(1)]);

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitFor(() => expect(getReplyTexts()).toEqual(['Reply 1', 'Reply 2']));
    expect(getRequests('get', MESSAGES_URL).at(-1)!.params).toEqual({ cursor: 'older' });
  });

  it('reports the newest message as read', async () => {
    await renderConversation();

    await waitFor(() =>
      expect(getRequestBodies('post', `${THREAD_URL}/read`)).toEqual([{ sequence: 1 }]),
    );
  });

  it('says so when the thread is gone', async () => {
    mockApi.onGet(MESSAGES_URL).reply(404, { code: 'not_found', message: '' });
    await renderConversation();

    expect(await screen.findByText('This conversation is no longer available')).toBeOnTheScreen();
  });
});

describe('live frames', () => {
  it('shows a repeated frame once', async () => {
    await renderConversation();

    await receiveFrame({ type: 'message:new', message: buildMessage(2) });
    await receiveFrame({ type: 'message:new', message: buildMessage(2) });

    await waitFor(() => expect(getReplyTexts()).toEqual(['Reply 1', 'Reply 2']));
  });

  it('fetches what it missed after joining', async () => {
    await renderConversation();
    mockHistory([buildMessage(1), buildMessage(2)]);

    await receiveFrame({ type: 'joined', threadId: THREAD_ID });

    expect(await screen.findByText('Reply 2')).toBeOnTheScreen();
  });

  it('fills a gap in the sequence from the history', async () => {
    await renderConversation();
    mockHistory([buildMessage(1), buildMessage(2), buildMessage(3)]);

    await receiveFrame({ type: 'message:new', message: buildMessage(3) });

    await waitFor(() => expect(getReplyTexts()).toEqual(['Reply 1', 'Reply 2', 'Reply 3']));
  });

  it('keeps a message that arrives while an older response is in flight', async () => {
    await renderConversation();
    let sendResponse: (() => void) | undefined;
    const stalePage = buildPage([buildMessage(1, { text: 'Reply 10' })]);
    mockApi
      .onGet(MESSAGES_URL)
      .reply(() => new Promise((resolve) => (sendResponse = () => resolve([200, stalePage]))));
    await receiveFrame({ type: 'joined', threadId: THREAD_ID });
    await waitFor(() => expect(sendResponse).toBeDefined());

    await receiveFrame({ type: 'message:new', message: buildMessage(2) });
    await act(async () => sendResponse!());

    await waitFor(() => expect(getReplyTexts()).toEqual(['Reply 10', 'Reply 2']));
  });

  it('removes a message that a moderator hides', async () => {
    await renderConversation();

    await receiveFrame({ type: 'message:hidden', threadId: THREAD_ID, messageId: 'message-1' });

    expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  });

  it('counts new messages on the jump button while scrolled away', async () => {
    await renderConversation();
    const size = { width: 390, height: 800 };
    fireEvent.scroll(screen.getByTestId('message-list'), {
      nativeEvent: { contentOffset: { y: 500 }, contentSize: size, layoutMeasurement: size },
    });

    await receiveFrame({ type: 'message:new', message: buildMessage(2) });

    expect(await screen.findByRole('button', { name: 'Jump to latest, 1 new' })).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('shows a message as sending, then once as sent', async () => {
    await renderConversation();
    const clientMessageId = await sendText(' Reply 2 ');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();

    await receiveFrame({
      type: 'message:new',
      message: buildMessage(2, { clientMessageId, isOwn: true }),
    });

    expect(await screen.findByText(/^Sent/)).toBeOnTheScreen();
    expect(getReplyTexts()).toEqual(['Reply 1', 'Reply 2']);
  });

  it('shows a message once when the history has it before its echo arrives', async () => {
    await renderConversation();
    const clientMessageId = await sendText('Reply 2');
    mockHistory([buildMessage(1), buildMessage(2, { clientMessageId, isOwn: true })]);

    await receiveFrame({ type: 'joined', threadId: THREAD_ID });

    expect(await screen.findByText(/^Sent/)).toBeOnTheScreen();
    expect(getReplyTexts()).toEqual(['Reply 1', 'Reply 2']);
  });

  it('retries a failed message with the same id', async () => {
    await renderConversation();
    const clientMessageId = await sendText('Hello');
    await receiveFrame({ type: 'error', code: 'thread_closed', clientMessageId });
    expect(screen.getByText('Not sent. This conversation is closed.')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Retry'));

    await waitFor(() =>
      expect(getSentFrames('message:send')[1]).toMatchObject({ clientMessageId }),
    );
  });

  it.each([
    ['spaces', '   ', true],
    ['1,000 emoji', '😀'.repeat(1000), false],
    ['1,001 emoji', '😀'.repeat(1001), true],
  ])('sets the state of Send for %s', async (_name, text, isDisabled) => {
    await renderConversation();

    fireEvent.changeText(getInput(), text);

    expect(getSendButton().props.accessibilityState.disabled).toBe(isDisabled);
  });

  it('keeps typed text after the screen closes', async () => {
    const { unmount } = await renderConversation();
    fireEvent.changeText(getInput(), 'Half a thought');
    unmount();

    await renderConversation();

    expect(getInput()).toHaveDisplayValue('Half a thought');
  });

  it('explains the queue while offline', async () => {
    await renderConversation();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/messages wait here for 5 minutes/)).toBeOnTheScreen();
  });

  it('sends a guest to Sign-in', async () => {
    const { navigation } = await renderConversation({}, true);

    fireEvent.press(screen.getByRole('button', { name: 'Sign in to reply' }));

    expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
  });

  it.each(['closed', 'request_sent'] as const)('has no input in state %s', async (state) => {
    await renderConversation({ state });

    expect(screen.queryByRole('button', { name: 'Send' })).not.toBeOnTheScreen();
  });

  it('shows the input once a request is accepted', async () => {
    const directThread = { kind: 'direct', peer: buildUserSummary() } as const;
    mockApi.onPost(`${THREAD_URL}/accept`).reply(200, buildThread(directThread));
    await renderConversation({ ...directThread, state: 'request_received' });

    fireEvent.press(screen.getByRole('button', { name: 'Accept request from Lena' }));

    expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  });
});

describe('long press', () => {
  it('copies the text', async () => {
    await renderConversation();

    chooseMenuAction('Reply 1', 'Copy text');

    expect(setStringAsync).toHaveBeenCalledWith('Reply 1');
  });

  it('reports the message', async () => {
    mockApi.onPost('/messages/message-1/report').reply(204);
    await renderConversation();

    chooseMenuAction('Reply 1', 'Report message');
    fireEvent.press(screen.getByText('Spam or a scam'));
    fireEvent.press(screen.getByRole('button', { name: 'Send report' }));

    await waitFor(() => expect(getRequests('post', '/messages/message-1/report')).toHaveLength(1));
  });

  it('offers no direct message to an anonymous author', async () => {
    mockHistory([buildMessage(1, { sender: null, isPostAuthor: true })]);
    await renderConversation();

    fireEvent(screen.getByText('Reply 1'), 'longPress');

    expect(screen.getByText('Block this post')).toBeOnTheScreen();
    expect(screen.queryByText(/^Message (?!from)/)).not.toBeOnTheScreen();
  });
});
