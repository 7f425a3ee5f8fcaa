import { migrateDatabase } from '../../apps/server/src/db/migrate';
import { startServer } from '../../apps/server/src/server';
import { createDevelopmentDependencies } from '../../dev/serverDependencies';
import { TEST_SERVER_OPTIONS } from './testEnvironment';

process.on('disconnect', () => process.exit());

const dependencies = createDevelopmentDependencies(JSON.parse(process.argv[2]));
await migrateDatabase(dependencies.config.DATABASE_URL);
const { port } = await startServer(dependencies, TEST_SERVER_OPTIONS);
process.send?.(port);
