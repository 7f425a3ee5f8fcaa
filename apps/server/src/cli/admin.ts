import { Command } from 'commander';

import { runEntryPoint } from '../entryPoint';
import { airspaceCommands } from './airspaceCommands';
import { importSitesCommand } from './importSites';
import { removeSiteCommand } from './removeSite';
import { unpairTrackerCommand } from './unpairTracker';
import { verifyTracksCommand } from './verifyTracks';

const program = new Command('admin').description('Operator commands of the Flight Logger server');
program.addCommand(importSitesCommand);
program.addCommand(removeSiteCommand);
airspaceCommands.forEach((command) => program.addCommand(command));
program.addCommand(verifyTracksCommand);
program.addCommand(unpairTrackerCommand);

await runEntryPoint(() => program.parseAsync());
