import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { onSignOut } from '@/core/session';

import type { LocalPhoto, PhotoPicker } from '../adapters';
import { getPhotoScale, PHOTO_JPEG_QUALITY } from '../photoLimits';

/** The system may purge the cache directory, so a draft's photos are documents. */
function getPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'draft-photos');
  directory.create({ idempotent: true });
  return directory;
}

onSignOut(() => getPhotoDirectory().delete());

/** iOS moves the app's container on an update, so only the file name of a stored URI is stable. */
function getStoredFile(photo: LocalPhoto): File {
  return new File(getPhotoDirectory(), Paths.basename(photo.uri));
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

async function storeCompressedCopy(source: LocalPhoto): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(source.uri);
  const scale = getPhotoScale(source);
  if (scale < 1) {
    context.resize(
      source.width >= source.height
        ? { width: Math.round(source.width * scale) }
        : { height: Math.round(source.height * scale) },
    );
  }
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
    .finally(() => image.release());

  const destination = new File(getPhotoDirectory(), `${randomUUID()}.jpg`);
  await new File(saved.uri).move(destination);
  return { uri: destination.uri, width: saved.width, height: saved.height };
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount }) {
    // The system's library picker runs out of process and needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          });
    if (result.canceled) return { status: 'cancelled' };

    // Sequential, because one decoded camera image can take 200 MB.
    const photos: LocalPhoto[] = [];
    try {
      for (const asset of result.assets.slice(0, maxCount)) {
        photos.push(await storeCompressedCopy(asset));
      }
    } finally {
      // These are the picker's copies in the app's cache, and they keep their GPS metadata.
      result.assets.forEach(({ uri }) => deleteFile(new File(uri)));
    }
    return { status: 'picked', photos };
  },

  async downloadPhoto({ url, width, height }, headers) {
    const destination = new File(getPhotoDirectory(), `${randomUUID()}.jpg`);
    await File.downloadFileAsync(url, destination, { headers });
    return { uri: destination.uri, width, height };
  },

  getPhotoUri: (photo) => getStoredFile(photo).uri,

  async removePhoto(photo) {
    deleteFile(getStoredFile(photo));
  },

  async appendPhoto(form, fieldName, photo) {
    // React Native's FormData streams a file from this descriptor; the DOM types do not know it.
    const part = { uri: getStoredFile(photo).uri, name: 'photo.jpg', type: 'image/jpeg' };
    form.append(fieldName, part as unknown as Blob);
  },
};
