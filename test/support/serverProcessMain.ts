import { migrateDatabase } from '../../apps/server/src/db/migrate';
import { startServer } from '../../apps/server/src/server';
import { createDevelopmentDependencies } from '../../dev/serverDependencies';

process.on('disconnect', () => process.exit());

const dependencies = createDevelopmentDependencies(JSON.parse(process.argv[2]));
await migrateDatabase(dependencies.config.DATABASE_URL);
const { port } = await startServer(dependencies);
process.send?.(port);
