import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '@test/builders/account';
import { getRequestBodies, getRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';

import { ProfileEditorScreen } from './ProfileEditorScreen';

const AVATAR_URL = 'https://api.hereabouts.test/api/v1/avatars/1.jpg';

async function renderProfile(viewer = buildMe()) {
  const view = await renderScreen(ProfileEditorScreen, { viewer });
  await screen.findByLabelText('Display name');
  return view;
}

const typeName = (name: string) =>
  fireEvent.changeText(screen.getByLabelText('Display name'), name);

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

it('saves the trimmed name', async () => {
  mockApi.onPatch('/me').reply(200, buildMe({ displayName: 'Mara K' }));
  await renderProfile();

  typeName('  Mara K ');
  await pressButton('Save changes');

  await waitFor(() =>
    expect(getRequestBodies('patch', '/me')).toEqual([{ displayName: 'Mara K' }]),
  );
});

it.each([
  ['   ', "This can't be empty."],
  ['😀'.repeat(51), 'This is too long.'],
])('rejects the name %p', async (name, expectedMessage) => {
  await renderProfile();

  typeName(name);
  await pressButton('Save changes');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  mockApi.onPatch('/me').timeout();
  await renderProfile();

  typeName('Mara K');
  await pressButton('Save changes');

  await screen.findByText(/That took too long/);
  expect(screen.getByDisplayValue('Mara K')).toBeOnTheScreen();
});

it('asks before discarding an unsaved name', async () => {
  await renderProfile();

  typeName('Mara K');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save changes' })).toBeEnabled());
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('uploads a photo from the library', async () => {
  await renderProfile();
  const updatedViewer = buildMe({ avatarUrl: AVATAR_URL });
  mockApi.onPut('/me/avatar').reply(200, updatedViewer);
  mockApi.onGet('/me').reply(200, updatedViewer);

  await pressButton('Add photo');
  await pressButton('Choose from library');

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('uploads the same photo on Retry', async () => {
  const { adapters } = await renderProfile();
  mockApi.onPut('/me/avatar').networkError();
  await pressButton('Add photo');
  await pressButton('Choose from library');

  await pressButton('Retry');

  await waitFor(() => expect(getRequests('put', '/me/avatar')).toHaveLength(2));
  expect(adapters.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
});

it('removes the photo', async () => {
  await renderProfile(buildMe({ avatarUrl: AVATAR_URL }));
  mockApi.onDelete('/me/avatar').reply(200, buildMe());
  mockApi.onGet('/me').reply(200, buildMe());

  await pressButton('Change photo');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});

it('offers Open Settings when the camera is denied', async () => {
  const { adapters } = await renderProfile();
  adapters.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
