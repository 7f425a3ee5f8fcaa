import {
  createQuantity,
  DEFAULT_SINK_ALARM_MPS,
  formatElapsedTime,
  formatHeading,
  CLIMB_ON_MPS,
  type AltitudeSource,
} from '@flight-logger/core';

import type { Tone } from '../../../ui/theme';
import { UNAVAILABLE_QUANTITY } from '../../profile/useFormat';
import type { FlightReadings } from '../flightReadings';
import type { TileDefinition } from './tileDefinition';

const NOTE_BY_SOURCE: Record<AltitudeSource, string> = {
  bluetooth: 'BT',
  barometer: 'Baro',
  gps: 'GPS',
};

function getVarioTone({ altimeter }: FlightReadings): Tone | undefined {
  const varioMps = altimeter?.varioMps ?? 0;
  if (varioMps > CLIMB_ON_MPS) {
    return 'success';
  }
  return varioMps < DEFAULT_SINK_ALARM_MPS ? 'accent' : undefined;
}

export const BASIC_TILES = {
  vario: {
    label: 'Vario 1 s',
    description: 'Climb rate, and the sensor that measures it',
    getQuantity: ({ altimeter }, format) => format.vario(altimeter?.varioMps),
    getNote: ({ altimeter }) => altimeter && NOTE_BY_SOURCE[altimeter.source],
    getTone: getVarioTone,
  },
  averageVario: {
    label: 'Vario 10 s',
    description: 'Average climb rate over 10 s',
    getQuantity: ({ altimeter }, format) => format.vario(altimeter?.averageVarioMps),
  },
  altitude: {
    label: 'Altitude',
    description: 'Above sea level',
    getQuantity: ({ altimeter }, format) => format.altitude(altimeter?.altitudeM),
  },
  groundSpeed: {
    label: 'Speed',
    description: 'Over the ground',
    getQuantity: ({ motion }, format) => format.speed(motion?.groundSpeedKmh),
  },
  heading: {
    label: 'Heading',
    description: 'True course over the ground',
    getQuantity: ({ motion }) =>
      motion?.headingDeg === undefined ? UNAVAILABLE_QUANTITY : formatHeading(motion.headingDeg),
  },
  flightTime: {
    label: 'Flight time',
    description: 'Since takeoff',
    getQuantity: ({ flightTimeMs }) =>
      flightTimeMs === undefined
        ? UNAVAILABLE_QUANTITY
        : createQuantity(formatElapsedTime(flightTimeMs), ''),
  },
  takeoffDistance: {
    label: 'From takeoff',
    description: 'Distance in a straight line',
    getQuantity: ({ takeoffDistanceM }, format) => format.distance(takeoffDistanceM),
  },
} satisfies Record<string, TileDefinition>;
