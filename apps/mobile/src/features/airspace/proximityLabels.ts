import {
  ALTITUDE_UNITS,
  formatAltitude,
  formatDistance,
  formatShortDistance,
  getCompassPoint,
  getShortDistanceUnit,
  VERTICAL_MARGINS_M,
  type AirspaceProximity,
  type AirspaceWarning,
  type AirspaceWarningLevel,
  type CompassPoint,
  type Units,
  type VerticalPosition,
} from '@flight-logger/core';

// Below this, tenths of a kilometre or a mile are too coarse.
const SHORT_DISTANCE_M = 1000;
const SPOKEN_ROUNDING_STEP = 10;
const MAX_SPOKEN_NAME_WORD_COUNT = 4;

export const WARNING_TITLES: Record<AirspaceWarningLevel, string> = {
  approaching: 'Nearing airspace',
  possiblyInside: 'Possibly inside airspace',
  inside: 'Inside airspace',
};

/** The reasons for which the check in flight can miss an airspace. */
export const CHECK_PROBLEM_LABELS = {
  noData: 'No airspace data here',
  noAltitude: 'No altitude for the airspace check',
  dataEdge: 'Airspace data may end here',
};
export type CheckProblem = keyof typeof CHECK_PROBLEM_LABELS;

/** Where the airspace is, given where the pilot is in relation to it. */
const DIRECTION_BY_RELATION = { below: 'above you', above: 'below you' };
const SPOKEN_UNITS: Record<Units['altitude'], string> = { m: 'metres', ft: 'feet' };
const SPOKEN_COMPASS_POINTS: Record<CompassPoint, string> = {
  N: 'north',
  NE: 'north-east',
  E: 'east',
  SE: 'south-east',
  S: 'south',
  SW: 'south-west',
  W: 'west',
  NW: 'north-west',
};

function formatBoundary(proximity: AirspaceProximity, units: Units): string {
  const { boundaryDistanceM, boundaryBearingDeg } = proximity;
  const formatLength = boundaryDistanceM < SHORT_DISTANCE_M ? formatShortDistance : formatDistance;
  return `${formatLength(boundaryDistanceM, units).text} ${getCompassPoint(boundaryBearingDeg)}`;
}

function formatMargin({ method }: VerticalPosition, units: Units): string {
  return method === 'gpsForPressure'
    ? ` ±${formatAltitude(VERTICAL_MARGINS_M.gpsForPressure, units).text}`
    : '';
}

function formatVertical(vertical: VerticalPosition, units: Units): string {
  if (vertical.relation === 'unknownTerrain') {
    return 'height unknown';
  }
  const margin = formatMargin(vertical, units);
  if (vertical.relation === 'within') {
    return `your level${vertical.isCertain ? '' : margin}`;
  }
  const distance = formatAltitude(vertical.distanceM, units).text;
  return `${distance} ${DIRECTION_BY_RELATION[vertical.relation]}${margin}`;
}

/** Formats "1.2 km NE · your level", "300 m above you", "Exit 250 m W" or "Exit 60 m down". */
export function formatProximity(proximity: AirspaceProximity, units: Units): string {
  if (proximity.exitDescentM !== undefined) {
    const descent = formatAltitude(proximity.exitDescentM, units).text;
    return `Exit ${descent} down${formatMargin(proximity.vertical, units)}`;
  }
  const boundary = formatBoundary(proximity, units);
  const vertical = formatVertical(proximity.vertical, units);
  if (proximity.horizontalDistanceM > 0) {
    return `${boundary} · ${vertical}`;
  }
  const { relation, isCertain } = proximity.vertical;
  if (relation === 'below' || relation === 'above') {
    return vertical;
  }
  return isCertain ? `Exit ${boundary}` : `Exit ${boundary} · ${vertical}`;
}

function formatSpokenLength(
  lengthM: number,
  unit: Units['altitude'],
  roundSteps: (stepCount: number) => number,
): string {
  const stepCount = roundSteps(lengthM / ALTITUDE_UNITS[unit].size / SPOKEN_ROUNDING_STEP);
  return `${stepCount * SPOKEN_ROUNDING_STEP} ${SPOKEN_UNITS[unit]}`;
}

/** Rounds so that an airspace is never nearer, and an exit never farther, than announced. */
function formatSpokenPosition(proximity: AirspaceProximity, units: Units): string {
  const { horizontalDistanceM, boundaryBearingDeg, vertical, exitDescentM } = proximity;
  if (exitDescentM !== undefined) {
    return `exit ${formatSpokenLength(exitDescentM, units.altitude, Math.ceil)} down`;
  }
  const direction = SPOKEN_COMPASS_POINTS[getCompassPoint(boundaryBearingDeg)];
  const parts: string[] = [];
  if (horizontalDistanceM > 0) {
    parts.push(
      `${formatSpokenLength(horizontalDistanceM, getShortDistanceUnit(units), Math.floor)} ${direction}`,
    );
  }
  if (vertical.relation === 'below' || vertical.relation === 'above') {
    const distance = formatSpokenLength(vertical.distanceM, units.altitude, Math.floor);
    parts.push(`${distance} ${DIRECTION_BY_RELATION[vertical.relation]}`);
  }
  return parts.length > 0 ? parts.join(', ') : `exit ${direction}`;
}

/** Describes only the first warning, since a queue of speech would fall behind the flight. */
export function formatAnnouncement([warning, ...others]: AirspaceWarning[], units: Units): string {
  // Files append remarks and frequencies to a name.
  const name = warning.airspace.name.split(/\s+/, MAX_SPOKEN_NAME_WORD_COUNT).join(' ');
  const text = `${WARNING_TITLES[warning.level]}, ${formatSpokenPosition(warning, units)}. ${name}.`;
  return others.length > 0 ? `${text} And ${others.length} more.` : text;
}
