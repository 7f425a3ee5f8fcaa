import { randomUUID } from 'node:crypto';

import {
  createDatabaseIfMissing,
  getDatabaseName,
  getDatabaseUrl,
  runMaintenanceQuery,
} from '../../dev/database';

/** Creates a throwaway database, empty or copied from templateName, and returns its address. */
export async function createTestDatabase(templateName?: string): Promise<string> {
  const databaseName = `flight_logger_test_${randomUUID().replaceAll('-', '')}`;
  if (templateName) {
    await runMaintenanceQuery(`create database ${databaseName} template ${templateName}`);
  } else {
    await createDatabaseIfMissing(databaseName);
  }
  return getDatabaseUrl(databaseName);
}

export async function dropTestDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(`drop database ${getDatabaseName(databaseUrl)} with (force)`);
}
