import { routes, type Flight, type ServerRecords } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import type { Account } from '../../account';
import type { BaseRuntime } from '../../baseRuntime';
import { prepareSharePath } from '../../storage/shareBytes';
import { getPhoneDate } from '../../ui/dates';
import { formatFlightStart } from '../import/formatFlightStart';
import type { ProgressOptions } from '../import/progress';
import { BACKUP_FILE_NAME, BACKUP_FORMAT_VERSION } from './exportFormat';
import { exportTracks } from './exportTracks';
import { formatLogbookCsv } from './logbookCsv';
import { ZipWriter } from './zipWriter';

export const NO_SERVER_DATA_MESSAGE =
  'The server could not be reached, so friends, competitions and changes made on other phones are missing.';

interface Omissions {
  isServerDataMissing: boolean;
  flightsWithoutTrack: Flight[];
}

export interface ExportResult extends Omissions {
  /** The ZIP, in the FileStore. */
  path: string;
  flightCount: number;
}

export function hasOmissions({ isServerDataMissing, flightsWithoutTrack }: Omissions): boolean {
  return isServerDataMissing || flightsWithoutTrack.length > 0;
}

function formatOmissions({ isServerDataMissing, flightsWithoutTrack }: Omissions): string {
  return [
    'This export is incomplete.',
    ...(isServerDataMissing ? [NO_SERVER_DATA_MESSAGE] : []),
    ...flightsWithoutTrack.map((flight) => `Missing track: ${formatFlightStart(flight)}`),
  ].join('\n');
}

/** Brings the phone's data up to date and fetches the rest. Returns undefined if either fails. */
async function fetchServerRecords(
  { log }: BaseRuntime,
  { sync, api }: Account,
): Promise<ServerRecords | undefined> {
  await sync.task.run();
  if (sync.task.status.getState().error) {
    return undefined;
  }
  try {
    return await api.request(routes.exportServerRecords);
  } catch (error) {
    log.recordError('Export server records', error);
    return undefined;
  }
}

async function writeExport(
  runtime: BaseRuntime,
  account: Account,
  path: string,
  options: ProgressOptions,
): Promise<ExportResult | undefined> {
  const { services, log } = runtime;
  const { data } = account;
  const serverRecords = await fetchServerRecords(runtime, account);
  // Both are read before the tracks, so that a flight synced meanwhile is in neither.
  const flights = data.flights.timeline.getNewestFirst();
  const collections = data
    .getCollections()
    .map((collection) => [collection.entityType.name, collection.getAll()]);

  const zip = new ZipWriter((bytes) => services.fileStore.appendBytes(path, bytes));
  const pathBySha256 = await exportTracks(account, flights, zip, { ...options, log });
  if (options.signal?.aborted) {
    return undefined;
  }
  const backup = {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: formatInstant(services.clock.getTimeMs()),
    ...serverRecords,
    ...Object.fromEntries(collections),
  };
  const omissions: Omissions = {
    isServerDataMissing: !serverRecords,
    flightsWithoutTrack: flights.filter(
      ({ trackSha256 }) => trackSha256 && !pathBySha256.has(trackSha256),
    ),
  };
  zip.addText(BACKUP_FILE_NAME, JSON.stringify(backup));
  zip.addText('logbook.csv', formatLogbookCsv(flights, data.equipment.getAll(), pathBySha256));
  if (hasOmissions(omissions)) {
    zip.addText('INCOMPLETE.txt', formatOmissions(omissions));
  }
  zip.close();
  return { ...omissions, path, flightCount: flights.length };
}

/** Writes all of the pilot's data to one ZIP. Returns undefined if aborted. Leaves no partial file. */
export async function createExport(
  runtime: BaseRuntime,
  account: Account,
  options: ProgressOptions = {},
): Promise<ExportResult | undefined> {
  const { services } = runtime;
  // An aborted export may still be downloading when the next starts, so each has its own name.
  const suffix = services.crypto.createId().slice(0, 4);
  const path = prepareSharePath(
    services,
    `logbook-${getPhoneDate(services.clock.getTimeMs())}-${suffix}.zip`,
  );
  let result: ExportResult | undefined;
  try {
    result = await writeExport(runtime, account, path, options);
    return result;
  } finally {
    if (!result) {
      services.fileStore.deleteFile(path);
    }
  }
}
