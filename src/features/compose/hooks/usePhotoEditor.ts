import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAdapters, type LocalPhoto } from '@/platform';
import { removePhotoFiles, type DraftPhoto } from '@/services/drafts';

import type { DraftForm } from './useDraftForm';

export interface PhotoEditor {
  isPicking: boolean;
  setIsPicking: (isPicking: boolean) => void;
  addPhotos: (files: LocalPhoto[]) => void;
  removePhoto: (photo: DraftPhoto) => void;
  setAltText: (photoId: string, altText: string) => void;
}

export function usePhotoEditor({ getValues, update }: DraftForm): PhotoEditor {
  const { photoPicker } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);

  return {
    isPicking,
    setIsPicking,
    addPhotos: (files) => {
      const newPhotos = files.map((file) => ({ id: randomUUID(), altText: '', file }));
      update({ photos: [...getValues('photos'), ...newPhotos] });
    },
    removePhoto: (photo) => {
      update({ photos: getValues('photos').filter(({ id }) => id !== photo.id) });
      void removePhotoFiles([photo], photoPicker);
    },
    setAltText: (photoId, altText) =>
      update({
        photos: getValues('photos').map((photo) =>
          photo.id === photoId ? { ...photo, altText } : photo,
        ),
      }),
  };
}
