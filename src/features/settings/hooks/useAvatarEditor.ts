import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters, type LocalPhoto, type PhotoSource } from '@/platform';
import { meQuery, removeAvatar, uploadAvatar, type Me } from '@/services/me';
import { RequestError } from '@/core/network';

type AvatarChange = PhotoSource | 'remove';

interface AvatarEditor {
  changeAvatar: (change: AvatarChange) => void;
  retry: () => void;
  isSaving: boolean;
  isDenied: boolean;
  error: Error | null;
}

export function useAvatarEditor(): AvatarEditor {
  const { photoPicker } = useAdapters();
  const queryClient = useQueryClient();
  const [isDenied, setIsDenied] = useState(false);

  const uploadPhoto = async (photo: LocalPhoto): Promise<Me> => {
    try {
      const form = new FormData();
      await photoPicker.appendPhoto(form, 'file', photo);
      return await uploadAvatar(form);
    } finally {
      await photoPicker.removePhoto(photo);
    }
  };

  const pickAndUpload = async (source: PhotoSource): Promise<Me | undefined> => {
    const result = await photoPicker.pickPhotos({ source, maxCount: 1 }).catch((error: Error) => {
      throw new RequestError({ code: 'invalid_image', message: error.message });
    });
    setIsDenied(result.status === 'denied');
    const photo = result.status === 'picked' ? result.photos[0] : undefined;
    return photo && uploadPhoto(photo);
  };

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (change: AvatarChange) =>
      change === 'remove' ? removeAvatar() : pickAndUpload(change),
    onSuccess: (viewer) => {
      if (!viewer) return;
      queryClient.setQueryData(meQuery.queryKey, viewer);
      // Cached posts, threads and member lists hold the URL of the deleted file.
      void queryClient.invalidateQueries();
    },
  });

  return {
    changeAvatar: mutate,
    retry: () => variables && mutate(variables),
    isSaving: isPending,
    isDenied,
    error,
  };
}
