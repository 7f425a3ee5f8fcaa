import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { SetupError } from '../config';

/** The connection pool or a transaction; every query function accepts either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_CONNECTION_COUNT = 16;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
    // After overestimating a join, PostgreSQL spends most of a second compiling a short query.
    options: '-c jit=off',
    keepAlive: true,
  });
  // Without listeners, a dropped connection would end the process. The pool reconnects by itself.
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * Drizzle 0.45 does not release a pooled connection whose BEGIN fails, so each database restart
 * would shrink the pool until it was empty. These transactions acquire and release their own.
 */
export function createPooledDatabase(pool: pg.Pool): Database {
  const databaseByClient = new WeakMap<pg.PoolClient, Database>();
  const database = createDatabase(pool);
  database.transaction = async (runTransaction, config) => {
    const client = await pool.connect();
    try {
      const clientDatabase = databaseByClient.get(client) ?? createDatabase(client);
      databaseByClient.set(client, clientDatabase);
      return await clientDatabase.transaction(runTransaction, config);
    } finally {
      client.release();
    }
  };
  return database;
}

function describeConnectionError(error: unknown): string {
  // A host name with several addresses fails with one error for each.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

/** Opens one connection outside the pool. A failure names the address, the cause and the remedy. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.user}@${client.host}:${client.port}: ` +
        `${describeConnectionError(error)}\n` +
        'Set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/DATABASE in the environment or .env.',
    );
  }
}
