import { userInfo } from 'node:os';

import dotenv from 'dotenv';
import pg from 'pg';

import { SetupError } from '../apps/server/src/config';
import { connectClient } from '../apps/server/src/db/database';

const DEFAULT_DATABASE_URL = 'postgresql:///flight_logger_dev';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** Returns the development database's address, or that of another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  dotenv.config({ quiet: true });
  // Like psql, default to the operating system's user; pg alone needs USER to be set.
  process.env.PGUSER ??= userInfo().username;
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length <= 1) {
    throw new SetupError(
      'DATABASE_URL must look like postgresql://USER:PASSWORD@HOST:PORT/DATABASE, ' +
        'with symbols in the password percent-encoded (%23 for #).',
    );
  }
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement in the server's maintenance database. */
export async function runMaintenanceQuery(
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    return await client.query(text, values);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE) {
      throw new SetupError(
        `PostgreSQL role ${client.user}: ${error.message}\n` +
          `As a superuser, run: alter role "${client.user}" createdb;`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const lookup = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (lookup.rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}
