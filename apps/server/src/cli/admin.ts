import { Command } from 'commander';

import { runEntryPoint } from '../entryPoint';
import { importSitesCommand } from './importSites';

const program = new Command('admin').description('Operator commands of the Flight Logger server');
program.addCommand(importSitesCommand);

await runEntryPoint(() => program.parseAsync());
