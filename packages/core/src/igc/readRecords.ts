import type { LatLon } from '../geo';
import type { TrackPoint } from '../track';
import { parseExtensionRecord, type FixExtensions } from './extensionRecord';
import { parseFixRecord } from './fixRecord';
import { FixTimeline } from './fixTimeline';
import { parseDateRecord, parseTextRecord } from './headerRecords';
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
function isNullPosition({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) < NULL_POSITION_TOLERANCE_DEG && Math.abs(lon) < NULL_POSITION_TOLERANCE_DEG;
}

/** Reads the B, H and I records in one pass. Other record types are ignored. */
export function readRecords(text: string, firstDateMs: number): IgcRecords {
  const recordPattern = /^[ \t\uFEFF]*([BHI].*)/gm;
  const timeline3d = new FixTimeline();
  const timeline2d = new FixTimeline();
  const textBySubject = new Map<string, string>();
  let dateMs = firstDateMs;
  let extensions: FixExtensions = {};
  let fixRecordCount = 0;
  let badRecordCount = 0;
  let firstBadOffset: number | undefined;

  /** Returns the number of records that this one shows to be bad. */
  function readFixRecord(record: string): number {
    fixRecordCount++;
    const fix = parseFixRecord(record, extensions);
    if (!fix) {
      return 1;
    }
    const timeline = fix.is3dFix ? timeline3d : timeline2d;
    return isNullPosition(fix) ? 0 : timeline.addFix(fix, dateMs);
  }

  function readHeaderRecord(record: string): void {
    dateMs = parseDateRecord(record) ?? dateMs;
    const field = parseTextRecord(record);
    if (field) {
      textBySubject.set(field.subject, field.text);
    }
  }

  for (let match = recordPattern.exec(text); match; match = recordPattern.exec(text)) {
    const record = match[1];
    if (record[0] === 'B') {
      badRecordCount += readFixRecord(record);
      if (badRecordCount > 0) {
        firstBadOffset ??= match.index;
      }
    } else if (record[0] === 'H') {
      readHeaderRecord(record);
    } else {
      extensions = parseExtensionRecord(record) ?? extensions;
    }
  }

  // Converters mark every fix as 2D when their source has no GPS altitude.
  const is2dTrack = timeline3d.points.length < Math.min(MIN_FIX_COUNT, timeline2d.points.length);
  const { points } = is2dTrack ? timeline2d : timeline3d;
  return { points, textBySubject, fixRecordCount, badRecordCount, firstBadOffset };
}
