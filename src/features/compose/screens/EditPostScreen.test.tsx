import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { buildEventPost, buildPhoto, buildPost, getTimeInHours } from '@test/builders/post';
import { addPhoto, enterText, PHOTOS_URL, pressControl } from '@test/composeScreen';
import { getRequestBodies, getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { EditPostScreen } from './EditPostScreen';

const POST_URL = '/posts/post-1';

const balloon = buildPost({
  isOwner: true,
  photos: [buildPhoto({ id: 'photo-a' }), buildPhoto({ id: 'photo-b' })],
  coverPhotoId: 'photo-a',
});

async function renderEditor(post = balloon) {
  mockApi.onGet(POST_URL).reply(200, post);
  mockApi.onPatch(POST_URL).reply(200, post);
  mockApi.onAny(/\/photos/).reply(200, {});
  const result = await renderScreen(EditPostScreen, {
    viewer: buildMe(),
    params: { postId: 'post-1' },
  });
  await screen.findByRole('button', { name: /^(Save changes|Back)$/ });
  return result;
}

async function saveChanges(navigation) {
  await pressControl('button', 'Save changes');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
}

it('saves the text without a point, a location mode or anonymity', async () => {
  const { navigation } = await renderEditor();
  enterText('Message', 'Found one, thanks');

  await saveChanges(navigation);

  expect(getRequestBodies('patch', POST_URL)).toEqual([
    { text: 'Found one, thanks', balloonType: 'question' },
  ]);
});

it('saves a new cover', async () => {
  const { navigation } = await renderEditor();
  await pressControl('button', 'Photo 2');
  await pressControl('button', 'Use as cover');

  await saveChanges(navigation);

  expect(getRequestBodies('patch', `${PHOTOS_URL}/photo-b`)).toEqual([
    { altText: '', isCover: true },
  ]);
});

it('deletes a removed photo and uploads an added one', async () => {
  const { navigation } = await renderEditor();
  await pressControl('button', 'Photo 2');
  await pressControl('button', 'Remove photo');
  await addPhoto();

  await saveChanges(navigation);

  expect(getRequests('delete', `${PHOTOS_URL}/photo-b`)).toHaveLength(1);
  expect(getRequests('post', PHOTOS_URL)).toHaveLength(1);
});

it("saves an event's details", async () => {
  const { navigation } = await renderEditor(buildEventPost({ isOwner: true }));
  enterText('Title', 'Jazz by the river');

  await saveChanges(navigation);

  expect(getRequestBodies('patch', POST_URL)).toMatchObject([
    { event: { title: 'Jazz by the river' } },
  ]);
});

it('reschedules a scheduled post', async () => {
  const publishAt = getTimeInHours(30);
  const { navigation } = await renderEditor({ ...balloon, status: 'scheduled' });
  enterText('Publish at', publishAt);

  await saveChanges(navigation);

  expect(getRequestBodies('patch', POST_URL)).toMatchObject([{ publishAt }]);
});

it('keeps the changes when saving fails', async () => {
  await renderEditor();
  mockApi.onPatch(POST_URL).networkError();
  enterText('Message', 'Found one, thanks');

  await pressControl('button', 'Save changes');

  expect(await screen.findByText(/can't reach Hereabouts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Found one, thanks');
});

it('asks before discarding changes', async () => {
  await renderEditor();
  enterText('Message', 'Found one, thanks');

  await pressControl('button', 'Close');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it.each([{ isOwner: false }, { status: 'expired' }])(
  'refuses a post with %j',
  async (overrides) => {
    await renderEditor({ ...balloon, ...overrides });

    expect(screen.getByText("This post can't be edited")).toBeOnTheScreen();
  },
);
