import type { SharedRoute, SharedRouteFilter } from '@flight-logger/contract';
import { DISTANCE_UNITS, getDistanceM, type Units } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { ChoiceField } from '../../ui/Field';
import { List } from '../../ui/List';
import { QueryState } from '../../ui/QueryState';
import { SectionHeader } from '../../ui/Section';
import { useFormat } from '../profile/useFormat';
import { roundPosition } from '../sites/queries';
import { useSearchOrigin } from '../sites/useSearchOrigin';
import { getAuthorLabel } from './labels';
import { useSharedRoutes } from './queries';
import { TaskRow } from './TaskRow';

/** In the pilot's distance unit. */
interface LengthRange {
  min: number;
  max?: number;
}

const LENGTH_OPTIONS: { label: string; value: LengthRange }[] = [
  { label: 'Any', value: { min: 0 } },
  { label: 'Under 30', value: { min: 0, max: 30 } },
  { label: '30–100', value: { min: 30, max: 100 } },
  { label: '100+', value: { min: 100 } },
];

function createLengthFilter({ min, max }: LengthRange, units: Units): SharedRouteFilter {
  const { size } = DISTANCE_UNITS[units.distance];
  return {
    minDistanceM: Math.round(min * size),
    maxDistanceM: max === undefined ? undefined : Math.round(max * size),
  };
}

/** The Routes section of the Explore tab. */
export function RoutesView(): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const origin = useSearchOrigin();
  const [lengthRange, setLengthRange] = useState(LENGTH_OPTIONS[0].value);
  const query = useSharedRoutes({
    ...createLengthFilter(lengthRange, format.units),
    ...(origin && roundPosition(origin.position)),
  });

  function renderRoute(route: SharedRoute): ReactNode {
    const distanceLabel =
      origin && `${format.distance(getDistanceM(origin.position, route.turnpoints[0])).text} away`;
    return (
      <TaskRow
        item={route}
        details={[distanceLabel, getAuthorLabel(route)]}
        onPress={() => navigate('RouteDetail', { routeId: route.id })}
      />
    );
  }

  return (
    <List
      items={query.data ?? []}
      getKey={(route) => route.id}
      renderRow={renderRoute}
      renderGroupHeader={() => (
        <SectionHeader title={origin ? `Nearest to ${origin.label}` : 'Newest'} />
      )}
      header={
        <ChoiceField
          label={`Length (${DISTANCE_UNITS[format.units.distance].symbol})`}
          options={LENGTH_OPTIONS}
          value={lengthRange}
          onChange={setLengthRange}
        />
      }
      empty={
        <QueryState query={query}>
          <EmptyState
            icon={Route}
            title="No routes found"
            message="Try another length, or publish one of your own plans."
          />
        </QueryState>
      }
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
    />
  );
}
