import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { describeErrorCode } from '@/i18n';
import { useAdapters, type PhotoSource } from '@/platform';
import { removePhotoFiles, type DraftPhoto } from '@/services/drafts';

import { MAX_PHOTO_COUNT } from '../postLimits';
import type { DraftForm } from './useDraftForm';

export interface PhotoEditor {
  isPicking: boolean;
  isCameraDenied: boolean;
  addPhotos: (source: PhotoSource) => void;
  removePhoto: (photo: DraftPhoto) => void;
  setAltText: (photoId: string, altText: string) => void;
}

export function usePhotoEditor({ getValues, update }: DraftForm): PhotoEditor {
  const { photoPicker, toast } = useAdapters();

  const picking = useMutation({
    mutationFn: (source: PhotoSource) =>
      photoPicker.pickPhotos({ source, maxCount: MAX_PHOTO_COUNT - getValues('photos').length }),
    onSuccess: (result) => {
      if (result.status !== 'picked') return;
      const newPhotos = result.photos.map((file) => ({ id: randomUUID(), altText: '', file }));
      update({ photos: [...getValues('photos'), ...newPhotos] });
    },
    onError: () => toast.show({ tone: 'error', title: describeErrorCode('invalid_image') }),
  });

  return {
    isPicking: picking.isPending,
    isCameraDenied: picking.data?.status === 'denied',
    addPhotos: picking.mutate,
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
