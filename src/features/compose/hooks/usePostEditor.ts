import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDiscardConfirmation } from '@/components/ui';
import { useAdapters } from '@/platform';
import { removePhotoFiles, type DraftValues } from '@/services/drafts';
import { invalidatePosts } from '@/services/postCache';
import type { ApiSchemas } from '@/services/types';

import { createEditValues } from '../draftValues';
import { savePostEdits, type UploadProgress } from '../postSubmission';
import { useDraftForm } from './useDraftForm';
import { usePhotoEditor } from './usePhotoEditor';

export function usePostEditor(post: ApiSchemas['Post']) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const { photoPicker, toast } = useAdapters();
  const [initialValues] = useState(() => createEditValues(post));
  const form = useDraftForm(initialValues);
  const photoEditor = usePhotoEditor(form);
  const [progress, setProgress] = useState<UploadProgress | null>(null);

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (values: DraftValues) =>
      savePostEdits(post.id, values, { photoPicker, onProgress: setProgress }),
    onSuccess: () => toast.show({ tone: 'success', title: t('edit.saved') }),
    onError: (saveError) => {
      setProgress(null);
      form.showServerErrors(saveError);
    },
    onSettled: () => void invalidatePosts(),
  });

  useDiscardConfirmation(form.isDirty && !isSuccess);

  const removeLocalFiles = useEffectEvent(() => removePhotoFiles(form.values.photos, photoPicker));
  useEffect(() => () => void removeLocalFiles(), []);

  // An effect, so that useDiscardConfirmation has already seen `isSuccess`.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const submit = () => {
    Keyboard.dismiss();
    void form.handleSubmit((values) => mutate(values))();
  };

  return { form, photoEditor, progress, error, isBusy: isPending || isSuccess, submit };
}
