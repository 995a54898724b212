import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters, type LocalPhoto } from '@/platform';
import { meQuery, removeAvatar, uploadAvatar, type Me } from '@/services/me';

/** Uploads a photo as the avatar, or removes the avatar when given null. */
export function useAvatarMutation(): UseMutationResult<Me, Error, LocalPhoto | null> {
  const { photoPicker } = useAdapters();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: async (photo: LocalPhoto | null) => {
      if (!photo) return removeAvatar();
      const form = new FormData();
      await photoPicker.appendPhoto(form, 'file', photo);
      return uploadAvatar(form);
    },
    onSuccess: (viewer) => {
      queryClient.setQueryData(meQuery.queryKey, viewer);
      // Cached posts, threads and member lists hold the URL of the deleted file.
      void queryClient.invalidateQueries();
    },
  });

  // The file stays for Retry until another photo replaces it or the screen closes.
  const photo = mutation.variables;
  useEffect(
    () => () => {
      if (photo) void photoPicker.removePhoto(photo);
    },
    [photo, photoPicker],
  );

  return mutation;
}
