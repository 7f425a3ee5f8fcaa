import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { formatDate } from '../../ui/dates';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { TabScreen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { FlightRow } from '../flights/FlightRow';
import { useOwnFlights } from '../flights/queries';

export function LogbookScreen(): ReactNode {
  const account = useAccount();
  const flights = useOwnFlights();
  return (
    <TabScreen title="Logbook">
      <List
        items={flights}
        getKey={(flight) => flight.id}
        renderRow={(flight) => <FlightRow flight={flight} dateStyle="dayOfMonth" />}
        getGroupKey={(flight) => flight.localDate.slice(0, 7)}
        renderGroupHeader={(month) => <SectionHeader title={formatDate(month, 'month')} />}
        empty={
          <EmptyState
            icon={BookOpen}
            title="Your logbook is empty"
            message="Record a flight or import an IGC file."
          />
        }
        onRefresh={() => account.sync.task.run()}
      />
    </TabScreen>
  );
}
