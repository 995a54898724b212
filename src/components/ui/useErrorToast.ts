import { useCallback } from 'react';

import { describeError } from '@/i18n';
import { useAdapters } from '@/platform';

/** Returns a function that shows a failed request in the user's words. Fits a mutation's onError. */
export function useErrorToast(): (error: unknown) => void {
  const { toast } = useAdapters();
  return useCallback(
    (error) => toast.show({ tone: 'error', title: describeError(error) }),
    [toast],
  );
}
