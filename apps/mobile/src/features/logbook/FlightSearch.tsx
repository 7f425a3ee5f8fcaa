import {
  filterFlights,
  selectCountedFlights,
  sumFlights,
  type LogbookFilter,
} from '@flight-logger/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useEntities } from '../../sync/hooks';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useOwnFlights } from '../flights/queries';
import { TotalsGrid } from '../stats/TotalsGrid';
import { FilterFields } from './FilterFields';
import { FlightList } from './FlightList';

const EMPTY_FILTER: LogbookFilter = { text: '', year: null, siteName: null, wingId: null };

export function FlightSearch(): ReactNode {
  const flights = useOwnFlights();
  const items = useEntities(useAccount().data.equipment);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterFlights(flights, deferredFilter, items),
    [flights, deferredFilter, items],
  );
  const totals = useMemo(() => sumFlights(selectCountedFlights(matches, 'totals')), [matches]);
  return (
    <FlightList
      flights={matches}
      header={
        <>
          <FilterFields filter={filter} onChange={setFilter} />
          {matches.length > 0 && (
            <Card>
              <TotalsGrid totals={totals} scopeLabel="Found" />
            </Card>
          )}
        </>
      }
      empty={
        <EmptyState
          icon={SearchX}
          title="No flights found"
          message="Try other words, or fewer filters."
          action={{ label: 'Clear filters', onPress: () => setFilter(EMPTY_FILTER) }}
        />
      }
    />
  );
}
