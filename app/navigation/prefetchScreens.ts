import { SCREENS } from './screenTable';

/** Loads the screens one at a time, in the table's order. One that fails is loaded again when it is opened. */
export async function prefetchScreens(): Promise<void> {
  for (const entry of Object.values(SCREENS)) await entry.prefetch?.().catch(() => undefined);
}
