import { accountsMigration } from './001-accounts';

/** Applied in this order. */
export const migrations: { name: string; sql: string }[] = [accountsMigration];
