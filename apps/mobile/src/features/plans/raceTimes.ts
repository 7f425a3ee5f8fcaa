import {
  formatInstant,
  formatLocalTime,
  getTimeZone,
  getUtcOffsetMinutes,
  type Task,
} from '@flight-logger/core';

const EPOCH_DATE = '1970-01-01';

/** Converts HH:MM:SSZ to HH:MM, local to the task's first turnpoint on date, YYYY-MM-DD. */
export function formatRaceTime(task: Task, date: string, utcTimeOfDay: string): string {
  const timeMs = Date.parse(`${date}T${utcTimeOfDay}`);
  return formatLocalTime(timeMs, getUtcOffsetMinutes(timeMs, getTimeZone(task.turnpoints[0])));
}

/** Moves utcTimeOfDay, HH:MM:SSZ, by the interval from fromTime to toTime, which are HH:MM. */
export function shiftRaceTime(utcTimeOfDay: string, fromTime: string, toTime: string): string {
  const shiftMs = Date.parse(`${EPOCH_DATE}T${toTime}Z`) - Date.parse(`${EPOCH_DATE}T${fromTime}Z`);
  const shiftedMs = Date.parse(`${EPOCH_DATE}T${utcTimeOfDay}`) + shiftMs;
  return `${formatInstant(shiftedMs).slice(11, 19)}Z`;
}
