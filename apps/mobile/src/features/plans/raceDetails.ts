import { formatAltitude, type Task, type Units } from '@flight-logger/core';

import { formatRaceTime } from './raceTimes';

interface RaceDetail {
  title: string;
  value: string;
}

/** Lists a race's settings. Times are local to its first turnpoint on date, YYYY-MM-DD. */
export function getRaceDetails(task: Task, date: string, units: Units): RaceDetail[] {
  const { race } = task;
  if (!race) {
    return [];
  }

  function formatTime(utcTimeOfDay: string | undefined): string {
    return utcTimeOfDay ? formatRaceTime(task, date, utcTimeOfDay) : '';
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
    {
      title: 'Finish height',
      value: race.finishHeightM ? formatAltitude(race.finishHeightM, units).text : '',
    },
  ];
  return details.filter(({ value }) => value !== '');
}
