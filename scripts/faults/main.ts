import { parseArgs } from 'node:util';
import { say } from '../support/run';
import { sabotagedCommand } from './sabotage';
import { runStorm, type StormPlan } from './storm';

const { values } = parseArgs({ options: { long: { type: 'boolean' }, seed: { type: 'string', default: '1' } } });
const seed = Number(values.seed);

const STORMS: StormPlan[] = [
  { database: 'postgres', seed, ...(values.long ? { kills: 105, sales: 21_000 } : { kills: 5, sales: 500 }) },
  { database: 'embedded', seed, ...(values.long ? { kills: 32, sales: 3000 } : { kills: 3, sales: 150 }) },
];

const weather = async (name: string, plan: StormPlan, problemsShown: number): Promise<string[]> => {
  const { problems, ...counts } = await runStorm(plan);
  say(`${name}, seed ${seed}: ${JSON.stringify({ ...counts, problems: problems.length })}`);
  for (const problem of problems.slice(0, problemsShown)) say(`  ${problem}`);
  return problems;
};

const main = async (): Promise<void> => {
  const passes = [];
  for (const plan of STORMS) passes.push((await weather(plan.database, plan, 20)).length === 0);
  const caught = await weather(
    'sabotaged on purpose',
    { database: 'postgres', seed, kills: 1, sales: 300, command: sabotagedCommand() },
    2
  );
  passes.push(caught.some(problem => problem.startsWith('wrong charge')));
  const failed = passes.filter(passed => !passed).length;
  say(`faults: ${passes.length - failed} passed, ${failed} failed`);
  process.exitCode = failed ? 1 : 0;
};

void main();
