import {
  compareAirspaceFloors,
  getAirspaceCategory,
  type Airspace,
  type AirspaceCategory,
} from '@flight-logger/core';
import { useMemo } from 'react';

import type { MapPress, MapSource } from '../../services/mapView';
import type { Colors } from '../../ui/theme';
import type { AirspaceRegion } from './airspaceRegion';
import { createAirspaceSource } from './airspaceSource';

interface AirspaceLayer {
  source: MapSource;
  /** Returns the drawn airspaces over the press or with their outline under it, lowest first. */
  findPressedAirspaces(press: MapPress): Airspace[];
}

export function useAirspaceLayer(
  region: AirspaceRegion,
  categories: readonly AirspaceCategory[],
  colors: Colors,
): AirspaceLayer {
  const airspaces = useMemo(
    () => region.airspaces.filter((airspace) => categories.includes(getAirspaceCategory(airspace))),
    [region, categories],
  );
  const source = useMemo(() => createAirspaceSource(airspaces, colors), [airspaces, colors]);

  function findPressedAirspaces({ position, features }: MapPress): Airspace[] {
    const pressedIds = new Set<unknown>([
      ...region.index.findAtPosition(position).map(({ id }) => id),
      ...features.map(({ properties }) => properties?.airspaceId),
    ]);
    return airspaces.filter(({ id }) => pressedIds.has(id)).sort(compareAirspaceFloors);
  }

  return { source, findPressedAirspaces };
}
