import type { LocalPhoto, PhotoPicker } from '@/platform';
import { getPhotoScale, PHOTO_JPEG_QUALITY } from '@/platform/photoLimits';

import { readPreviewDevice } from '../previewDevice';

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = allowsMultiple;
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** A data URI is stored with the draft itself, so it survives a reload. */
async function compressToDataUri(file: Blob): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = getPhotoScale(bitmap);
  const canvas = document.createElement('canvas');
  const width = (canvas.width = Math.round(bitmap.width * scale));
  const height = (canvas.height = Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { uri: canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY), width, height };
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount }) {
    if (source === 'camera' && readPreviewDevice().isCameraDenied) return { status: 'denied' };
    const files = await chooseFiles(source === 'library' && maxCount > 1);
    if (files.length === 0) return { status: 'cancelled' };
    const photos = await Promise.all(files.slice(0, maxCount).map(compressToDataUri));
    return { status: 'picked', photos };
  },

  async downloadPhoto({ url }, headers) {
    return compressToDataUri(await (await fetch(url, { headers })).blob());
  },

  getPhotoUri: (photo) => photo.uri,

  // A data URI has no file to delete.
  async removePhoto() {},

  async appendPhoto(form, fieldName, photo) {
    form.append(fieldName, await (await fetch(photo.uri)).blob(), 'photo.jpg');
  },
};
