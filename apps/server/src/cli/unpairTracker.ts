import { trackerTypeSchema, type TrackerType } from '@flight-logger/contract';
import { Argument, Command } from 'commander';

import { SetupError } from '../config';
import { unpairDevice } from '../features/trackers/pairing';
import { withDatabase } from './withDatabase';

function runUnpair(type: Exclude<TrackerType, 'osmand'>, identifier: string): Promise<void> {
  return withDatabase(async (database) => {
    const ownerId = await unpairDevice(database, type, identifier);
    if (!ownerId) {
      throw new SetupError(`No tracker of type ${type} is paired as "${identifier}"`);
    }
    console.log(`${identifier}: unpaired from pilot ${ownerId}`);
  });
}

export const unpairTrackerCommand = new Command('unpair-tracker')
  .description('Unpair a device from whoever has paired it, so that its owner can pair it')
  .addArgument(new Argument('<type>').choices(trackerTypeSchema.exclude(['osmand']).options))
  .argument('<identifier>', 'the device ID or the share link')
  .action(runUnpair);
