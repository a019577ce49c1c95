import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const MAINTENANCE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres';

// The server's driver has this default. `pg` reads it from a variable that CI may not set.
pg.defaults.user = userInfo().username;

export type TestDatabase = ReturnType<typeof reserveDatabase>;

/** Names a throwaway database. The dev server creates it by itself; any other needs `create`. */
export function reserveDatabase() {
  const name = `kinstay_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(MAINTENANCE_URL);
  url.pathname = name;
  return {
    url: url.href,
    create: () => executeSql(MAINTENANCE_URL, `CREATE DATABASE ${name}`),
    drop: () => executeSql(MAINTENANCE_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
    terminateConnections: () =>
      executeSql(
        MAINTENANCE_URL,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
      ),
  };
}

export async function executeSql(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}
