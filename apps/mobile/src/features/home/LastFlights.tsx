import { useNavigation } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { FlightRow } from '../flights/FlightRow';
import { useOwnFlights } from '../flights/queries';
import { FirstPullState } from '../logbook/FirstPullState';

const FLIGHT_COUNT = 3;

export function LastFlights(): ReactNode {
  const { navigate } = useNavigation();
  const flights = useOwnFlights();
  if (flights.length === 0) {
    return (
      <FirstPullState>
        <EmptyState
          icon={Wind}
          title="No flights yet"
          message="Record your next flight, or import IGC files from your vario."
        />
      </FirstPullState>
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
