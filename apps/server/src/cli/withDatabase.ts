import { SetupError } from '../config';
import { connectClient, createDatabase, type Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';

/** Runs an operator command on the migrated database at DATABASE_URL. */
export async function withDatabase(
  runCommand: (database: Database) => Promise<void>,
): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new SetupError('DATABASE_URL is not set');
  }
  await migrateDatabase(databaseUrl);
  const client = await connectClient(databaseUrl);
  try {
    await runCommand(createDatabase(client));
  } finally {
    await client.end();
  }
}
