import { fireEvent, screen } from '@testing-library/react-native';

import { buildMapContent } from '@test/builders/map';
import { mockApi } from '@test/mockApi';
import { renderApp } from '@test/renderApp';

beforeEach(() => {
  mockApi.onGet('/map').reply(200, buildMapContent({}));
});

it('opens on the Map tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('sends a guest from the plus button to Sign-in', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'New post' }));

  expect(await screen.findByRole('button', { name: /Google/ })).toBeOnTheScreen();
});
