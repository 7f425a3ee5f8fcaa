import {
  formatNumber,
  IgcParseError,
  MAX_IGC_SIZE_BYTES,
  MIN_FIX_COUNT,
  type IgcParseErrorCode,
} from '@flight-logger/core';

import { ImportError, type ImportErrorCode } from './importError';
import {
  GIGABYTE,
  MAX_BACKUP_SIZE_BYTES,
  MAX_SEGMENT_COUNT,
  MAX_ZIP_ENTRY_COUNT,
  MAX_ZIP_UNPACKED_BYTES,
  MEGABYTE,
} from './limits';

const UNREADABLE_MESSAGE =
  'This file could not be read. Save a copy on this phone, then choose that copy.';

const MESSAGE_BY_CODE: Record<IgcParseErrorCode | ImportErrorCode, string> = {
  empty_file: 'This file is empty. Copy it from your instrument again.',
  file_too_large: `This file is too large. A track can be up to ${MAX_IGC_SIZE_BYTES / MEGABYTE} MB.`,
  not_igc: 'This is not an IGC file. Export the flight as IGC from your instrument or app.',
  missing_date_header: 'This file has no date: its HFDTE header is missing or damaged.',
  too_few_fixes: `This file is too short to be a flight: it has fewer than ${MIN_FIX_COUNT} positions. It may have been cut off.`,
  too_many_bad_records: 'This file is damaged: more than a tenth of its positions cannot be read.',
  no_consistent_fixes: 'The positions in this file jump too far to form a track.',
  no_takeoff: 'No takeoff was found. Import this file on its own to save it anyway.',
  too_many_segments: `This file holds more than ${MAX_SEGMENT_COUNT} takeoffs. Export one file for each day.`,
  invalid_zip: 'This ZIP is damaged or incomplete. Download it again.',
  too_many_entries: `This ZIP holds more than ${formatNumber(MAX_ZIP_ENTRY_COUNT)} files. Split it into smaller ones.`,
  zip_too_large: `This ZIP unpacks to more than ${MAX_ZIP_UNPACKED_BYTES / GIGABYTE} GB. Split it into smaller ones.`,
  invalid_entry: 'This file is damaged inside the ZIP. Download the ZIP again.',
  encrypted_entry: 'This file is protected by a password. Unpack the ZIP, then import its files.',
  unsupported_compression:
    'This file is packed in a way that the app cannot read. Unpack the ZIP, then import its files.',
  nested_zip: 'This is a ZIP inside a ZIP. Unpack the outer one, then import this one.',
  no_igc_files: 'This ZIP holds no IGC files.',
  invalid_backup:
    'This export is damaged or comes from a newer version of the app. Update the app, or export again.',
  backup_too_large: `The logbook in this export is larger than ${MAX_BACKUP_SIZE_BYTES / MEGABYTE} MB.`,
  multiple_backups: 'These files hold more than one export. Import one at a time.',
  missing_track: 'The track of this flight is missing from the export, or has been changed.',
};

/** Returns, in the pilot's words, why a file was not imported. */
export function getImportErrorMessage(error: unknown): string {
  if (error instanceof IgcParseError && error.lineNumber !== undefined) {
    return `${MESSAGE_BY_CODE[error.code]} The first bad record is on line ${error.lineNumber}.`;
  }
  if (error instanceof ImportError && error.fieldPath) {
    return `${MESSAGE_BY_CODE[error.code]} The first bad value is ${error.fieldPath}.`;
  }
  if (error instanceof IgcParseError || error instanceof ImportError) {
    return MESSAGE_BY_CODE[error.code];
  }
  return UNREADABLE_MESSAGE;
}
