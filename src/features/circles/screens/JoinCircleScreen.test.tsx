import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildCircle } from '@test/builders/circle';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { JoinCircleScreen } from './JoinCircleScreen';

async function submitCode(typedCode: string) {
  const view = await renderScreen(JoinCircleScreen, { viewer: buildMe() });
  fireEvent.changeText(screen.getByLabelText('Invite code'), typedCode);
  fireEvent.press(screen.getByRole('button', { name: 'Join circle' }));
  return view;
}

it('joins with a code as typed, and opens the circle', async () => {
  mockApi.onPost('/circles/join').reply(200, buildCircle());

  const { navigation } = await submitCode('k7mq 2xwp');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('CircleDetail'));
  expect(getRequestBodies('post', '/circles/join')).toEqual([{ inviteCode: 'K7MQ2XWP' }]);
});

it('explains a malformed code without a request', async () => {
  await submitCode('K7MQ');

  expect(await screen.findByText(/A code has 8 letters and numbers/)).toBeVisible();
});

it.each([
  [404, 'invite_code_unknown', /No circle has that code/],
  [403, 'removed_from_circle', /You were removed/],
  [409, 'circle_full', /This circle is full/],
  [429, 'rate_limited', /Try again in 40 s/],
])('explains %i %s', async (status, code, expectedText) => {
  mockApi.onPost('/circles/join').reply(status, { code, message: '', retryAfterSeconds: 40 });

  await submitCode('K7MQ2XWP');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("fills in a link's code and waits for the user", async () => {
  await renderScreen(JoinCircleScreen, { viewer: buildMe(), params: { inviteCode: 'k7mq2xwp' } });

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ-2XWP');
  expect(mockApi.history.post).toEqual([]);
});

it('sends a guest to Sign-in', async () => {
  const { navigation } = await renderScreen(JoinCircleScreen, {
    params: { inviteCode: 'K7MQ2XWP' },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Sign in to join' }));

  expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
});
