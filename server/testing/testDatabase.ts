import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { Database } from '../database/database';
import { openEmbedded } from '../database/embedded/embeddedEngine';
import { migrate } from '../database/migrate';
import { MIGRATIONS } from '../database/migrations';
import { connectToServer } from '../database/serverEngine';
import { shard } from '../database/shard';
import { sha256 } from '../utils/secrets';

export interface TestDatabase {
  /** The settings that lead a server to it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  drop(): Promise<void>;
}

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'loyalty-test-'));
export const removeFolder = (folder: string) => rmSync(folder, { recursive: true, force: true });

/** Made once for each state of the migrations, since a copy opens much faster than a new database. */
const migratedTemplate = async () => {
  const template = join(tmpdir(), `loyalty-template-${sha256(JSON.stringify(MIGRATIONS)).toString('hex', 0, 8)}`);
  if (existsSync(template)) return template;
  const draft = temporaryFolder();
  const db = new Database(await openEmbedded(draft));
  await migrate(db).finally(() => db.engine.close());
  try {
    renameSync(draft, template);
  } catch {
    // Another test file got there first.
    removeFolder(draft);
  }
  return template;
};

export const newEmbeddedDatabase = async (): Promise<TestDatabase> => {
  const folder = temporaryFolder();
  cpSync(await migratedTemplate(), folder, { recursive: true });
  return { env: { DATA_DIR: folder }, drop: async () => removeFolder(folder) };
};

export const querying = async (connectionString: string | undefined, text: string) => {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
};

const shardIfCitus = async (url: string) => {
  if ((await querying(url, "select from pg_settings where name = 'citus.shard_count'")).length === 0) return;
  await querying(url, 'create extension citus');
  const db = new Database(connectToServer(url, 1, { warn: () => {} }));
  await migrate(db)
    .then(() => shard(db))
    .finally(() => db.engine.close());
};

/** A new database on the server of `TEST_DATABASE_URL`, sharded if that server has loaded Citus. */
export const newServerDatabase = async (): Promise<TestDatabase> => {
  const name = `loyalty_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(process.env.TEST_DATABASE_URL as string);
  url.pathname = name;
  await querying(process.env.TEST_DATABASE_URL, `create database ${name}`);
  await shardIfCitus(url.href);
  const folder = temporaryFolder();
  const drop = async () => {
    removeFolder(folder);
    await querying(process.env.TEST_DATABASE_URL, `drop database ${name} with (force)`);
  };
  return { env: { DATA_DIR: folder, DATABASE_URL: url.href }, drop };
};

export const newTestDatabase = () => (process.env.TEST_DATABASE_URL ? newServerDatabase() : newEmbeddedDatabase());
