import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { requestConfirmation } from '@/components/ui';
import { useOwnBusiness } from '@/features/business';
import { useAdapters } from '@/platform';
import { discardDraft, type DraftValues } from '@/services/drafts';

import { buildCreateRequest, resolvePublication } from '../postRequests';
import { useDevicePoint } from './useDevicePoint';
import { useDraftForm } from './useDraftForm';
import { useDraftPublisher } from './useDraftPublisher';
import { usePhotoEditor } from './usePhotoEditor';

export type Composer = ReturnType<typeof useComposer>;

export function useComposer(draftId: string, initialValues: DraftValues) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const { photoPicker } = useAdapters();
  const owner = useOwnBusiness();
  const form = useDraftForm(initialValues);
  const photoEditor = usePhotoEditor(form);
  const { isLocating, waitForPosition } = useDevicePoint(form);
  const publisher = useDraftPublisher(draftId, form.showServerErrors);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const [isPickingPoint, setIsPickingPoint] = useState(false);
  const isAutosavePaused = isDiscarded || publisher.isPublishing;
  const publication = resolvePublication(form.values, owner);

  const publishValidDraft = async () => {
    if (!publication.point) await waitForPosition();
    const values = form.getValues();
    const { point, ...choices } = resolvePublication(values, owner);
    if (!point) return setIsPickingPoint(true);

    const request = buildCreateRequest(values, { ...choices, point });
    const submission = {
      request,
      idempotencyKey: randomUUID(),
      postId: null,
      uploadedPhotoIds: [],
    };
    publisher.publish({ id: draftId, values, submission });
  };

  const submit = () => {
    Keyboard.dismiss();
    void form.handleSubmit(publishValidDraft)();
  };

  const confirmDiscard = async (message: string) => {
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation({
      title: t('draft.discardTitle'),
      message,
      confirmLabel: t('draft.discardConfirm'),
    });
    if (!isConfirmed) return;
    setIsDiscarded(true);
    await discardDraft(draftId, photoPicker);
    navigation.goBack();
  };

  return {
    draftId,
    form,
    photoEditor,
    publisher,
    publication,
    isAutosavePaused,
    isLocating,
    hasSavedPoint: initialValues.point !== null,
    isBusy: form.isSubmitting || publisher.isPublishing,
    isPickingPoint,
    setIsPickingPoint,
    submit,
    confirmDiscard,
  };
}
