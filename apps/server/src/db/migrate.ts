import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { connectClient, createDatabase } from './database';

/** Applies pending migrations. Processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}
