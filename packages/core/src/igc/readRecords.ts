import type { LatLon } from '../geo';
import type { TrackPoint } from '../track';
import { parseExtensionRecord, type FixExtensions } from './extensionRecord';
import { FIX_RECORD, parseFixRecord, VALIDITY_GROUP_INDEX } from './fixRecord';
import { FixTimeline } from './fixTimeline';
import { addTextRecord, parseDateRecord } from './headerRecords';
import { MIN_FIX_COUNT } from './limits';

export interface IgcRecords {
  points: TrackPoint[];
  textBySubject: Map<string, string>;
  fixRecordCount: number;
  badRecordCount: number;
  /** The offset in the text of the first bad B record. */
  firstBadOffset?: number;
}

const NULL_POSITION_TOLERANCE_DEG = 0.001;

/** Some receivers report valid fixes at 0° N 0° E until they have found their position. */
function isNullPosition(position: LatLon): boolean {
  return (
    position.lat < NULL_POSITION_TOLERANCE_DEG &&
    position.lat > -NULL_POSITION_TOLERANCE_DEG &&
    position.lon < NULL_POSITION_TOLERANCE_DEG &&
    position.lon > -NULL_POSITION_TOLERANCE_DEG
  );
}

/** Reads the B, H and I records in one pass. Other record types are ignored. */
export function readRecords(text: string, firstDateMs: number): IgcRecords {
  // Each match is one line from its first visible character: a well-formed fix, or anything else.
  const recordPattern = new RegExp(`${FIX_RECORD.source}|\\S.*`, 'g');
  const timeline3d = new FixTimeline();
  const timeline2d = new FixTimeline();
  const textBySubject = new Map<string, string>();
  let dateMs = firstDateMs;
  let extensions: FixExtensions = {};
  let fixRecordCount = 0;
  let badRecordCount = 0;
  let firstBadOffset: number | undefined;

  for (let match = recordPattern.exec(text); match; match = recordPattern.exec(text)) {
    const record = match[0];
    const validity: string | undefined = match[VALIDITY_GROUP_INDEX];
    if (!validity && !record.startsWith('B')) {
      dateMs = parseDateRecord(record) ?? dateMs;
      extensions = parseExtensionRecord(record) ?? extensions;
      addTextRecord(textBySubject, record);
      continue;
    }

    fixRecordCount++;
    const point = validity && parseFixRecord(match, dateMs, extensions);
    if (!point) {
      badRecordCount++;
    } else if (!isNullPosition(point)) {
      const timeline = validity === 'A' ? timeline3d : timeline2d;
      badRecordCount += timeline.addPoint(point);
    }
    if (badRecordCount > 0) {
      firstBadOffset ??= match.index;
    }
  }

  // Converters mark every fix as 2D when their source has no GPS altitude.
  const is2dTrack = timeline3d.points.length < Math.min(MIN_FIX_COUNT, timeline2d.points.length);
  const { points } = is2dTrack ? timeline2d : timeline3d;
  return { points, textBySubject, fixRecordCount, badRecordCount, firstBadOffset };
}
