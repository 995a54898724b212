import { useEffect, useState } from 'react';

import { useAdapters } from '@/platform';
import { discardDraft, findDraft, saveDraft, type DraftValues } from '@/services/drafts';

import { hasDraftContent } from '../draftValues';

type SaveStatus = 'empty' | 'saved' | 'failed';

/** Stores `values` on every change, and removes a draft that has been emptied. */
export function useDraftAutosave(
  draftId: string,
  values: DraftValues,
  isPaused: boolean,
): SaveStatus {
  const { photoPicker } = useAdapters();
  const [status, setStatus] = useState<SaveStatus>('empty');

  useEffect(() => {
    if (isPaused || findDraft(draftId)?.submission) return;
    const hasContent = hasDraftContent(values);
    const write = hasContent
      ? saveDraft({ id: draftId, values, submission: null })
      : discardDraft(draftId, photoPicker);
    write.then(
      () => setStatus(hasContent ? 'saved' : 'empty'),
      () => setStatus('failed'),
    );
  }, [draftId, values, isPaused, photoPicker]);

  return status;
}
