import { parseArgs } from 'node:util';
import { say } from '../support/run';
import { runStorm, type StormPlan } from './storm';

const { values } = parseArgs({ options: { long: { type: 'boolean' }, seed: { type: 'string', default: '1' } } });
const seed = Number(values.seed);

const STORMS: StormPlan[] = [
  { database: 'postgres', seed, ...(values.long ? { kills: 101, sales: 20_001 } : { kills: 5, sales: 500 }) },
  { database: 'embedded', seed, ...(values.long ? { kills: 30, sales: 2000 } : { kills: 3, sales: 100 }) },
];

/** A fault put in on purpose: this PostgreSQL acknowledges commits that it has not written. */
const SABOTAGED: StormPlan = {
  database: 'postgres',
  seed,
  kills: 4,
  sales: 1,
  postgresSettings: ['synchronous_commit = off', 'wal_writer_delay = 10s'],
};

const weather = async (plan: StormPlan): Promise<string[]> => {
  const { problems, ...counts } = await runStorm(plan);
  say(
    `${plan.database}${plan.postgresSettings ? ' (sabotaged)' : ''}, seed ${seed}: ${JSON.stringify({ ...counts, problems: problems.length })}`
  );
  for (const problem of problems.slice(0, plan.postgresSettings ? 2 : 20)) say(`  ${problem}`);
  return problems;
};

const main = async (): Promise<void> => {
  const passes = [];
  for (const plan of STORMS) passes.push((await weather(plan)).length === 0);
  passes.push((await weather(SABOTAGED)).some(problem => problem.startsWith('acknowledged sale lost')));
  const failed = passes.filter(passed => !passed).length;
  say(`faults: ${passes.length - failed} passed, ${failed} failed`);
  process.exitCode = failed ? 1 : 0;
};

void main();
