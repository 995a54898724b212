import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe, buildUserSummary } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { BlockListScreen } from './BlockListScreen';

const namedBlock = { id: 'block-1', user: buildUserSummary(), createdAt: '2026-01-01T12:00:00Z' };
const anonymousBlock = { ...namedBlock, id: 'block-2', user: null };

const renderList = () => renderScreen(BlockListScreen, { viewer: buildMe() });

it('lists a block through an anonymous post without a name', async () => {
  mockApi.onGet('/me/blocks').reply(200, buildPage([anonymousBlock]));
  await renderList();

  expect(await screen.findByText('Anonymous post')).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  mockApi
    .onGet('/me/blocks')
    .reply(({ params }) => [
      200,
      params.cursor ? buildPage([namedBlock]) : buildPage([anonymousBlock], 'next'),
    ]);
  await renderList();

  expect(await screen.findByText('Lena')).toBeVisible();
});

it('empties after unblocking the last person', async () => {
  mockApi.onGet('/me/blocks').reply(200, buildPage([namedBlock]));
  mockApi.onDelete('/me/blocks/block-1').reply(204);
  await renderList();
  const unblockButton = await screen.findByRole('button', { name: 'Unblock Lena' });
  mockApi.onGet('/me/blocks').reply(200, buildPage());

  fireEvent.press(unblockButton);

  expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
});
