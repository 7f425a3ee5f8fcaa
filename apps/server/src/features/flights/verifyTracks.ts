import { getTrackFileKey } from '../../storage/trackStorage';
import { getSha256 } from './sha256';
import { listTrackReferences, type TrackReference, type TrackStores } from './trackFiles';

interface TrackProblem {
  /** An orphaned file is one that no flight's trackFileKey names. */
  kind: 'missing' | 'corrupt' | 'orphaned';
  fileKey: string;
  flight?: TrackReference;
}

interface TrackReport {
  intactCount: number;
  problems: TrackProblem[];
}

/** Compares every track file with its flight's hash. It changes nothing. */
export async function verifyTracks(
  { database, trackStorage }: TrackStores,
  onFlightChecked: () => void,
): Promise<TrackReport> {
  const report: TrackReport = { intactCount: 0, problems: [] };
  const unclaimedKeys = new Set(await trackStorage.listFileKeys());
  for await (const flight of listTrackReferences(database)) {
    const fileKey = getTrackFileKey(flight.pilotId, flight.id);
    const isListed = unclaimedKeys.delete(fileKey);
    if (flight.trackFileKey) {
      const bytes = await trackStorage.findFile(fileKey);
      if (bytes && getSha256(bytes) === flight.trackSha256) {
        report.intactCount++;
      } else {
        report.problems.push({ kind: bytes ? 'corrupt' : 'missing', fileKey, flight });
      }
    } else if (isListed) {
      report.problems.push({ kind: 'orphaned', fileKey, flight });
    }
    onFlightChecked();
  }
  unclaimedKeys.forEach((fileKey) => report.problems.push({ kind: 'orphaned', fileKey }));
  return report;
}
