import { findRouteCrossings, getAirspaceCategory, type LatLon } from '@flight-logger/core';
import { useMemo, type ReactNode } from 'react';

import { formatCount } from '../../ui/formatCount';
import { useFormat } from '../profile/useFormat';
import { AirspaceBar } from './AirspaceBar';
import { groupByAirspace } from './AirspaceDetails';
import { formatHiddenCount } from './labels';
import { usePathRegion, type LoadedRegion } from './useAirspaceRegion';
import { useRelevantCategories } from './useRelevantCategories';

interface RouteAirspaceBarProps {
  route: readonly LatLon[];
  view: LoadedRegion;
  trailing?: ReactNode;
}

function formatSummary(
  listedCount: number,
  hiddenCount: number,
  { coverage }: LoadedRegion,
): string {
  const crossedCount = listedCount + hiddenCount;
  if (crossedCount > 0) {
    const parts = [
      `Crosses ${formatCount(crossedCount, 'airspace')}`,
      formatHiddenCount(hiddenCount),
    ];
    return parts.filter(Boolean).join(' · ');
  }
  return coverage === 'full' ? 'No crossing in the airspace data' : 'Airspace not fully checked';
}

/** An AirspaceBar that lists what a route crosses. */
export function RouteAirspaceBar({ route, ...barProps }: RouteAirspaceBarProps): ReactNode {
  const { distance } = useFormat();
  const categories = useRelevantCategories();
  const loadedRegion = usePathRegion(route);
  const { index } = loadedRegion.region;
  const crossings = useMemo(() => findRouteCrossings(index, route), [index, route]);
  const allItems = groupByAirspace(
    crossings,
    ({ startDistanceM, endDistanceM }) =>
      `From ${distance(startDistanceM).value} to ${distance(endDistanceM).text} along the route`,
  );
  const items = allItems.filter(({ airspace }) =>
    categories.includes(getAirspaceCategory(airspace)),
  );
  const list = {
    ...loadedRegion,
    summary: formatSummary(items.length, allItems.length - items.length, loadedRegion),
    introduction: 'What the optimised route crosses, at any height and time.',
    items,
  };
  return <AirspaceBar {...barProps} list={route.length > 1 ? list : undefined} />;
}
