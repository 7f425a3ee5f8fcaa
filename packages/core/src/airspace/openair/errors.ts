/** The whole file is rejected. */
export class OpenAirParseError extends Error {
  override readonly name = 'OpenAirParseError';
  readonly code: 'not_openair' | 'too_large';

  constructor(code: OpenAirParseError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

export interface OpenAirWarning {
  code:
    | 'missing_record'
    | 'duplicate_record'
    | 'unknown_record'
    | 'invalid_limit'
    | 'invalid_coordinate'
    | 'invalid_boundary'
    | 'invalid_activation';
  /** Counted from 1. */
  lineNumber: number;
  airspaceName: string;
  /** True when the airspace is missing from the result; false when only the line was ignored. */
  isSkipped: boolean;
  message: string;
}

/** One block is rejected; parseOpenAir turns this error into a warning. */
export class BlockError extends Error {
  readonly code: OpenAirWarning['code'];
  readonly lineNumber: number;

  constructor(code: OpenAirWarning['code'], lineNumber: number, message: string) {
    super(message);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}

export function assertSizeLimit(count: number, maxCount: number, itemName: string): void {
  if (count > maxCount) {
    throw new OpenAirParseError('too_large', `Expected at most ${maxCount} ${itemName}`);
  }
}
