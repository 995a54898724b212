import { File, storedUris } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { endSession } from '@/core/session';

import { nativePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

jest.mock('expo-file-system', () => {
  const uris = new Set();
  class Entry {
    static downloadFileAsync = jest.fn(async (_url, destination) => uris.add(destination.uri));
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get exists() {
      return uris.has(this.uri);
    }
    create() {}
    async move(destination) {
      uris.add(destination.uri);
    }
    delete() {
      uris.forEach((uri) => uri.startsWith(this.uri) && uris.delete(uri));
    }
  }
  const Paths = { document: 'file:///documents', basename: (uri) => uri.split('/').pop() };
  return { Directory: Entry, File: Entry, Paths, storedUris: uris };
});

const image = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/saved.jpg', width: 1600, height: 1200 })),
  release: jest.fn(),
};
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };

async function pickFromLibrary(sizes = [{ width: 4000, height: 3000 }], maxCount = 4) {
  const assets = sizes.map((size) => ({ uri: 'file:///cache/original.heic', ...size }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return (await nativePhotoPicker.pickPhotos({ source: 'library', maxCount })).photos;
}

beforeEach(() => {
  storedUris.clear();
  ImageManipulator.manipulate.mockReturnValue(context);
});

it.each([
  [{ width: 4000, height: 3000 }, { width: 1600 }],
  [{ width: 3000, height: 4000 }, { height: 1600 }],
])('resizes %j by its long edge', async (size, expectedResize) => {
  await pickFromLibrary([size]);

  expect(context.resize).toHaveBeenCalledWith(expectedResize);
});

it('does not enlarge a small photo', async () => {
  await pickFromLibrary([{ width: 800, height: 600 }]);

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves a JPEG at 80% quality', async () => {
  await pickFromLibrary();

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the decoded image', async () => {
  await pickFromLibrary();

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
});

it('stores the photo in the document directory', async () => {
  const [photo] = await pickFromLibrary();

  expect(photo.uri).toMatch(/^file:\/\/\/documents\//);
  expect([...storedUris]).toEqual([photo.uri]);
});

it("deletes the picker's copy of the original", async () => {
  storedUris.add('file:///cache/original.heic');

  await pickFromLibrary();

  expect(storedUris).not.toContain('file:///cache/original.heic');
});

it('returns at most maxCount photos when the system picker ignores the limit', async () => {
  expect(await pickFromLibrary(Array(3).fill({ width: 800, height: 600 }), 2)).toHaveLength(2);
});

it('reports a cancelled selection', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  const result = await nativePhotoPicker.pickPhotos({ source: 'library', maxCount: 1 });

  expect(result).toEqual({ status: 'cancelled' });
});

it('does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  const result = await nativePhotoPicker.pickPhotos({ source: 'camera', maxCount: 1 });

  expect(result).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('downloads a stored photo with the given headers', async () => {
  const headers = { Authorization: 'Bearer token' };
  const url = 'https://api.hereabouts.test/photos/1';

  const photo = await nativePhotoPicker.downloadPhoto({ url, width: 4, height: 3 }, headers);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(url, expect.anything(), { headers });
  expect([...storedUris]).toEqual([photo.uri]);
});

it('deletes the file of a removed photo', async () => {
  const [photo] = await pickFromLibrary();

  await nativePhotoPicker.removePhoto(photo);

  expect(storedUris.size).toBe(0);
});

it('deletes every photo on sign-out', async () => {
  await pickFromLibrary();

  await endSession();

  expect(storedUris.size).toBe(0);
});

it('appends a file descriptor that points into the current app container', async () => {
  const form = { append: jest.fn() };
  const photo = { uri: 'file:///previous-container/draft-photos/a.jpg', width: 4, height: 3 };

  await nativePhotoPicker.appendPhoto(form, 'file', photo);

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/draft-photos/a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it("displays a photo from the app's current container", () => {
  const photo = { uri: 'file:///old-container/draft-photos/a.jpg', width: 800, height: 600 };

  expect(nativePhotoPicker.getPhotoUri(photo)).toBe('file:///documents/draft-photos/a.jpg');
});
