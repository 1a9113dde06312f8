import { accountsMigration } from './migrations/001_accounts';

/** Plain SQL, run in the order of the names. */
export const MIGRATIONS: Readonly<Record<string, string>> = {
  '001_accounts': accountsMigration,
};
