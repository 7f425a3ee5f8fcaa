import {
  formatDuration,
  listFlightYears,
  selectPeriodFlights,
  sumFlights,
  type FlightTotals,
} from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactNode } from 'react';

import { RowGroup } from '../../ui/Card';
import { formatDate } from '../../ui/dates';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/formatCount';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { useOwnFlights } from '../flights/queries';
import { useFormat } from '../profile/useFormat';
import { BEST_LABELS, METRICS } from './metrics';
import { usePersonalBests } from './usePersonalBests';
import { YearCard } from './YearCard';

function PersonalBests(): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const bests = usePersonalBests();
  if (bests.length === 0) {
    return (
      <Caption>Record or import a flight of at least 5 minutes to set your first bests.</Caption>
    );
  }
  return (
    <RowGroup>
      {bests.map(({ category, value, flight }) => (
        <ListRow
          key={category}
          icon={METRICS[category].icon}
          title={BEST_LABELS[category]}
          subtitle={formatDate(flight.localDate, 'date')}
          value={METRICS[category].formatValue(value, format)}
          onPress={() => navigate('FlightDetail', { flightId: flight.id })}
        />
      ))}
    </RowGroup>
  );
}

function TotalsRow({ title, totals }: { title: string; totals: FlightTotals }): ReactNode {
  const format = useFormat();
  return (
    <ListRow
      title={title}
      subtitle={`${formatCount(totals.flightCount, 'flight')} · ${format.distance(totals.distanceM).text}`}
      value={formatDuration(totals.airtimeMs)}
    />
  );
}

export function StatsSection(): ReactNode {
  const flights = useOwnFlights();
  const { years, yearlyTotals, totals } = useMemo(() => {
    const flightYears = listFlightYears(flights);
    const flightsByYear = flightYears.map((year) => selectPeriodFlights(flights, year));
    return {
      years: flightYears,
      yearlyTotals: flightsByYear.map(sumFlights),
      totals: sumFlights(flightsByYear.flat()),
    };
  }, [flights]);
  if (years.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={ChartColumn}
          title="No stats yet"
          message="Add a flight to see your totals and personal bests."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <YearCard years={years} />
      <Section title="Personal bests">
        <PersonalBests />
      </Section>
      <Section title="Totals">
        <RowGroup>
          <TotalsRow title="All years" totals={totals} />
          {years.map((year, yearIndex) => (
            <TotalsRow key={year} title={year} totals={yearlyTotals[yearIndex]} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
