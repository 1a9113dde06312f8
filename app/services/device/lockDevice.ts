import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { LockDevice } from '../payments/phoneLock';

export const lockDevice: LockDevice = {
  authenticate: async promptMessage =>
    (await getEnrolledLevelAsync()) === SecurityLevel.NONE || (await authenticateAsync({ promptMessage })).success,
};
