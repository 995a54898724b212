import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from '@/core/session';
import { useAdapters } from '@/platform';
import type { ApiSchemas } from '@/services/types';

const MAX_REMEMBERED_ENTRIES = 500;

// Write-only access cannot search the calendar, so the device records what it has added.
const useAddedEntries = create<{ entryKeys: string[] }>()(
  persist(() => ({ entryKeys: [] as string[] }), {
    name: 'hereabouts.calendarEntries',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSignOut(() => useAddedEntries.setState({ entryKeys: [] }));

export function useCalendarEntry(post: ApiSchemas['Post'], event: ApiSchemas['PostEvent']) {
  const { t } = useTranslation('posts');
  const { calendar, toast } = useAdapters();
  // The times are part of the key, so that a rescheduled event can be added again.
  const entryKey = `${post.id}/${event.startsAt}/${event.endsAt}`;
  const isAdded = useAddedEntries(({ entryKeys }) => entryKeys.includes(entryKey));

  const mutation = useMutation({
    scope: { id: entryKey },
    mutationFn: async () => {
      const { entryKeys } = useAddedEntries.getState();
      if (entryKeys.includes(entryKey)) return 'added';
      const result = await calendar.addEntry({
        title: event.title,
        notes: post.text,
        location: `${post.displayLat},${post.displayLng}`,
        startsAt: new Date(event.startsAt),
        endsAt: new Date(event.endsAt),
        timeZone: event.timeZone,
      });
      if (result === 'added') {
        useAddedEntries.setState({
          entryKeys: [entryKey, ...entryKeys].slice(0, MAX_REMEMBERED_ENTRIES),
        });
      }
      return result;
    },
    onError: () => toast.show({ tone: 'error', title: t('calendar.failed') }),
  });
  return { isAdded, isDenied: mutation.data === 'denied', addEntry: mutation.mutate };
}
