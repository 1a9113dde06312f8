import { run } from './run';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command in `app`, with none of its calls to Expo's servers. */
export const runExpo = (words: string): void => run(`npm exec -w app -- expo ${words}`, EXPO_ENV);
