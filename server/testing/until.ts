import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for something that happens in the background. */
export const until = async (check: () => unknown, timeoutMs = 20_000) => {
  const deadline = performance.now() + timeoutMs;
  while (!(await check())) {
    if (performance.now() > deadline) throw new Error(`Still false after ${timeoutMs} ms: ${check}`);
    await sleep(10);
  }
};
