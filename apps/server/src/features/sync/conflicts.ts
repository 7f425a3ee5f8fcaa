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
  const receivedTimeMs = serverUpdatedAt ? Date.parse(serverUpdatedAt) : 0;
  if (!updatedAt) {
    // With serverUpdatedAt, the client is repeating what it once received, after a restore.
    return write.serverUpdatedAt ? receivedTimeMs : times.serverTimeMs;
  }
  const ageMs = Math.max(0, times.clientTimeMs - Date.parse(updatedAt));
  // An edit follows the value that it replaced, even if the phone's clock was changed in between.
  return Math.max(times.serverTimeMs - ageMs, receivedTimeMs + 1);
}

/** Converts a write's times to the server's clock. A write with no times counts as made now. */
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

/** Returns a write that the server itself makes at timeMs, for putEntity or patchEntity. */
export function stampFields(fields: object, timeMs: number): TimedFields {
  const write = { fields: { ...fields }, updatedAt: {} };
  return convertToServerTime(write, { serverTimeMs: timeMs, clientTimeMs: timeMs });
}
