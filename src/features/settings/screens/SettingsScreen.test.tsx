import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/core/session';
import { buildMe } from '@test/builders/account';
import { buildOwnBusiness } from '@test/builders/business';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings(viewer = buildMe()) {
  const view = await renderScreen(SettingsScreen, { viewer });
  await screen.findByText(viewer.displayName);
  return view;
}

const getAnonymousSwitch = () => screen.getByRole('switch', { name: 'Post anonymously' });

async function confirmSignOut() {
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getByLabelText('Sign out'));
  await waitFor(() => expect(useSessionStore.getState().status).toBe('guest'));
}

beforeEach(() => {
  mockApi.onGet('/me/business').reply(200, { business: null });
});

it('offers a guest Sign-in and the legal links only', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Privacy notice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen();
});

it.each([
  [/Edit profile/, 'Profile'],
  [/My posts/, 'MyPosts'],
  [/Notifications/, 'NotificationSettings'],
  [/Blocked people/, 'BlockList'],
  [/Delete account/, 'DeleteAccount'],
])('leads from %s to %s', async (name, expectedRoute) => {
  const { navigation } = await renderSettings();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});

it('offers to activate a business', async () => {
  const { navigation } = await renderSettings();

  fireEvent.press(await screen.findByRole('button', { name: /Activate business/ }));

  expect(navigation.getCurrentRoute()?.name).toBe('BusinessEditor');
});

it('offers Pro to a business owner', async () => {
  mockApi.onGet('/me/business').reply(200, buildOwnBusiness());
  const { navigation } = await renderSettings();

  fireEvent.press(await screen.findByRole('button', { name: /Business Pro/ }));

  expect(navigation.getCurrentRoute()?.name).toBe('BusinessPro');
});

it('saves the default location mode', async () => {
  mockApi.onPatch('/me').reply(200, buildMe({ defaultLocMode: 'exact' }));
  await renderSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Exact' }));

  await waitFor(() =>
    expect(getRequestBodies('patch', '/me')).toEqual([{ defaultLocMode: 'exact' }]),
  );
});

it('selects approximate location along with anonymity', async () => {
  mockApi.onPatch('/me').reply(() => new Promise(() => {}));
  await renderSettings(buildMe({ defaultLocMode: 'exact' }));

  fireEvent.press(getAnonymousSwitch());

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Approximate' })).toBeChecked());
});

it('rolls a default back when saving fails', async () => {
  mockApi.onPatch('/me').networkError();
  const { adapters } = await renderSettings();
  mockApi.onGet('/me').networkError();

  fireEvent.press(getAnonymousSwitch());

  await waitFor(() => expect(adapters.toast.show).toHaveBeenCalled());
  await waitFor(() => expect(getAnonymousSwitch()).not.toBeChecked());
});

it('tells a suspended user so', async () => {
  await renderSettings(buildMe({ isSuspended: true }));

  expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
});

it('revokes the refresh token on sign-out', async () => {
  mockApi.onPost('/auth/logout').reply(204);
  await renderSettings();

  await confirmSignOut();

  expect(getRequestBodies('post', '/auth/logout')).toEqual([{ refreshToken: 'refresh-token' }]);
});

it('clears the tokens on sign-out while the server is unreachable', async () => {
  mockApi.onPost('/auth/logout').networkError();
  const { adapters } = await renderSettings();

  await confirmSignOut();

  expect(await adapters.tokenStorage.read()).toBeNull();
});
