import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '@/platform';
import { discardDraft, findDraft, startSubmission } from '@/services/drafts';
import { invalidatePosts } from '@/services/postCache';

import { publishDraft, type SubmittedDraft, type UploadProgress } from '../postSubmission';

interface DraftPublisher {
  /** Stays true after success, while the screen animates away. */
  isPublishing: boolean;
  /** The draft as it stood after an attempt that the server may have stored in part. */
  interruptedDraft: SubmittedDraft | null;
  progress: UploadProgress | null;
  error: Error | null;
  publish: (draft: SubmittedDraft) => void;
  finishWithoutPhotos: (postId: string) => Promise<void>;
}

function findSubmittedDraft(draftId: string): SubmittedDraft | null {
  const draft = findDraft(draftId);
  return draft?.submission ? { ...draft, submission: draft.submission } : null;
}

export function useDraftPublisher(
  draftId: string,
  onError: (error: Error) => void,
): DraftPublisher {
  const navigation = useNavigation();
  const { photoPicker } = useAdapters();
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [interruptedDraft, setInterruptedDraft] = useState(() => findSubmittedDraft(draftId));

  const openPost = (postId: string) =>
    navigation.dispatch(StackActions.replace('PostDetail', { postId }));

  const mutation = useMutation({
    mutationFn: async (draft: SubmittedDraft) => {
      await startSubmission(draft);
      return publishDraft(draft, { photoPicker, onProgress: setProgress });
    },
    onError: (error) => {
      setProgress(null);
      setInterruptedDraft(findSubmittedDraft(draftId));
      onError(error);
    },
    onSettled: () => void invalidatePosts(),
  });

  return {
    isPublishing: mutation.isPending || mutation.isSuccess,
    interruptedDraft,
    progress,
    error: mutation.error,
    // A callback given to `mutate` is skipped if the user has left. The upload still completes.
    publish: (draft) => mutation.mutate(draft, { onSuccess: openPost }),
    finishWithoutPhotos: async (postId) => {
      await discardDraft(draftId, photoPicker);
      openPost(postId);
    },
  };
}
