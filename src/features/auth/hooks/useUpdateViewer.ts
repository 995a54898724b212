import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useErrorToast } from '@/components/ui';
import { meQuery, updateMe, type Me, type MeChanges } from '@/services/me';

const MUTATION_KEY = ['me', 'update'];

/** Applies changes to the account at once. A failed save shows a toast and is rolled back. */
export function useUpdateViewer(): UseMutationResult<Me, Error, MeChanges, Partial<Me>> {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const mergeIntoViewer = (values: Partial<Me> | undefined) =>
    queryClient.setQueryData(meQuery.queryKey, (viewer) => viewer && { ...viewer, ...values });

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Saves run in order, so the server ends with the last value that the user chose.
    scope: { id: 'me' },
    mutationFn: updateMe,
    onMutate: (changes): Partial<Me> => {
      void queryClient.cancelQueries(meQuery);
      const viewer = queryClient.getQueryData(meQuery.queryKey);
      mergeIntoViewer(changes);
      return Object.fromEntries(Object.entries(viewer ?? {}).filter(([name]) => name in changes));
    },
    onError: (error, _changes, previousValues) => {
      mergeIntoViewer(previousValues);
      showError(error);
      // After a timeout, the server may have stored the change regardless.
      void queryClient.invalidateQueries(meQuery);
    },
    onSuccess: (viewer) => {
      const isLastSave = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLastSave) mergeIntoViewer(viewer);
    },
  });
}
