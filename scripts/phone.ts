import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { expoSettings, localAddress } from './phoneSettings';
import { startLoyalty } from './support/loyaltyProcess';
import { say } from './support/run';

/** The demo server and Expo's, both reachable from a phone on this network. Further words go to `expo start`. */
const main = async (expoWords: string[]): Promise<void> => {
  const address = process.env.PHONE_HOST ?? localAddress(networkInterfaces());
  if (!address) {
    say("This machine is on no local network. Join the phone's Wi-Fi, or set PHONE_HOST to an address that the phone can reach.");
    process.exit(1);
  }

  const server = await startLoyalty(['demo'], { HOST: '0.0.0.0', PORT: undefined, ...process.env });
  const apiUrl = `http://${address}:${new URL(server.url).port}`;
  say(`${server.output()}\nThe phone will talk to ${apiUrl}. Sign-in codes arrive in the practice till's mailbox.`);
  say('Expo Go on an iPhone also needs "npx expo login", then EXPO_OFFLINE=0: see docs/phone.md.\n');

  const env = expoSettings(address, apiUrl, process.env);
  const words = expoWords.length > 0 ? expoWords : ['--go'];
  const expo = spawn(process.execPath, [resolve('node_modules/expo/bin/cli'), 'start', ...words], { cwd: 'app', env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [status] = await once(expo, 'exit');
  await server.stop();
  process.exitCode = status ?? 0;
};

void main(process.argv.slice(2));
