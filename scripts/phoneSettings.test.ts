import { expoSettings, localAddress } from './phoneSettings';

const machine = (addresses: Record<string, string>) =>
  Object.fromEntries(Object.entries(addresses).map(([name, address]) => [name, [{ address }]])) as never;

test("the phone is given the Wi-Fi's address, and never a container's, a tunnel's or a public one", () => {
  const unreachable = { lo: '127.0.0.1', docker0: '172.17.0.1', utun3: '10.8.0.2', eth0: '203.0.113.5' };
  expect(localAddress(machine(unreachable))).toBeUndefined();
  expect(localAddress(machine({ ...unreachable, wlan0: '192.168.1.20' }))).toBe('192.168.1.20');
});

test("Expo serves one bundle with the demo's address, and is offline unless told otherwise", () => {
  const settings = (given: NodeJS.ProcessEnv) => expoSettings('192.168.1.20', 'http://192.168.1.20:3000', given);
  expect(settings({ EXPO_PUBLIC_API_URL: 'https://shop.example' })).toMatchObject({
    EXPO_PUBLIC_API_URL: 'http://192.168.1.20:3000',
    EXPO_NO_METRO_LAZY: '1',
    EXPO_OFFLINE: '1',
  });
  expect(settings({ EXPO_OFFLINE: '0' }).EXPO_OFFLINE).toBe('0');
});
