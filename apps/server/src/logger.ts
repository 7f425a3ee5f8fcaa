import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps only fields that hold no user data: query errors carry their bound parameters. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof Error) {
    return { stack: error.stack, code: 'code' in error ? error.code : undefined };
  }
  return { type: typeof error };
}

/** Log an error as `{ error }`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
