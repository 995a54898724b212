import { act, fireEvent, screen } from '@testing-library/react-native';

import { expireSession } from '@/core/session';
import { buildMe } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { buildPost } from '@test/builders/post';
import { mockApi } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

it('opens on the Map tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('sends a guest from the plus button to Sign-in', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'New post' }));

  expect(await screen.findByRole('button', { name: /Google/ })).toBeOnTheScreen();
});

it('opens Sign-in when the session expires', async () => {
  await renderApp({ viewer: buildMe() });

  await act(expireSession);

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

it('recovers from a render error', async () => {
  mockApi.onGet('/posts').reply(200, buildPage([buildPost({ photos: undefined })]));
  await renderApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  fireEvent.press(screen.getByRole('tab', { name: 'Near you' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Reload' }));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
