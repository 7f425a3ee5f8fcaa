import { getLocalDate } from '../time';
import type { TrackPoint } from '../track';
import { getGeoidHeightM } from './geoid';
import { createHeader, parseDateRecord, type IgcHeader } from './headerRecords';
import { IgcParseError } from './igcParseError';
import { MAX_IGC_SIZE_BYTES, MIN_FIX_COUNT } from './limits';
import { readRecords, type IgcRecords } from './readRecords';

export interface IgcWarning {
  code: 'bad_records_skipped';
  recordCount: number;
  /** The 1-based line of the first skipped record. */
  lineNumber: number;
}

export interface IgcFile {
  header: IgcHeader;
  /** At least MIN_FIX_COUNT points, in strictly increasing time. */
  points: TrackPoint[];
  warnings: IgcWarning[];
}

const MAX_BAD_RECORD_SHARE = 0.1;
const HEADER_OR_FIX_RECORD = /^[ \t\uFEFF]*(HF[A-Z]{3}|H[OP]DTE|B\d{13}[NS])/m;

/** Throws an IgcParseError if a file is too large. Call it before reading the file. */
export function validateIgcSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IGC_SIZE_BYTES) {
    const message = `Expected at most ${MAX_IGC_SIZE_BYTES} bytes, found ${sizeBytes}`;
    throw new IgcParseError('file_too_large', message);
  }
}

function validateText(text: string): void {
  validateIgcSize(text.length);
  if (text.trim() === '') {
    throw new IgcParseError('empty_file', 'The file is empty');
  }
  if (!HEADER_OR_FIX_RECORD.test(text)) {
    throw new IgcParseError('not_igc', 'Expected IGC text, found no H or B record');
  }
}

function getFirstDateMs(text: string): number {
  for (const [record] of text.matchAll(/H[FOP]DTE.*/g)) {
    const dateMs = parseDateRecord(record);
    if (dateMs !== undefined) {
      return dateMs;
    }
  }
  throw new IgcParseError('missing_date_header', 'Expected an HFDTE header with a DDMMYY date');
}

function getLineNumber(text: string, offset: number): number {
  // A transfer in text mode turns CR LF into CR CR LF, which is still one line break.
  const lineBreak = /\r?\r?\n|\r/g;
  let lineNumber = 1;
  while (lineBreak.test(text) && lineBreak.lastIndex <= offset) {
    lineNumber++;
  }
  return lineNumber;
}

function validateRecords(records: IgcRecords, lineNumber: number | undefined): void {
  const { points, badRecordCount, fixRecordCount } = records;
  if (fixRecordCount >= MIN_FIX_COUNT && badRecordCount > fixRecordCount * MAX_BAD_RECORD_SHARE) {
    const message = `${badRecordCount} of ${fixRecordCount} B records are invalid`;
    throw new IgcParseError('too_many_bad_records', message, lineNumber);
  }
  if (points.length < MIN_FIX_COUNT) {
    const message = `Expected at least ${MIN_FIX_COUNT} valid B records, found ${points.length}`;
    throw new IgcParseError('too_few_fixes', message, lineNumber);
  }
}

function convertToSeaLevel(point: TrackPoint): TrackPoint {
  // An altitude of 0 marks a missing value, which filterTrack must still recognise.
  const gpsAltM = point.gpsAltM === 0 ? 0 : Math.round(point.gpsAltM - getGeoidHeightM(point));
  return { ...point, gpsAltM };
}

/** Parses an IGC file, skipping a few bad records. Throws IgcParseError if it is unusable. */
export function parseIgc(text: string): IgcFile {
  validateText(text);
  const records = readRecords(text, getFirstDateMs(text));
  const { points, badRecordCount: recordCount, firstBadOffset } = records;
  const lineNumber = firstBadOffset === undefined ? undefined : getLineNumber(text, firstBadOffset);
  validateRecords(records, lineNumber);

  const header = createHeader(getLocalDate(points[0].timeMs, 0), records.textBySubject);
  return {
    header,
    points: header.gpsAltitudeDatum === 'ellipsoid' ? points.map(convertToSeaLevel) : points,
    warnings: lineNumber ? [{ code: 'bad_records_skipped', recordCount, lineNumber }] : [],
  };
}
