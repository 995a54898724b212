import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useErrorToast } from '@/components/ui';
import { getAuthorizationHeaders } from '@/core/network';
import { useAdapters } from '@/platform';
import { removePhotoFiles } from '@/services/drafts';
import type { ApiSchemas } from '@/services/types';

import { getPostContentValues } from '../draftValues';
import type { DraftForm } from './useDraftForm';

type Post = ApiSchemas['Post'];

/** Fills the form from an earlier balloon. A failed photo download leaves the form unchanged. */
export function useBalloonCopy(form: DraftForm, onCopied: () => void) {
  const { photoPicker } = useAdapters();
  const showError = useErrorToast();

  const downloadPhotos = (post: Post) =>
    Promise.all(
      post.photos.map(async (photo) => ({
        id: randomUUID(),
        altText: photo.altText,
        file: await photoPicker.downloadPhoto(photo, getAuthorizationHeaders() ?? {}),
      })),
    );

  const { mutate, isPending } = useMutation({
    mutationFn: downloadPhotos,
    onSuccess: (photos, post) => {
      void removePhotoFiles(form.getValues('photos'), photoPicker);
      const coverIndex = post.photos.findIndex(({ id }) => id === post.coverPhotoId);
      const coverPhotoId = photos[coverIndex]?.id ?? null;
      // The copy goes to the form's point, so the earlier post's precision does not carry over.
      const locMode = post.anonymous ? 'approx' : form.getValues('locMode');
      form.update({ ...getPostContentValues(post), locMode, photos, coverPhotoId });
      onCopied();
    },
    onError: showError,
  });

  return { copyBalloon: mutate, isCopying: isPending };
}
