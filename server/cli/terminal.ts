export const print = (text: string): void => void process.stdout.write(`${text}\n`);

/** Says why, and makes the command end with status 1. */
export const fail = (text: string): void => {
  process.stderr.write(`${text}\n`);
  process.exitCode = 1;
};
