import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildCircle } from '@test/builders/circle';
import { buildPage } from '@test/builders/page';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { CirclesTabScreen } from './CirclesTabScreen';

const renderTab = () => renderScreen(CirclesTabScreen, { viewer: buildMe() });

it('asks a guest to sign in', async () => {
  await renderScreen(CirclesTabScreen);

  expect(screen.getByText('Circles are for members')).toBeVisible();
});

it('offers to start a circle when there is none', async () => {
  mockApi.onGet('/circles').reply(200, buildPage());
  const { navigation } = await renderTab();

  fireEvent.press(await screen.findByRole('button', { name: 'Start a circle' }));

  expect(navigation.getCurrentRoute()?.name).toBe('CreateCircle');
});

it('lists the circles of every page', async () => {
  const firstPage = buildPage([buildCircle()], 'next');
  const lastPage = buildPage([buildCircle({ id: 'circle-2', name: 'Runners' })]);
  mockApi.onGet('/circles').reply(({ params }) => [200, params.cursor ? lastPage : firstPage]);
  await renderTab();

  expect(await screen.findAllByText('2 members · 0.5 km zone')).toHaveLength(2);
});

it('opens a circle', async () => {
  mockApi.onGet('/circles').reply(200, buildPage([buildCircle()]));
  const { navigation } = await renderTab();

  fireEvent.press(await screen.findByText('Linden Street 12'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CircleDetail',
    params: { circleId: 'circle-1' },
  });
});

it('loads the circles on Retry', async () => {
  mockApi.onGet('/circles').networkError();
  await renderTab();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.onGet('/circles').reply(200, buildPage([buildCircle()]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Linden Street 12')).toBeVisible();
});

it('keeps the circles while offline', async () => {
  mockApi.onGet('/circles').reply(200, buildPage([buildCircle()]));
  await renderTab();
  await screen.findByText('Linden Street 12');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/^Offline/)).toBeVisible();
  expect(screen.getByText('Linden Street 12')).toBeVisible();
});
