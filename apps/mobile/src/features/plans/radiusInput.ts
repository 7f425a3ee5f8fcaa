import {
  ALTITUDE_UNITS,
  getShortDistanceUnit,
  parseDecimal,
  PLANNER_LIMITS,
  type Units,
} from '@flight-logger/core';

const { minRadiusM, maxRadiusM } = PLANNER_LIMITS;

/** Has no thousands separator, which parseDecimal rejects as ambiguous. */
export function formatRadiusInput(radiusM: number, units: Units): string {
  return String(Math.round(radiusM / ALTITUDE_UNITS[getShortDistanceUnit(units)].size));
}

/** Returns whole metres, or undefined unless text is a radius within the planner's limits. */
export function parseRadiusM(text: string, units: Units): number | undefined {
  const radius = parseDecimal(text);
  if (radius === undefined) {
    return undefined;
  }
  const radiusM = Math.round(radius * ALTITUDE_UNITS[getShortDistanceUnit(units)].size);
  return radiusM >= minRadiusM && radiusM <= maxRadiusM ? radiusM : undefined;
}

export function getRadiusErrorMessage(units: Units): string {
  const range = `${formatRadiusInput(minRadiusM, units)} to ${formatRadiusInput(maxRadiusM, units)}`;
  return `Enter ${range} ${ALTITUDE_UNITS[getShortDistanceUnit(units)].symbol}.`;
}
