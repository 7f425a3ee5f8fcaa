import {
  getBearingDeg,
  getDestination,
  getGreatCircleDistanceM,
  MEAN_EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type LatLon,
  type OptimisedRoute,
} from '@flight-logger/core';

const WORLD_WIDTH_AT_ZOOM_0_PT = 512;
const LABEL_WIDTH_PT = 56;
const CANDIDATE_LEG_FRACTIONS = [0.5, 0.35, 0.65, 0.25, 0.75];

interface LegLabel {
  legIndex: number;
  position: LatLon;
}

function getLabelWidthM({ lat }: LatLon, zoom: number): number {
  const parallelLengthM = 2 * Math.PI * MEAN_EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return (LABEL_WIDTH_PT * parallelLengthM) / (WORLD_WIDTH_AT_ZOOM_0_PT * 2 ** zoom);
}

/**
 * Positions a label on each leg, clear of the pins and the other labels. Omits a leg with no room,
 * because a partly covered "19.4 km" reads as "9.4 km".
 */
export function layOutLegLabels(route: OptimisedRoute, pins: LatLon[], zoom: number): LegLabel[] {
  const occupiedPositions = [...pins];
  const labels: LegLabel[] = [];

  function isClear(position: LatLon): boolean {
    const labelWidthM = getLabelWidthM(position, zoom);
    return occupiedPositions.every(
      ({ lat, lon }) =>
        getGreatCircleDistanceM(position, { ...position, lon }) > labelWidthM ||
        getGreatCircleDistanceM(position, { ...position, lat }) > labelWidthM / 2,
    );
  }

  for (const [legIndex, distanceM] of route.legDistancesM.entries()) {
    const from = route.touchPoints[legIndex];
    const bearingDeg = getBearingDeg(from, route.touchPoints[legIndex + 1]);
    const position = CANDIDATE_LEG_FRACTIONS.map((fraction) =>
      getDestination(from, distanceM * fraction, bearingDeg),
    ).find(isClear);
    if (position) {
      occupiedPositions.push(position);
      labels.push({ legIndex, position });
    }
  }
  return labels;
}
