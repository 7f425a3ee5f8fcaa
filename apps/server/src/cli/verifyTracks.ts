import { existsSync } from 'node:fs';

import cliProgress from 'cli-progress';
import { Command } from 'commander';
import { isNotNull } from 'drizzle-orm';

import { SetupError } from '../config';
import { flights } from '../features/flights/tables';
import { reconcileTrackFile } from '../features/flights/trackFiles';
import { verifyTracks } from '../features/flights/verifyTracks';
import { TrackStorage } from '../storage/trackStorage';
import { withDatabase } from './withDatabase';

function openTrackStorage(): TrackStorage {
  const dataDirectory = process.env.DATA_DIRECTORY;
  if (!dataDirectory || !existsSync(dataDirectory)) {
    throw new SetupError('DATA_DIRECTORY is not set or does not exist');
  }
  return new TrackStorage(dataDirectory);
}

async function runVerification(options: { repair?: boolean }): Promise<void> {
  const trackStorage = openTrackStorage();
  await withDatabase(async (database) => {
    const stores = { database, trackStorage };
    const progressBar = new cliProgress.SingleBar({ format: '{bar} {value}/{total} flights' });
    progressBar.start(await database.$count(flights, isNotNull(flights.trackSha256)), 0);
    const { intactCount, problems } = await verifyTracks(stores, () =>
      progressBar.increment(),
    ).finally(() => progressBar.stop());

    const counts = { missing: 0, corrupt: 0, orphaned: 0 };
    for (const { kind, fileKey, flight } of problems) {
      counts[kind]++;
      console.log(`${kind} ${fileKey}`);
      if (options.repair && flight) {
        await reconcileTrackFile(stores, flight);
      }
    }
    console.log(
      `${intactCount} intact, ${counts.missing} missing, ${counts.corrupt} corrupt, ` +
        `${counts.orphaned} orphaned`,
    );
    process.exitCode = problems.length > 0 ? 1 : 0;
  });
}

export const verifyTracksCommand = new Command('verify-tracks')
  .description('List missing, corrupt and orphaned track files; exit with 1 if there are any')
  .option('--repair', 'make phones upload the missing and corrupt files again')
  .action(runVerification);
