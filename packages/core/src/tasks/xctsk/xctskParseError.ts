import type { z } from 'zod';

export type XctskParseErrorCode =
  | 'too_large'
  | 'unknown_format'
  | 'invalid_compression'
  | 'invalid_json'
  | 'unsupported_version'
  | 'too_few_turnpoints'
  | 'too_many_turnpoints'
  | 'invalid_field';

export class XctskParseError extends Error {
  override readonly name = 'XctskParseError';
  readonly code: XctskParseErrorCode;

  constructor(code: XctskParseErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Parses value with schema, or throws an `invalid_field` error that names the first bad field. */
export function validateFields<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new XctskParseError('invalid_field', `${path.join('.')}: ${message}`);
  }
  return result.data;
}
