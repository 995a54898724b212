import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession } from '@/core/session';
import { buildPost } from '@test/builders/post';
import {
  addPhoto,
  enterText,
  PHOTOS_URL,
  pressControl,
  publishPost,
  renderCompose,
} from '@test/composeScreen';
import { getRequests, mockApi } from '@test/mockApi';

async function readStoredDrafts() {
  return JSON.parse(await AsyncStorage.getItem('hereabouts.drafts')).state.drafts;
}

const getIdempotencyKeys = (url) =>
  getRequests('post', url).map((request) => request.headers['Idempotency-Key']);

const getUploads = () =>
  getRequests('post', PHOTOS_URL).map(({ data }) => Object.fromEntries(data.entries()));

const waitForDetail = (navigation) =>
  waitFor(() => expect(navigation.getCurrentRoute().name).toBe('PostDetail'));

async function composeBalloon(photoCount = 0) {
  const result = await renderCompose();
  enterText('Message', 'Best pastries in town');
  for (let index = 0; index < photoCount; index++) await addPhoto();
  return result;
}

/** Stores the first photo, and loses the connection during the second. */
async function interruptSecondUpload() {
  const result = await composeBalloon(2);
  mockApi.onPost(PHOTOS_URL).reply(() => (getUploads().length === 2 ? [503] : [201, {}]));
  await publishPost();
  await screen.findByText('Posted, with 1 photo still to go');
  return result;
}

describe('photos', () => {
  it('acceptance 3: disables the add button at four photos', async () => {
    await composeBalloon(4);

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
    expect(screen.getByText(/^Maximum 4/)).toBeOnTheScreen();
  });

  it('limits the picker to the remaining number of photos', async () => {
    const { adapters } = await composeBalloon(2);

    expect(adapters.photoPicker.pickPhotos).toHaveBeenLastCalledWith({
      source: 'library',
      maxCount: 3,
    });
  });

  it('uploads the chosen cover and its description', async () => {
    const { navigation } = await composeBalloon(2);
    await pressControl('button', 'Photo 2');
    enterText('Describe this photo', 'A cardamom bun');
    await pressControl('button', 'Use as cover');

    await publishPost();
    await waitForDetail(navigation);

    expect(getUploads()).toEqual([
      { file: 'file:///photo-1.jpg', isCover: 'false', altText: '' },
      { file: 'file:///photo-2.jpg', isCover: 'true', altText: 'A cardamom bun' },
    ]);
  });

  it('promotes the first photo when the cover is removed', async () => {
    await composeBalloon(2);

    await pressControl('button', 'Photo 1, cover');
    await pressControl('button', 'Remove photo');

    expect(await screen.findByRole('button', { name: 'Photo 1, cover' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    await composeBalloon(2);
    let finishUpload;
    mockApi.onPost(PHOTOS_URL).reply((request) => {
      request.onUploadProgress({ progress: 0.5 });
      return new Promise((resolve) => (finishUpload = resolve));
    });

    await publishPost();

    await waitFor(() =>
      expect(
        screen.getByRole('progressbar', { name: 'Uploading photo 1 of 2' }),
      ).toHaveAccessibilityValue({ now: 25 }),
    );
    await act(async () => finishUpload([503]));
  });
});

describe('drafts', () => {
  it('acceptance 10: saves the draft and disables Publish while offline', async () => {
    await renderCompose();
    act(() => onlineManager.setOnline(false));

    enterText('Message', 'Written underground');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(await readStoredDrafts()).toMatchObject([{ values: { text: 'Written underground' } }]);
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('says so when the draft cannot be stored', async () => {
    await renderCompose();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left on device'));

    enterText('Message', 'Hello');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  });

  it('publishes although the draft cannot be stored', async () => {
    const { navigation } = await composeBalloon();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left on device'));

    await publishPost();

    await waitForDetail(navigation);
  });

  it('offers to continue an unfinished post', async () => {
    (await composeBalloon(1)).unmount();
    await renderCompose();

    await pressControl('button', 'Continue');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Best pastries in town');
    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  });

  it('keeps no draft once its text is deleted', async () => {
    await composeBalloon();

    enterText('Message', '');

    await waitFor(async () => expect(await readStoredDrafts()).toEqual([]));
  });

  it('discards a draft and its photo files after confirmation', async () => {
    const { adapters, navigation } = await composeBalloon(1);

    await pressControl('button', 'Discard draft');
    await pressControl('button', 'Discard');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
    expect(await readStoredDrafts()).toEqual([]);
    expect(adapters.photoPicker.removePhoto).toHaveBeenCalledTimes(1);
  });

  it('deletes the draft once the post and its photos are stored', async () => {
    const { navigation } = await composeBalloon(1);

    await publishPost();
    await waitForDetail(navigation);

    expect(await readStoredDrafts()).toEqual([]);
  });

  it('erases drafts on sign-out', async () => {
    await composeBalloon();

    await act(endSession);

    expect(await readStoredDrafts()).toEqual([]);
  });
});

describe('failed publication', () => {
  it('shows the wait time at the hourly limit, and keeps the form editable', async () => {
    await composeBalloon();
    mockApi.onPost('/posts').reply(429, { code: 'rate_limited', retryAfterSeconds: 2520 });

    await publishPost();

    expect(await screen.findByText(/publish again in 42 min/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Best pastries in town');
  });

  it('repeats the idempotency key after a lost response', async () => {
    const { navigation } = await composeBalloon();
    mockApi.onPost('/posts').timeout();
    await publishPost();
    await screen.findByText("We couldn't confirm your post");
    mockApi.onPost('/posts').reply(201, buildPost());

    await pressControl('button', 'Retry');
    await waitForDetail(navigation);

    const [firstKey, secondKey] = getIdempotencyKeys('/posts');
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  it('publishes with a new key if the unconfirmed post was deleted meanwhile', async () => {
    const { navigation } = await composeBalloon();
    mockApi.onPost('/posts').timeout();
    await publishPost();
    mockApi.onPost('/posts').reply(404, { code: 'not_found' });
    await pressControl('button', 'Retry');
    await screen.findByLabelText('Message');
    mockApi.onPost('/posts').reply(201, buildPost());

    await pressControl('button', 'Publish');
    await waitForDetail(navigation);

    const [firstKey, , thirdKey] = getIdempotencyKeys('/posts');
    expect(thirdKey).not.toBe(firstKey);
  });

  it('uploads only the missing photo when a reopened draft is retried', async () => {
    (await interruptSecondUpload()).unmount();
    const [draft] = await readStoredDrafts();
    const { navigation } = await renderCompose({ params: { draftId: draft.id } });

    await pressControl('button', 'Retry');
    await waitForDetail(navigation);

    const [firstId, secondId] = draft.values.photos.map(({ id }) => id);
    expect(getIdempotencyKeys(PHOTOS_URL)).toEqual([firstId, secondId, secondId]);
    expect(getRequests('post', '/posts')).toHaveLength(1);
  });

  it('can finish without the missing photo', async () => {
    const { navigation } = await interruptSecondUpload();

    await pressControl('button', 'Finish without them');
    await pressControl('button', 'Leave them out');

    await waitForDetail(navigation);
    expect(await readStoredDrafts()).toEqual([]);
  });
});
