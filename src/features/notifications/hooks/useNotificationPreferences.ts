import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useErrorToast } from '@/components/ui';
import {
  notificationPreferencesQuery,
  updateNotificationPreferences,
  type NotificationPreferences,
} from '@/services/notifications';

interface PreferenceChange {
  name: keyof NotificationPreferences;
  isEnabled: boolean;
}

/** A switch moves at once, and moves back if the server refuses. */
export function useNotificationPreferences() {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const { queryKey } = notificationPreferencesQuery;
  const query = useQuery(notificationPreferencesQuery);

  const applyChange = ({ name, isEnabled }: PreferenceChange) =>
    queryClient.setQueryData(queryKey, (current) => current && { ...current, [name]: isEnabled });

  const { mutate: changePreference } = useMutation({
    // Changes reach the server in the order of the taps.
    scope: { id: 'notificationPreferences' },
    mutationFn: ({ name, isEnabled }: PreferenceChange) =>
      updateNotificationPreferences({ [name]: isEnabled }),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      applyChange(change);
    },
    onError: (error, { name, isEnabled }) => {
      applyChange({ name, isEnabled: !isEnabled });
      showError(error);
    },
  });
  return { query, changePreference };
}
