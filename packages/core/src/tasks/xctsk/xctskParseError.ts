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
  /** For `invalid_field`: a path in the file, the QR code or the Task, such as `turnpoints.2.lat`. */
  readonly fieldPath?: string;

  constructor(
    code: XctskParseErrorCode,
    message: string,
    options?: ErrorOptions & { fieldPath?: string },
  ) {
    super(message, options);
    this.code = code;
    this.fieldPath = options?.fieldPath;
  }
}

/** Parses value with schema, or throws an `invalid_field` error that names the first bad field. */
export function validateFields<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    const fieldPath = path.join('.');
    throw new XctskParseError('invalid_field', `${fieldPath}: ${message}`, { fieldPath });
  }
  return result.data;
}
