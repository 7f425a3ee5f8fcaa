export type IgcParseErrorCode =
  | 'empty_file'
  | 'file_too_large'
  | 'not_igc'
  | 'missing_date_header'
  | 'too_few_fixes'
  | 'too_many_bad_records';

export class IgcParseError extends Error {
  override readonly name = 'IgcParseError';
  readonly code: IgcParseErrorCode;
  /** The 1-based line of the first bad record, if the file has one. */
  readonly lineNumber?: number;

  constructor(code: IgcParseErrorCode, message: string, lineNumber?: number) {
    super(
      lineNumber === undefined ? message : `${message}; first bad record at line ${lineNumber}`,
    );
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
