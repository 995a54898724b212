import { useEffect, useMemo, useState } from 'react';

// setTimeout overflows past 24 days, and an event can end a year ahead.
const MAX_TIMER_DELAY_MS = 3_600_000;

/** Returns the items that have not expired, and re-renders when the next one does. */
export function useUnexpired<Item extends { expiresAt: string }>(items: readonly Item[]): Item[] {
  const [cutoff, setCutoff] = useState(Date.now);
  const unexpiredItems = useMemo(
    () => items.filter((item) => Date.parse(item.expiresAt) > cutoff),
    [items, cutoff],
  );

  useEffect(() => {
    const delayMs = unexpiredItems.reduce(
      (shortestMs, item) => Math.min(shortestMs, Date.parse(item.expiresAt) - Date.now()),
      MAX_TIMER_DELAY_MS,
    );
    const timer = setTimeout(() => setCutoff(Date.now()), Math.max(delayMs, 0));
    return () => clearTimeout(timer);
  }, [unexpiredItems]);

  return unexpiredItems;
}
