import { z } from 'zod';

import { getCourseTurnpoints, hasSameCentre } from '../course';
import { hasTriangleTurnpointCount, type RaceSettings, type Task, type Turnpoint } from '../task';

const ROLE_BY_TYPE = { TAKEOFF: 'takeoff', SSS: 'start', ESS: 'speed_section_end' } as const;
const TYPE_BY_ROLE = { takeoff: 'TAKEOFF', start: 'SSS', speed_section_end: 'ESS' } as const;
// The format requires an altitude, so writers put 0 where they have none.
const UNKNOWN_ALTITUDE_M = 0;

const fileTurnpointSchema = z.object({
  type: z.enum(['TAKEOFF', 'SSS', 'ESS']).nullish(),
  radius: z.number(),
  waypoint: z.object({
    name: z.string(),
    description: z.string().nullish(),
    lat: z.number(),
    lon: z.number(),
    altSmoothed: z.number().nullish(),
  }),
});
export type FileTurnpoint = z.infer<typeof fileTurnpointSchema>;

/** The structure of an .xctsk file. The ranges of its values are left to taskSchema. */
export const fileDocumentSchema = z.object({
  taskType: z.literal('CLASSIC'),
  version: z.literal(1),
  earthModel: z.enum(['WGS84', 'FAI_SPHERE']).nullish(),
  turnpoints: z.array(fileTurnpointSchema),
  takeoff: z.object({ timeOpen: z.string().nullish(), timeClose: z.string().nullish() }).nullish(),
  sss: z
    .object({
      type: z.enum(['RACE', 'ELAPSED-TIME']),
      /** Obsolete, since a start counts in either direction, but older readers require it. */
      direction: z.string().nullish(),
      timeGates: z.array(z.string()).nullish(),
    })
    .nullish(),
  goal: z
    .object({
      type: z.enum(['CYLINDER', 'LINE']).nullish(),
      deadline: z.string().nullish(),
      finishAltitude: z.number().nullish(),
    })
    .nullish(),
});
export type FileDocument = z.infer<typeof fileDocumentSchema>;

function readTurnpoints({ turnpoints }: FileDocument): Turnpoint[] {
  // QR codes do not mark the takeoff: it is the first turnpoint of a task with a later start.
  const hasTakeoff = turnpoints.findIndex(({ type }) => type === 'SSS') > 0;
  return turnpoints.map(({ type, radius, waypoint }, index) => {
    const defaultRole = hasTakeoff && index === 0 ? 'takeoff' : undefined;
    const altitudeM = waypoint.altSmoothed ?? UNKNOWN_ALTITUDE_M;
    return {
      lat: waypoint.lat,
      lon: waypoint.lon,
      radiusM: radius,
      name: waypoint.name,
      description: waypoint.description || undefined,
      altitudeM: altitudeM === UNKNOWN_ALTITUDE_M ? undefined : altitudeM,
      role: type ? ROLE_BY_TYPE[type] : defaultRole,
    };
  });
}

function readRaceSettings(file: FileDocument): RaceSettings | undefined {
  const { earthModel, takeoff, sss, goal } = file;
  const isSphere = earthModel === 'FAI_SPHERE';
  if (!sss && !goal && !isSphere && !takeoff?.timeOpen && !takeoff?.timeClose) {
    return undefined;
  }
  return {
    earthModel: isSphere ? 'fai_sphere' : 'wgs84',
    takeoffOpenTime: takeoff?.timeOpen ?? undefined,
    takeoffCloseTime: takeoff?.timeClose ?? undefined,
    startType: sss?.type === 'ELAPSED-TIME' ? 'elapsed_time' : 'race',
    gateTimes: sss?.timeGates ?? [],
    goalType: goal?.type === 'LINE' ? 'line' : 'cylinder',
    deadlineTime: goal?.deadline ?? undefined,
    finishHeightM: goal?.finishAltitude ?? undefined,
  };
}

/** Requires at least one turnpoint. The format has no task type, so the type is inferred. */
export function convertFileToTask(file: FileDocument): Task {
  const turnpoints = readTurnpoints(file);
  const race = readRaceSettings(file);
  if (race || turnpoints.some(({ role }) => role)) {
    return { type: 'goal', turnpoints, race };
  }
  const corners = turnpoints.slice(0, -1);
  const goal = turnpoints[corners.length];
  const isClosed = hasSameCentre(turnpoints[0], goal) && turnpoints[0].radiusM === goal.radiusM;
  if (!isClosed || corners.length < 2) {
    return { type: 'open', turnpoints };
  }
  const type = hasTriangleTurnpointCount(corners) ? 'triangle' : 'out_return';
  return { type, turnpoints: corners };
}

function writeTurnpoint(turnpoint: Turnpoint): FileTurnpoint {
  const { name, description, lat, lon, altitudeM, radiusM, role } = turnpoint;
  return {
    type: role && TYPE_BY_ROLE[role],
    radius: radiusM,
    waypoint: { name, description, lat, lon, altSmoothed: altitudeM ?? UNKNOWN_ALTITUDE_M },
  };
}

export function convertTaskToFile(task: Task): FileDocument {
  const { race } = task;
  const file: FileDocument = {
    taskType: 'CLASSIC',
    version: 1,
    earthModel: race?.earthModel === 'fai_sphere' ? 'FAI_SPHERE' : 'WGS84',
    turnpoints: getCourseTurnpoints(task).map(writeTurnpoint),
  };
  if (race?.takeoffOpenTime || race?.takeoffCloseTime) {
    file.takeoff = { timeOpen: race.takeoffOpenTime, timeClose: race.takeoffCloseTime };
  }
  const hasStart = task.turnpoints.some(({ role }) => role === 'start');
  if (race && (hasStart || race.gateTimes.length > 0)) {
    file.sss = {
      type: race.startType === 'elapsed_time' ? 'ELAPSED-TIME' : 'RACE',
      direction: 'EXIT',
      timeGates: race.gateTimes,
    };
  }
  if (race || task.type === 'goal') {
    file.goal = {
      type: race?.goalType === 'line' ? 'LINE' : 'CYLINDER',
      deadline: race?.deadlineTime,
      finishAltitude: race?.finishHeightM,
    };
  }
  return file;
}
