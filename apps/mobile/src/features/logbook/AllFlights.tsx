import type { Flight } from '@flight-logger/contract';
import { selectPeriodFlights, sumFlights } from '@flight-logger/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, type ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useToday } from '../../ui/useToday';
import { useOwnFlights } from '../flights/queries';
import { TotalsGrid } from '../stats/TotalsGrid';
import { FirstPullState } from './FirstPullState';
import { FlightList } from './FlightList';

function LatestYearTotals({ flights }: { flights: readonly Flight[] }): ReactNode {
  const year = flights[0].localDate.slice(0, 4);
  const isCurrentYear = useToday().startsWith(year);
  const totals = useMemo(() => sumFlights(selectPeriodFlights(flights, year)), [flights, year]);
  return (
    <Card>
      <TotalsGrid totals={totals} scopeLabel={isCurrentYear ? 'This year' : year} />
    </Card>
  );
}

export function AllFlights({ onAddFlight }: { onAddFlight(): void }): ReactNode {
  const flights = useOwnFlights();
  return (
    <FlightList
      flights={flights}
      header={flights.length > 0 && <LatestYearTotals flights={flights} />}
      empty={
        <FirstPullState>
          <EmptyState
            icon={BookOpen}
            title="Your logbook is empty"
            message="Record a flight, import IGC files or copy in your paper logbook."
            action={{ label: 'Add your flights', onPress: onAddFlight }}
          />
        </FirstPullState>
      }
    />
  );
}
