import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { deletePost, duplicatePost } from '@/services/posts';

import { usePostMutation } from './usePostMutation';

/** `undo` is defined while the latest copy can be taken back. */
export function usePostDuplication(postId: string): { duplicate: () => void; undo?: () => void } {
  // The key changes only after a success, so a retry after a lost response makes no second copy.
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  const duplication = usePostMutation(
    () => duplicatePost(postId, idempotencyKey),
    () => setIdempotencyKey(randomUUID()),
  );
  const deletion = usePostMutation(deletePost, duplication.reset);
  const copy = duplication.data;
  return {
    duplicate: duplication.mutate,
    undo: copy && !deletion.isPending ? () => deletion.mutate(copy.id) : undefined,
  };
}
