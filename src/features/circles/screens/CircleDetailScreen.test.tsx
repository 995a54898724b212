import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { queryClient } from '@/core/network';
import { circlesQuery, type Circle } from '@/services/circles';
import { buildMe } from '@test/builders/account';
import { buildAdministeredCircle, buildCircle } from '@test/builders/circle';
import { buildPage } from '@test/builders/page';
import { buildPost } from '@test/builders/post';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { CircleDetailScreen } from './CircleDetailScreen';

const URL = '/circles/circle-1';
const options = { viewer: buildMe(), params: { circleId: 'circle-1' } };

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

function renderCircle(circle: Circle) {
  mockApi.onGet(URL).reply(200, circle);
  mockApi.onGet(`${URL}/posts`).reply(200, buildPage([buildPost({ text: 'New door code' })]));
  return renderScreen(CircleDetailScreen, options);
}

async function chooseMenuAction(name: string) {
  await pressButton('Circle options');
  await pressButton(name);
}

it("lists the circle's posts", async () => {
  await renderCircle(buildCircle());

  expect(await screen.findByText('New door code')).toBeVisible();
});

it('opens Compose for the circle', async () => {
  const { navigation } = await renderCircle(buildCircle());

  await pressButton('Post to this circle');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Compose', params: options.params });
});

it('shares the code with a link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderCircle(buildAdministeredCircle());

  await pressButton('Share invitation');

  expect(share).toHaveBeenCalledWith({
    message:
      'Join “Linden Street 12” on Hereabouts with the code K7MQ-2XWP, or open hereabouts://join/K7MQ2XWP',
  });
});

it('replaces the code after confirmation', async () => {
  mockApi.onPut(`${URL}/invite-code`).reply(200, buildAdministeredCircle());
  await renderCircle(buildAdministeredCircle());

  await chooseMenuAction('Replace invite code');
  await pressButton('Replace code');

  await waitFor(() =>
    expect(getRequestBodies('put', `${URL}/invite-code`)).toEqual([
      { inviteCode: expect.stringMatching(/^(?!K7MQ2XWP)\w{8}$/) },
    ]),
  );
});

it('closes after the admin deletes the circle', async () => {
  mockApi.onDelete(URL).reply(204);
  const { navigation } = await renderCircle(buildAdministeredCircle());

  await chooseMenuAction('Delete circle');
  await pressButton('Delete');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
});

it('drops the circle from the cached list after leaving', async () => {
  mockApi.onPost(`${URL}/leave`).reply(204);
  await renderCircle(buildCircle());
  queryClient.setQueryData(circlesQuery.queryKey, [buildCircle()]);

  await chooseMenuAction('Leave circle');
  await pressButton('Leave');

  await waitFor(() => expect(queryClient.getQueryData(circlesQuery.queryKey)).toEqual([]));
});

it('shows an error when leaving fails', async () => {
  mockApi.onPost(`${URL}/leave`).networkError();
  const { adapters } = await renderCircle(buildCircle());

  await chooseMenuAction('Leave circle');
  await pressButton('Leave');

  await waitFor(() =>
    expect(adapters.toast.show).toHaveBeenCalledWith(expect.objectContaining({ tone: 'error' })),
  );
});

it('replaces a cached circle once the viewer has been removed', async () => {
  await renderCircle(buildCircle());
  await screen.findByText('New door code');
  mockApi.onGet(URL).reply(404, { code: 'not_found', message: '' });

  await queryClient.invalidateQueries({ queryKey: ['circles'] });

  expect(await screen.findByText('This circle is no longer available')).toBeVisible();
  expect(screen.queryByText('New door code')).not.toBeOnTheScreen();
});
