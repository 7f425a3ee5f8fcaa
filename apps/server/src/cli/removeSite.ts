import { Command } from 'commander';

import { removeSite } from '../features/sites/removeSite';
import { withDatabase } from './withDatabase';

function runRemoval(nameOrId: string): Promise<void> {
  return withDatabase(async (database) => {
    console.log(`Removed ${await removeSite(database, nameOrId)}`);
  });
}

export const removeSiteCommand = new Command('remove-site')
  .description('Remove a wrong or closed takeoff; flights there keep its name')
  .argument('<name-or-id>', 'the full name, or the id if several sites have that name')
  .action(runRemoval);
