import { Command } from 'commander';

import { runEntryPoint } from '../entryPoint';

const program = new Command('admin').description('Operator commands of the Flight Logger server');

await runEntryPoint(() => program.parseAsync());
