import {
  createQuantity,
  DEFAULT_SINK_ALARM_MPS,
  formatElapsedTime,
  formatHeading,
  CLIMB_ON_MPS,
  type FormattedQuantity,
} from '@flight-logger/core';

import type { Tone } from '../../ui/theme';
import { UNAVAILABLE_QUANTITY, type Format } from '../profile/useFormat';
import type { FlightReadings } from './flightReadings';

export interface TileDefinition {
  label: string;
  getQuantity(readings: FlightReadings, format: Format): FormattedQuantity;
  /** A word beside the label that qualifies the value. */
  getNote?(readings: FlightReadings): string | undefined;
  /** The colour that fills the tile. */
  getTone?(readings: FlightReadings): Tone | undefined;
}

function getVarioTone({ altimeter }: FlightReadings): Tone | undefined {
  const varioMps = altimeter?.varioMps ?? 0;
  if (varioMps > CLIMB_ON_MPS) {
    return 'success';
  }
  return varioMps < DEFAULT_SINK_ALARM_MPS ? 'accent' : undefined;
}

export const TILE_DEFINITIONS = {
  vario: {
    label: 'Vario 1 s',
    getQuantity: ({ altimeter }, format) => format.vario(altimeter?.varioMps),
    getNote: ({ altimeter }) => (altimeter?.source === 'gps' ? 'GPS' : undefined),
    getTone: getVarioTone,
  },
  averageVario: {
    label: 'Vario 10 s',
    getQuantity: ({ altimeter }, format) => format.vario(altimeter?.averageVarioMps),
  },
  altitude: {
    label: 'Altitude',
    getQuantity: ({ altimeter }, format) => format.altitude(altimeter?.altitudeM),
  },
  groundSpeed: {
    label: 'Speed',
    getQuantity: ({ motion }, format) => format.speed(motion?.groundSpeedKmh),
  },
  heading: {
    label: 'Heading',
    getQuantity: ({ motion }) =>
      motion?.headingDeg === undefined ? UNAVAILABLE_QUANTITY : formatHeading(motion.headingDeg),
  },
  flightTime: {
    label: 'Flight time',
    getQuantity: ({ flightTimeMs }) =>
      flightTimeMs === undefined
        ? UNAVAILABLE_QUANTITY
        : createQuantity(formatElapsedTime(flightTimeMs), ''),
  },
  takeoffDistance: {
    label: 'From takeoff',
    getQuantity: ({ takeoffDistanceM }, format) => format.distance(takeoffDistanceM),
  },
} satisfies Record<string, TileDefinition>;

export type TileId = keyof typeof TILE_DEFINITIONS;

/** main and upper are above the map, and lower is below it. */
export const DEFAULT_TILE_LAYOUT: Record<'main' | 'upper' | 'lower', TileId[]> = {
  main: ['vario', 'altitude'],
  upper: ['averageVario', 'groundSpeed', 'heading'],
  lower: ['flightTime', 'takeoffDistance'],
};
