import { startPostgres } from './support/postgresCluster';
import { run } from './support/run';

/** Runs the rest of the command line with `TEST_DATABASE_URL` naming a throw-away PostgreSQL. */
const main = async (): Promise<void> => {
  const { url } = await startPostgres();
  run(process.argv.slice(2).join(' '), { TEST_DATABASE_URL: url });
};

void main();
