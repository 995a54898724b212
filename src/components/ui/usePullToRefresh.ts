import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns list props whose spinner shows for a pull only, never for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    // An offline refetch is paused, and would leave the spinner running.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
