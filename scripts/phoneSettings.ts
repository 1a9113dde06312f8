import type { networkInterfaces } from 'node:os';
import { EXPO_ENV } from './support/expo';

const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;
/** Containers, virtual machines and tunnels have private addresses that a phone cannot reach. */
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|bridge|utun|tun|wg)|vEthernet|VirtualBox|VMware/i;

export const localAddress = (interfaces: ReturnType<typeof networkInterfaces>): string | undefined =>
  Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ address }) => PRIVATE_ADDRESS.test(address))?.address;

export const expoSettings = (address: string, apiUrl: string, given: NodeJS.ProcessEnv): NodeJS.ProcessEnv => ({
  // First, so that EXPO_OFFLINE=0 wins: offline, Expo hides the sign-in that Expo Go on an iPhone insists on.
  ...EXPO_ENV,
  // Otherwise each screen is a further download of several megabytes, and does not open in flight mode.
  EXPO_NO_METRO_LAZY: '1',
  ...given,
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
});
