import { useEffect } from 'react';

/** Runs `task` now and at intervals, while the page is in view. */
export const usePolling = (task: () => unknown, everyMs: number, enabled = true): void => {
  useEffect(() => {
    if (!enabled) return;
    const run = (): unknown => document.hidden || task();
    const timer = setInterval(run, everyMs);
    run();
    return () => clearInterval(timer);
  }, [task, everyMs, enabled]);
};
