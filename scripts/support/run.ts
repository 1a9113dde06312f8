import { execSync } from 'node:child_process';

/** Runs a fixed command line in the foreground, and throws if it fails. */
export const run = (command: string, env: NodeJS.ProcessEnv = {}): void => {
  execSync(command, { stdio: 'inherit', env: { ...process.env, ...env } });
};

export const say = (text: string): void => {
  process.stderr.write(`${text}\n`);
};
