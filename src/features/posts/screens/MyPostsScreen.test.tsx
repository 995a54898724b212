import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveDraft } from '@/services/drafts';
import { buildMe } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { buildPost, getTimeInHours } from '@test/builders/post';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { MyPostsScreen } from './MyPostsScreen';

const DRAFT = {
  id: 'draft-1',
  values: { kind: 'balloon', title: '', text: 'Free sofa', photos: [] },
  submission: null,
};

function renderMyPosts(posts = []) {
  mockApi.onGet('/me/posts').reply(200, buildPage(posts));
  return renderScreen(MyPostsScreen, { viewer: buildMe() });
}

it('lists posts under a heading for their status', async () => {
  await renderMyPosts([
    buildPost({ id: 'post-1', status: 'scheduled', publishAt: getTimeInHours(2) }),
    buildPost({ id: 'post-2' }),
    buildPost({ id: 'post-3', status: 'hidden' }),
  ]);

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  expect(screen.getByText('On the map')).toBeOnTheScreen();
  expect(screen.getByText('Lena · Hidden by a moderator')).toBeOnTheScreen();
});

it('offers a first post when there is none', async () => {
  const { navigation } = await renderMyPosts();

  fireEvent.press(await screen.findByRole('button', { name: 'Write a post' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Compose');
});

it('opens a draft in Compose', async () => {
  await saveDraft(DRAFT);
  const { navigation } = await renderMyPosts();

  fireEvent.press(await screen.findByText('Free sofa'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Compose',
    params: { draftId: 'draft-1' },
  });
});

it('discards a draft after confirmation', async () => {
  await saveDraft(DRAFT);
  await renderMyPosts();

  fireEvent.press(await screen.findByRole('button', { name: 'Discard draft' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(screen.queryByText('Free sofa')).not.toBeOnTheScreen());
});
