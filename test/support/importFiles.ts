import { formatIgc, MINUTE_MS } from '@flight-logger/core';
import { zipSync } from 'fflate';

import type { ExternalFile } from '../../apps/mobile/src/services/externalFiles';
import { createExternalFile } from '../../dev/fakes/fakeExternalFiles';
import { createStraightTrack, createTrackFromLegs } from '../../dev/simulator';

/** Returns a flight of 10 minutes and 5 km. */
export function createIgcText(startAt = '2026-05-02T10:00:00Z', gliderName = ''): string {
  const points = createStraightTrack({
    startMs: Date.parse(startAt),
    durationMs: 10 * MINUTE_MS,
    speedKmh: 30,
  });
  return formatIgc(points).replace('HFFTY', `HFGTYGLIDERTYPE:${gliderName}\r\nHFFTY`);
}

/** Returns two glides and a drive of 5 minutes each, from 12:00, 12:15 and 12:30 local time. */
export function createSegmentedIgcText(): string {
  const glide = { durationMs: 5 * MINUTE_MS, speedKmh: 30, climbMps: -1.2 };
  const pause = { durationMs: 10 * MINUTE_MS, speedKmh: 0 };
  const drive = { durationMs: 5 * MINUTE_MS, speedKmh: 60 };
  return formatIgc(createTrackFromLegs([glide, pause, glide, pause, drive]));
}

export function createZipFile(contentByPath: Record<string, string | Uint8Array>): ExternalFile {
  const entries = Object.entries(contentByPath).map(([path, content]) => [
    path,
    new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content),
  ]);
  return createExternalFile('flights.zip', zipSync(Object.fromEntries(entries)));
}
