import { useCallback, useEffect, useRef } from 'react';

/**
 * Returns a function that runs `task` at once, and merges the calls that follow into one more run.
 * Runs never overlap, and start at least `minIntervalMs` apart. `task` must be a stable function.
 */
export function useCoalescedTask(task: () => Promise<unknown>, minIntervalMs: number): () => void {
  const state = useRef({ isRunning: false, isRequested: false });
  const intervalTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(
    () => () => {
      clearTimeout(intervalTimer.current);
      state.current.isRequested = false;
      state.current = { isRunning: false, isRequested: false };
    },
    [],
  );

  return useCallback(() => {
    const runState = state.current;
    const runWhileRequested = async () => {
      runState.isRunning = true;
      while (runState.isRequested) {
        runState.isRequested = false;
        const interval = new Promise((resolve) => {
          intervalTimer.current = setTimeout(resolve, minIntervalMs);
        });
        await Promise.allSettled([task(), interval]);
      }
      runState.isRunning = false;
    };
    runState.isRequested = true;
    if (!runState.isRunning) void runWhileRequested();
  }, [task, minIntervalMs]);
}
