import { findRouteCrossings, getAirspaceCategory, type LatLon } from '@flight-logger/core';
import { useMemo, type ReactNode } from 'react';

import { formatCount } from '../../ui/formatCount';
import { getBounds } from '../maps/geometry';
import { useFormat } from '../profile/useFormat';
import { AirspaceBar } from './AirspaceBar';
import { groupByAirspace } from './AirspaceDetails';
import { useAirspaceRegion, type LoadedRegion } from './useAirspaceRegion';
import { useRelevantCategories } from './useRelevantCategories';

// A leg follows a great circle, which bulges out of the box around its ends.
const ROUTE_MARGIN_M = 5000;

interface RouteAirspaceBarProps {
  route: readonly LatLon[];
  view: LoadedRegion;
  trailing?: ReactNode;
}

function formatSummary(airspaceCount: number, { coverage }: LoadedRegion): string {
  if (airspaceCount > 0) {
    return `Crosses ${formatCount(airspaceCount, 'airspace')}`;
  }
  return coverage === 'full' ? 'No crossing in the airspace data' : 'Airspace not fully checked';
}

/** An AirspaceBar that lists what a route crosses. */
export function RouteAirspaceBar({ route, ...barProps }: RouteAirspaceBarProps): ReactNode {
  const { distance } = useFormat();
  const categories = useRelevantCategories();
  const loadedRegion = useAirspaceRegion(getBounds(route, ROUTE_MARGIN_M));
  const { index } = loadedRegion.region;
  const crossings = useMemo(() => findRouteCrossings(index, route), [index, route]);
  const items = groupByAirspace(
    crossings.filter(({ airspace }) => categories.includes(getAirspaceCategory(airspace))),
    ({ startDistanceM, endDistanceM }) =>
      `From ${distance(startDistanceM).value} to ${distance(endDistanceM).text} along the route`,
  );
  const list = {
    ...loadedRegion,
    summary: formatSummary(items.length, loadedRegion),
    introduction: 'What the optimised route crosses, at any height and time.',
    items,
  };
  return <AirspaceBar {...barProps} list={route.length > 1 ? list : undefined} />;
}
