export type ImportErrorCode =
  | 'invalid_zip'
  | 'too_many_entries'
  | 'zip_too_large'
  | 'invalid_entry'
  | 'encrypted_entry'
  | 'unsupported_compression'
  | 'nested_zip'
  | 'no_igc_files'
  | 'no_consistent_fixes'
  | 'no_takeoff'
  | 'too_many_segments'
  | 'invalid_backup'
  | 'backup_too_large'
  | 'multiple_backups'
  | 'missing_track';

export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(
    readonly code: ImportErrorCode,
    message: string,
    /** The first invalid field of a backup, such as flights.0.startAt. */
    readonly fieldPath?: string,
  ) {
    super(message);
  }
}
