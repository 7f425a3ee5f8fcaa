import pg from 'pg';

export const UNIQUE_VIOLATION = '23505';

/** Returns PostgreSQL's own error, which Drizzle wraps, or undefined for any other error. */
export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  return error instanceof Error && error.cause instanceof pg.DatabaseError
    ? error.cause
    : undefined;
}
