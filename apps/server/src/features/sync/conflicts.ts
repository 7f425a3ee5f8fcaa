import type { EntityWrite, FieldTimes } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

/** Field values, each with the time of its edit on the server's clock. */
export interface TimedFields {
  fields: Record<string, unknown>;
  updatedAt: FieldTimes;
}

export interface RequestTimes {
  serverTimeMs: number;
  clientTimeMs: number;
}

function getEditTimeMs(write: EntityWrite, fieldName: string, times: RequestTimes): number {
  const updatedAt: string | undefined = write.updatedAt[fieldName];
  const serverUpdatedAt = write.serverUpdatedAt?.[fieldName];
  if (!updatedAt) {
    // The client repeats a value that it once received, as it does after a restore from backup.
    return serverUpdatedAt ? Date.parse(serverUpdatedAt) : times.serverTimeMs;
  }
  const ageMs = Math.max(0, times.clientTimeMs - Date.parse(updatedAt));
  // An edit follows the value that it replaced, even if the phone's clock was changed in between.
  const earliestTimeMs = serverUpdatedAt ? Date.parse(serverUpdatedAt) + 1 : 0;
  return Math.max(times.serverTimeMs - ageMs, earliestTimeMs);
}

/** Converts a write's times to the server's clock. A field with no time counts as edited now. */
export function convertToServerTime(write: EntityWrite, times: RequestTimes): TimedFields {
  const updatedAt: FieldTimes = {};
  for (const fieldName of Object.keys(write.fields)) {
    updatedAt[fieldName] = formatInstant(getEditTimeMs(write, fieldName, times));
  }
  return { fields: write.fields, updatedAt };
}

/** Last write wins, per field: returns the fields that are newer than the stored ones. */
export function selectNewerFields(write: TimedFields, storedUpdatedAt: FieldTimes): TimedFields {
  const newer: TimedFields = { fields: {}, updatedAt: {} };
  for (const [fieldName, updatedAt] of Object.entries(write.updatedAt)) {
    if (updatedAt > (storedUpdatedAt[fieldName] ?? '')) {
      newer.fields[fieldName] = write.fields[fieldName];
      newer.updatedAt[fieldName] = updatedAt;
    }
  }
  return newer;
}
