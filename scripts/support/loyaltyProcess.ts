import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { COMMAND_FILE } from './paths';

export interface LoyaltyProcess {
  url: string;
  pid: number;
  /** The end of what it has printed. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface Launch {
  file?: string;
  cwd?: string;
  nodeArgs?: string[];
}

const READY = /http:\/\/127\.0\.0\.1:\d+/;
const OUTPUT_KEPT = 100_000;

/** Starts the built command on loopback and waits for its address. It does not outlive this process. */
export const startLoyalty = async (
  words: string[],
  env: NodeJS.ProcessEnv,
  { file = COMMAND_FILE, cwd, nodeArgs = [] }: Launch = {}
): Promise<LoyaltyProcess> => {
  const child = spawn(process.execPath, [...nodeArgs, file, ...words], {
    cwd,
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const closed = once(child, 'close').finally(() => process.off('exit', kill));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer): void => {
      output = (output + String(chunk)).slice(-OUTPUT_KEPT);
      const address = READY.exec(output);
      if (address) resolve(address[0]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    closed.then(() => reject(new Error(`loyalty ${words.join(' ')} ended before it was ready:\n${output}`)), reject);
  });

  return {
    url,
    pid: child.pid as number,
    output: () => output,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await closed;
    },
  };
};
