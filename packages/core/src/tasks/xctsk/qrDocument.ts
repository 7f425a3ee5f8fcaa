import { z } from 'zod';

import { DEFAULT_TURNPOINT_RADIUS_M } from '../task';
import type { FileDocument, FileTurnpoint } from './fileDocument';
import {
  decodeQrCoordinates,
  encodedCoordinatesSchema,
  encodeQrCoordinates,
} from './qrCoordinates';

const TURNPOINT_TYPE_BY_CODE = { 1: 'TAKEOFF', 2: 'SSS', 3: 'ESS' } as const;
// XCTrack writes no code for the takeoff.
const CODE_BY_TURNPOINT_TYPE = { TAKEOFF: undefined, SSS: 2, ESS: 3 } as const;
const EARTH_MODEL_CODES = { wgs84: 0, faiSphere: 1 } as const;
const START_TYPE_CODES = { race: 1, elapsedTime: 2 } as const;
const GOAL_TYPE_CODES = { line: 1, cylinder: 2 } as const;
const EXIT_DIRECTION_CODE = 2;

const qrTurnpointSchema = z.object({
  n: z.string(),
  d: z.string().nullish(),
  t: z.literal([0, 1, 2, 3]).nullish(),
  z: encodedCoordinatesSchema,
});
type QrTurnpoint = z.infer<typeof qrTurnpointSchema>;

/** The JSON in a QR code: an abbreviated .xctsk file. A waypoint route has only `t`. */
export const qrDocumentSchema = z.object({
  taskType: z.literal('CLASSIC').optional(),
  version: z.literal(2).optional(),
  e: z.enum(EARTH_MODEL_CODES).nullish(),
  t: z.array(qrTurnpointSchema),
  to: z.string().nullish(),
  tc: z.string().nullish(),
  s: z
    .object({
      t: z.enum(START_TYPE_CODES),
      d: z.number().nullish(),
      g: z.array(z.string()).nullish(),
    })
    .nullish(),
  g: z
    .object({
      t: z.enum(GOAL_TYPE_CODES).nullish(),
      d: z.string().nullish(),
      fa: z.number().nullish(),
    })
    .nullish(),
});
type QrDocument = z.infer<typeof qrDocumentSchema>;

function expandTurnpoint(turnpoint: QrTurnpoint): FileTurnpoint {
  const { lat, lon, altitudeM, radiusM } = decodeQrCoordinates(turnpoint.z);
  return {
    type: turnpoint.t ? TURNPOINT_TYPE_BY_CODE[turnpoint.t] : undefined,
    radius: radiusM ?? DEFAULT_TURNPOINT_RADIUS_M,
    waypoint: { name: turnpoint.n, description: turnpoint.d, lat, lon, altSmoothed: altitudeM },
  };
}

export function convertQrToFile(qr: QrDocument): FileDocument {
  const { s: start, g: goal } = qr;
  return {
    taskType: 'CLASSIC',
    version: 1,
    earthModel: qr.e === EARTH_MODEL_CODES.faiSphere ? 'FAI_SPHERE' : 'WGS84',
    turnpoints: qr.t.map(expandTurnpoint),
    takeoff: { timeOpen: qr.to, timeClose: qr.tc },
    sss: start && {
      type: start.t === START_TYPE_CODES.elapsedTime ? 'ELAPSED-TIME' : 'RACE',
      timeGates: start.g,
    },
    goal: goal && {
      type: goal.t === GOAL_TYPE_CODES.line ? 'LINE' : 'CYLINDER',
      deadline: goal.d,
      finishAltitude: goal.fa,
    },
  };
}

function abbreviateTurnpoint({ type, radius, waypoint }: FileTurnpoint): QrTurnpoint {
  const { name, description, lat, lon, altSmoothed } = waypoint;
  return {
    n: name,
    d: description,
    t: type && CODE_BY_TURNPOINT_TYPE[type],
    z: encodeQrCoordinates({ lat, lon, altitudeM: altSmoothed ?? 0, radiusM: radius }),
  };
}

export function convertFileToQr(file: FileDocument): QrDocument {
  const { earthModel, turnpoints, takeoff, sss, goal } = file;
  return {
    taskType: 'CLASSIC',
    version: 2,
    e: earthModel === 'FAI_SPHERE' ? EARTH_MODEL_CODES.faiSphere : undefined,
    t: turnpoints.map(abbreviateTurnpoint),
    to: takeoff?.timeOpen,
    tc: takeoff?.timeClose,
    s: sss && {
      t: sss.type === 'ELAPSED-TIME' ? START_TYPE_CODES.elapsedTime : START_TYPE_CODES.race,
      d: EXIT_DIRECTION_CODE,
      g: sss.timeGates,
    },
    g: goal && {
      t: goal.type === 'LINE' ? GOAL_TYPE_CODES.line : GOAL_TYPE_CODES.cylinder,
      d: goal.deadline,
      fa: goal.finishAltitude,
    },
  };
}
