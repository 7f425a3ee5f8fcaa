import { DAY_MS } from '../time';
import type { RaceSettings } from './task';

interface RaceSchedule {
  /** In ascending order; empty if the start is always open. */
  gatesMs: number[];
  deadlineMs?: number;
}

/** Returns the first instant at or after earliestMs that has the given HH:MM:SSZ time of day. */
function getNextOccurrenceMs(utcTimeOfDay: string, earliestMs: number): number {
  const timeOfDayMs = Date.parse(`1970-01-01T${utcTimeOfDay}`);
  return timeOfDayMs + Math.ceil((earliestMs - timeOfDayMs) / DAY_MS) * DAY_MS;
}

/**
 * Converts the times of a race to Unix time. They have no date, and a race in Australia or America
 * can span midnight UTC, so the first gate is the occurrence within 12 h of nowMs, the other gates
 * are within 12 h of that, and the deadline follows it.
 */
export function getRaceSchedule(race: RaceSettings | undefined, nowMs: number): RaceSchedule {
  if (!race) {
    return { gatesMs: [] };
  }
  const { gateTimes, deadlineTime } = race;
  const earliestMs = nowMs - DAY_MS / 2;
  const startMs = gateTimes.length > 0 ? getNextOccurrenceMs(gateTimes[0], earliestMs) : earliestMs;
  return {
    gatesMs: gateTimes
      .map((gateTime) => getNextOccurrenceMs(gateTime, startMs - DAY_MS / 2))
      .sort((first, second) => first - second),
    deadlineMs: deadlineTime ? getNextOccurrenceMs(deadlineTime, startMs) : undefined,
  };
}
