import type { LockDevice } from '../payments/phoneLock';

/** A browser has no lock to ask for. */
export const lockDevice: LockDevice = { authenticate: () => Promise.resolve(true) };
