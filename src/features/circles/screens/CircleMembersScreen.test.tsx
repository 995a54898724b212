import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Circle } from '@/services/circles';
import { buildMe } from '@test/builders/account';
import { buildAdministeredCircle, buildCircle, buildCircleMember } from '@test/builders/circle';
import { buildPage } from '@test/builders/page';
import { getRequestBodies, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { CircleMembersScreen } from './CircleMembersScreen';

const URL = '/circles/circle-1';

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function openMemberMenu(circle: Circle) {
  mockApi.onGet(URL).reply(200, circle);
  mockApi.onGet(`${URL}/members`).reply(200, buildPage([buildCircleMember()]));
  await renderScreen(CircleMembersScreen, { viewer: buildMe(), params: { circleId: circle.id } });
  await pressButton('Options for Lena');
}

it('removes a member from the list after confirmation', async () => {
  await openMemberMenu(buildAdministeredCircle());
  mockApi.onDelete(`${URL}/members/user-lena`).reply(204);
  mockApi.onGet(`${URL}/members`).reply(200, buildPage());

  await pressButton('Remove from circle');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Lena')).not.toBeOnTheScreen());
});

it('sends nothing when the removal is cancelled', async () => {
  await openMemberMenu(buildAdministeredCircle());

  await pressButton('Remove from circle');
  await pressButton('Cancel');

  expect(mockApi.history.delete).toEqual([]);
});

it('transfers the circle after confirmation', async () => {
  await openMemberMenu(buildAdministeredCircle());
  mockApi.onPost(`${URL}/transfer`).reply(200, buildCircle());

  await pressButton('Make admin');
  await screen.findByText('Make Lena the admin?');
  await pressButton('Make admin');

  await waitFor(() =>
    expect(getRequestBodies('post', `${URL}/transfer`)).toEqual([{ userId: 'user-lena' }]),
  );
});

it("offers a plain member none of the admin's actions", async () => {
  await openMemberMenu(buildCircle());

  expect(await screen.findByRole('button', { name: /^Report / })).toBeVisible();
  expect(screen.queryByText(/Make admin|Remove from circle/)).not.toBeOnTheScreen();
});
