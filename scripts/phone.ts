import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { EXPO_ENV } from './support/expo';
import { startLoyalty } from './support/loyaltyProcess';
import { say } from './support/run';

const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;
/** Containers, virtual machines and tunnels have private addresses that a phone cannot reach. */
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|bridge|utun|tun|wg)|vEthernet|VirtualBox|VMware/i;

const localAddress = (): string | undefined =>
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ address }) => PRIVATE_ADDRESS.test(address))?.address;

/** The demo server and Expo's, both reachable from a phone on this network. Further words go to `expo start`. */
const main = async (expoWords: string[]): Promise<void> => {
  const address = process.env.PHONE_HOST ?? localAddress();
  if (!address) {
    say("This machine is on no local network. Join the phone's Wi-Fi, or set PHONE_HOST to an address that the phone can reach.");
    process.exit(1);
  }

  const server = await startLoyalty(['demo'], { HOST: '0.0.0.0', PORT: undefined, ...process.env });
  const apiUrl = `http://${address}:${new URL(server.url).port}`;
  say(`${server.output()}\nThe phone will talk to ${apiUrl}. Sign-in codes arrive in the practice till's mailbox.\n`);

  const env = { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address };
  const words = expoWords.length > 0 ? expoWords : ['--go'];
  const expo = spawn(process.execPath, [resolve('node_modules/expo/bin/cli'), 'start', ...words], { cwd: 'app', env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [status] = await once(expo, 'exit');
  await server.stop();
  process.exitCode = status ?? 0;
};

void main(process.argv.slice(2));
