import { useNavigation } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { FlightRow } from '../flights/FlightRow';
import { useOwnFlights } from '../flights/queries';

const FLIGHT_COUNT = 3;

export function LastFlights(): ReactNode {
  const { navigate } = useNavigation();
  const flights = useOwnFlights();
  const hasPulled = useStore(useAccount().sync.cursors, ({ cursor }) => cursor !== undefined);
  if (flights.length === 0) {
    return hasPulled ? (
      <EmptyState
        icon={Wind}
        title="No flights yet"
        message="Record your next flight, or import IGC files from your vario."
      />
    ) : (
      <LoadingState label="Fetching your logbook" />
    );
  }
  return (
    <Section
      title="Last flights"
      trailing={
        <Button
          label="All"
          accessibilityLabel="All flights"
          variant="plain"
          onPress={() => navigate('Tabs', { screen: 'Logbook' })}
        />
      }
    >
      <RowGroup>
        {flights.slice(0, FLIGHT_COUNT).map((flight) => (
          <FlightRow key={flight.id} flight={flight} />
        ))}
      </RowGroup>
    </Section>
  );
}
