import { migrateDatabase } from '../../apps/server/src/db/migrate';
import { getDatabaseName } from '../../dev/database';
import { createTestDatabase, dropTestDatabase } from './testDatabase';

/** Migrates the template that each test file copies, and returns the teardown. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseUrl = await createTestDatabase();
  await migrateDatabase(databaseUrl);
  process.env.TEST_TEMPLATE_DATABASE = getDatabaseName(databaseUrl);
  return () => dropTestDatabase(databaseUrl);
}
