import { customType } from 'drizzle-orm/pg-core';

/** A timestamptz column that reads and writes ISO 8601 strings, as the contract carries them. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
