import { useMutation } from '@tanstack/react-query';

import { useErrorToast } from '@/components/ui';
import { invalidatePosts } from '@/services/postCache';

/** A write that shows its failure, and refreshes every post query after it succeeds. */
export function usePostMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  const showError = useErrorToast();
  return useMutation({
    mutationFn,
    onError: showError,
    onSuccess: (result) => {
      onSuccess?.(result);
      void invalidatePosts();
    },
  });
}
