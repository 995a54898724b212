import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/core/session';
import { buildMe } from '@test/builders/account';
import { getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { DeleteAccountScreen } from './DeleteAccountScreen';

const findButton = (name: string) => screen.findByRole('button', { name });

async function answerConfirmation(answer: string) {
  await renderScreen(DeleteAccountScreen, { viewer: buildMe() });
  fireEvent.press(await findButton('Delete my account'));
  const answerButton = await findButton(answer);
  await act(async () => fireEvent.press(answerButton));
}

it('signs out once the account is deleted', async () => {
  mockApi.onDelete('/me').reply(204);

  await answerConfirmation('Delete for good');

  await waitFor(() => expect(useSessionStore.getState().status).toBe('guest'));
});

it('deletes nothing when the user cancels', async () => {
  await answerConfirmation('Cancel');

  expect(getRequests('delete', '/me')).toEqual([]);
});

it('stays signed in and shows the error when deletion fails', async () => {
  mockApi.onDelete('/me').networkError();

  await answerConfirmation('Delete for good');

  expect(await screen.findByText(/We can't reach Hereabouts/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('member');
});

it('disables deletion while offline', async () => {
  await renderScreen(DeleteAccountScreen, { viewer: buildMe() });
  const deleteButton = await findButton('Delete my account');

  act(() => onlineManager.setOnline(false));

  expect(deleteButton).toBeDisabled();
});
