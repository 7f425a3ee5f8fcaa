import { getTakeoffPosition } from '@flight-logger/core';

import type { Account } from '../../account';
import type { RuntimeServices } from '../../services';
import { createFlightDraft, type FlightDraft } from '../flights/flightDraft';
import type { FlightSite } from '../sites/siteCache';
import type { ProgressOptions } from './progress';
import { detectSegments, type TrackFile } from './trackFile';

export interface PreviewFlight {
  /** Fixed before saving, so that a retried save adds no second copy. */
  id: string;
  draft: FlightDraft;
  site: FlightSite;
  isLikelyFlight: boolean;
}

export interface Preview extends Omit<TrackFile, 'points'> {
  /** In time order; at least one. */
  flights: PreviewFlight[];
}

/** Returns the nearest listed takeoff, or else the site that the file names. */
export async function suggestSite(
  { sites }: Account,
  track: TrackFile,
  draft: FlightDraft,
): Promise<FlightSite> {
  await sites.loadNear(getTakeoffPosition(draft) ?? track.points[0]);
  const site = sites.getTakeoffSite(draft);
  return site.siteId ? site : { siteId: null, siteName: track.header.site ?? '' };
}

/** Analyses every segment of a track. Returns undefined if aborted. */
export async function createPreview(
  { crypto }: Pick<RuntimeServices, 'crypto'>,
  account: Account,
  track: TrackFile,
  { signal, onProgress }: ProgressOptions,
): Promise<Preview | undefined> {
  const { points, ...file } = track;
  const segments = detectSegments(track);
  const flights: PreviewFlight[] = [];
  for (const segment of segments) {
    const draft = await createFlightDraft(points, segment, (progress) =>
      onProgress?.({ doneCount: flights.length + progress, totalCount: segments.length }),
    );
    const site = await suggestSite(account, track, draft);
    if (signal?.aborted) {
      return undefined;
    }
    flights.push({ id: crypto.createId(), draft, site, isLikelyFlight: segment.isLikelyFlight });
  }
  return { ...file, flights };
}
