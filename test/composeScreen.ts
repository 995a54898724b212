import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/network';
import { ComposeScreen } from '@/features/compose/screens/ComposeScreen';
import type { ApiSchemas } from '@/services/types';

import { buildMe } from './builders/account';
import { buildPost } from './builders/post';
import { getRequestBodies, mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

type RenderOptions = Parameters<typeof renderScreen>[1] & {
  ownBusiness?: ApiSchemas['OwnBusiness'];
};

export const PHOTOS_URL = '/posts/post-1/photos';

/** Renders Compose for a member, with a server that accepts the post and its photos. */
export async function renderCompose({
  ownBusiness = { business: null },
  ...options
}: RenderOptions = {}) {
  mockApi.onGet('/me/business').reply(200, ownBusiness);
  mockApi.onPost('/posts').reply(201, buildPost({ id: 'post-1' }));
  mockApi.onPost(PHOTOS_URL).reply(201, {});
  const result = await renderScreen(ComposeScreen, { viewer: buildMe(), ...options });
  await screen.findByRole('button', { name: /^(Publish|Retry)$/ });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(screen.queryByText('Finding you…')).not.toBeOnTheScreen());
  return result;
}

export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function addPhoto() {
  const countTiles = () => screen.queryAllByRole('button', { name: /^Photo \d/ }).length;
  const initialCount = countTiles();
  await pressControl('button', 'Add photo');
  await pressControl('button', 'Choose from library');
  await waitFor(() => expect(countTiles()).toBe(initialCount + 1));
}

/** Presses the submit button, and returns the body of the request that creates the post. */
export async function publishPost(buttonName = 'Publish') {
  await pressControl('button', buttonName);
  await waitFor(() => expect(getRequestBodies('post', '/posts')).toHaveLength(1));
  return getRequestBodies('post', '/posts')[0];
}
