import type { Choice } from '@loyalty/core/api/payments';
import { isPassing } from '../../utils/apiError';
import { startStopwatch } from '../../utils/stopwatch';

export type TokenState =
  | { status: 'live'; token: string; secondsLeft: number }
  | { status: 'fetching' }
  | { status: 'unreachable' }
  | { status: 'refused'; error: unknown };

type RequestToken = (choice: Choice, timeoutMs: number) => Promise<{ token: string; expiresInMs: number }>;

export interface TokenRotation {
  /** Keeps a valid token for `choice` in front of `onState`, until the returned function is called. */
  start(choice: Choice, onState: (state: TokenState) => void): () => void;
}

const RENEW_WITH_MS_LEFT = 15_000;
/** A token comes off the screen this early, so that one that is scanned still reaches the server in time. */
const MARGIN_MS = 2_000;
const TICK_MS = 200;
const RETRY_MS = 2_000;
/** The first try gives up quickly, to put the loyalty barcode up. Later ones have time for a slow link. */
const TIMEOUT_MS = { first: 4_000, retry: 10_000 };

export const createTokenRotation = (request: RequestToken): TokenRotation => {
  // A token for one choice kills those for another. Were two requests to cross, the one on screen would be the dead one.
  let lastRequest: Promise<unknown> = Promise.resolve();

  return {
    start(choice, onState) {
      let held: { token: string; msLeft(): number } | undefined;
      let failure: { state: TokenState; since(): number } | undefined;
      let asking = false;
      let stopped = false;
      let shown = '';

      const current = (): TokenState => {
        const msLeft = held?.msLeft() ?? 0;
        if (held && msLeft > MARGIN_MS) return { status: 'live', token: held.token, secondsLeft: Math.floor(msLeft / 1000) };
        return failure?.state ?? { status: 'fetching' };
      };

      const ask = async (): Promise<void> => {
        if (stopped) return;
        // Timed from before the request, so that however late the answer is, the token is never taken for younger than it is.
        const elapsed = startStopwatch();
        try {
          const { token, expiresInMs } = await request(choice, failure ? TIMEOUT_MS.retry : TIMEOUT_MS.first);
          held = { token, msLeft: () => expiresInMs - elapsed() };
          failure = undefined;
        } catch (error) {
          held = undefined;
          failure = { state: isPassing(error) ? { status: 'unreachable' } : { status: 'refused', error }, since: startStopwatch() };
        }
        asking = false;
        tick();
      };

      const tick = (): void => {
        if (stopped) return;
        const state = current();
        const key = state.status === 'live' ? `${state.token} ${state.secondsLeft}` : state.status;
        if (key !== shown) onState(state);
        shown = key;

        const due = failure ? state.status === 'unreachable' && failure.since() >= RETRY_MS : (held?.msLeft() ?? 0) <= RENEW_WITH_MS_LEFT;
        if (due && !asking) {
          asking = true;
          lastRequest = lastRequest.then(ask);
        }
      };

      const timer = setInterval(tick, TICK_MS);
      tick();
      return () => {
        stopped = true;
        clearInterval(timer);
      };
    },
  };
};
