import type { Flight } from '@flight-logger/contract';
import { formatDuration, selectPeriodFlights, sumFlights } from '@flight-logger/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../RuntimeContext';
import { formatDate } from '../../ui/dates';
import { formatCount } from '../../ui/formatCount';
import { List } from '../../ui/List';
import { SectionHeader } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { FlightRow } from '../flights/FlightRow';

function MonthHeader({ flights, month }: { flights: readonly Flight[]; month: string }): ReactNode {
  const { flightCount, airtimeMs } = sumFlights(selectPeriodFlights(flights, month));
  return (
    <SectionHeader
      title={formatDate(month, 'month')}
      trailing={
        <Caption>{`${formatCount(flightCount, 'flight')} · ${formatDuration(airtimeMs)}`}</Caption>
      }
    />
  );
}

function LogbookRow({
  flights,
  flight,
}: {
  flights: readonly Flight[];
  flight: Flight;
}): ReactNode {
  const isCounted = selectPeriodFlights(flights, flight.localDate).includes(flight);
  return (
    <>
      <FlightRow flight={flight} dateStyle="dayOfMonth" />
      {!isCounted && (
        <Caption style={styles.note}>Not in totals: it overlaps another flight.</Caption>
      )}
    </>
  );
}

interface FlightListProps {
  /** In the order of useOwnFlights. */
  flights: readonly Flight[];
  header: ReactNode;
  empty: ReactElement;
}

/** The pilot's own flights, grouped by month. */
export function FlightList({ flights, header, empty }: FlightListProps): ReactNode {
  const account = useAccount();
  return (
    <List
      items={flights}
      getKey={(flight) => flight.id}
      renderRow={(flight) => <LogbookRow flights={flights} flight={flight} />}
      getGroupKey={(flight) => flight.localDate.slice(0, 7)}
      renderGroupHeader={(month) => <MonthHeader flights={flights} month={month} />}
      header={header}
      empty={empty}
      onRefresh={() => account.sync.task.run()}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.m },
});
