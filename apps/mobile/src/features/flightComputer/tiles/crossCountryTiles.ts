import {
  createQuantity,
  formatNumber,
  getBearingDeg,
  getCompassPoint,
  MINUTE_MS,
  type FormattedQuantity,
  type RouteType,
  type TriangleProgress,
} from '@flight-logger/core';

import { UNAVAILABLE_QUANTITY, type Format } from '../../profile/useFormat';
import type { FlightReadings } from '../flightReadings';
import type { TileDefinition } from './tileDefinition';

// Older wind is from another thermal, and maybe from another valley.
const RECENT_WIND_AGE_MS = 5 * MINUTE_MS;

const NOTE_BY_ROUTE_TYPE: Record<RouteType, string> = {
  free_flight: 'free',
  flat_triangle: 'flat',
  closed_flat_triangle: 'flat',
  fai_triangle: 'FAI',
  closed_fai_triangle: 'FAI',
};

function formatTenths(value: number | undefined, unit = ''): FormattedQuantity {
  return value === undefined ? UNAVAILABLE_QUANTITY : createQuantity(formatNumber(value, 1), unit);
}

function formatHeightDifference(heightM: number | undefined, format: Format): FormattedQuantity {
  const quantity = format.altitude(heightM);
  const isPositive = heightM !== undefined && heightM > 0;
  return isPositive ? createQuantity(`+${quantity.value}`, quantity.unit) : quantity;
}

/** The text names the direction too, which the tile shows as a note and an arrow. */
function formatWind({ wind }: FlightReadings, format: Format): FormattedQuantity {
  const speed = format.speed(wind?.speedKmh);
  return wind ? { ...speed, text: `${getCompassPoint(wind.fromDeg)} ${speed.text}` } : speed;
}

function getWindNote({ wind }: FlightReadings): string | undefined {
  if (!wind) {
    return undefined;
  }
  return wind.ageMs < RECENT_WIND_AGE_MS
    ? getCompassPoint(wind.fromDeg)
    : `${Math.floor(wind.ageMs / MINUTE_MS)} min`;
}

function getOpenTriangle({ position, score }: FlightReadings): TriangleProgress | undefined {
  const triangle = position && score?.triangle;
  return triangle && triangle.distanceToCloseM > 0 ? triangle : undefined;
}

function isTriangleClosed({ score }: FlightReadings): boolean {
  return score?.triangle?.distanceToCloseM === 0;
}

export const CROSS_COUNTRY_TILES = {
  heightAboveGround: {
    label: 'Above ground',
    description: 'Height above the terrain, where the phone has its data',
    getQuantity: ({ heightAboveGroundM }, format) => format.altitude(heightAboveGroundM),
  },
  wind: {
    label: 'Wind',
    description: 'Measured while you circle. The arrow points downwind.',
    getQuantity: formatWind,
    getNote: getWindNote,
    getBearingDeg: ({ wind }) => wind && wind.fromDeg + 180,
  },
  glideRatio: {
    label: 'Glide',
    description: 'Glide ratio over the ground in the last 20 s',
    getQuantity: ({ motion }) => formatTenths(motion?.glideRatio),
  },
  thermalAverage: {
    label: 'Thermal',
    description: 'Average climb since you started to circle',
    getQuantity: ({ thermal }, format) => format.vario(thermal?.averageClimbMps),
  },
  thermalGain: {
    label: 'Gain',
    description: 'Height gained since you started to circle',
    getQuantity: ({ thermal }, format) => formatHeightDifference(thermal?.gainM, format),
  },
  remainingDistance: {
    label: 'Remaining',
    description: 'Optimised distance to the end of the loaded plan',
    getQuantity: ({ guidance }, format) => format.distance(guidance?.remainingDistanceM),
  },
  requiredGlideRatio: {
    label: 'Glide to goal',
    description: 'Glide ratio that you need to finish the plan',
    getQuantity: ({ finalGlide }) => formatTenths(finalGlide?.requiredGlideRatio),
  },
  arrivalHeight: {
    label: 'At goal',
    description: 'Arrival height at trim speed, with no margin and no terrain on the way',
    getQuantity: ({ finalGlide }, format) =>
      formatHeightDifference(finalGlide?.arrivalHeightM, format),
  },
  xcDistance: {
    label: 'XC',
    description: 'Contest distance so far: free flight, flat triangle or FAI triangle',
    getQuantity: ({ score }, format) => format.distance(score?.distanceM),
    getNote: ({ score }) => score && NOTE_BY_ROUTE_TYPE[score.routeType],
  },
  xcScore: {
    label: 'Score',
    description: 'Contest points so far',
    getQuantity: ({ score }) => formatTenths(score?.score, 'pts'),
  },
  closingDistance: {
    label: 'To close',
    description: 'Distance and direction until your triangle counts, then until it is closed',
    getQuantity: (readings, format) =>
      format.distance(isTriangleClosed(readings) ? 0 : getOpenTriangle(readings)?.distanceToCloseM),
    getBearingDeg: (readings) => {
      const closingPoint = getOpenTriangle(readings)?.closingPoint;
      return readings.position && closingPoint && getBearingDeg(readings.position, closingPoint);
    },
  },
} satisfies Record<string, TileDefinition>;
