import { formatLocalTime, getTimeZone, getUtcOffsetMinutes, type Task } from '@flight-logger/core';

interface RaceDetail {
  title: string;
  value: string;
}

/** Lists a race's settings. Times are local to its first turnpoint on date, YYYY-MM-DD. */
export function getRaceDetails({ race, turnpoints }: Task, date: string): RaceDetail[] {
  if (!race) {
    return [];
  }
  const timeZone = getTimeZone(turnpoints[0]);

  function formatTime(utcTimeOfDay: string | undefined): string {
    if (!utcTimeOfDay) {
      return '';
    }
    const timeMs = Date.parse(`${date}T${utcTimeOfDay}`);
    return formatLocalTime(timeMs, getUtcOffsetMinutes(timeMs, timeZone));
  }

  const details = [
    { title: 'Format', value: race.startType === 'race' ? 'Race to goal' : 'Elapsed time' },
    { title: 'Takeoff opens', value: formatTime(race.takeoffOpenTime) },
    { title: 'Takeoff closes', value: formatTime(race.takeoffCloseTime) },
    ...race.gateTimes.map((gateTime, index) => ({
      title: race.gateTimes.length > 1 ? `Start gate ${index + 1}` : 'Start gate',
      value: formatTime(gateTime),
    })),
    { title: 'Deadline', value: formatTime(race.deadlineTime) },
    { title: 'Goal', value: race.goalType === 'line' ? 'Line' : 'Cylinder' },
  ];
  return details.filter(({ value }) => value !== '');
}
