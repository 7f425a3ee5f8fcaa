import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { ScreenHeader } from '../../navigation/screenOptions';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { StatGrid } from '../../ui/StatGrid';
import { NewAchievements } from '../badges/NewAchievements';
import { useFormat } from '../profile/useFormat';
import { FlightMapHeader } from '../replay/FlightMapHeader';
import { FlightBestTags } from '../stats/FlightBestTags';
import { getFlightTitle } from './FlightRow';
import { useFlight } from './queries';

type FlightDetailScreenProps = StaticScreenProps<{
  flightId: string;
  /** Set directly after a save, to announce the badges and bests of these flights. */
  savedFlightIds?: string[];
}>;

export function FlightDetailScreen({ route }: FlightDetailScreenProps): ReactNode {
  const { savedFlightIds } = route.params;
  const { flight, ownFlight, query } = useFlight(route.params.flightId);
  const { navigate } = useNavigation();
  const format = useFormat();
  if (!flight) {
    return <QueryState query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={getFlightTitle(flight)}
        headerRight={() =>
          ownFlight && (
            <IconButton
              icon={Pencil}
              accessibilityLabel="Edit"
              onPress={() => navigate('EditFlight', { flightId: flight.id })}
            />
          )
        }
      />
      {flight.source !== 'manual' && <FlightMapHeader flight={flight} />}
      {savedFlightIds && <NewAchievements flightIds={savedFlightIds} />}
      <Card>
        <FlightBestTags flightId={flight.id} />
        <StatGrid
          stats={[
            { label: 'Free distance', quantity: format.distance(flight.freeDistanceM) },
            { label: 'Total distance', quantity: format.distance(flight.distanceM) },
            { label: 'Max altitude', quantity: format.altitude(flight.maxAltM) },
            { label: 'Gain', quantity: format.altitude(flight.gainM) },
            { label: 'Max climb', quantity: format.vario(flight.maxClimbMs) },
            { label: 'Max speed', quantity: format.speed(flight.maxSpeedKmh) },
            { label: 'Average speed', quantity: format.speed(flight.avgSpeedKmh) },
            { label: 'Max sink', quantity: format.vario(flight.maxSinkMs) },
          ]}
        />
      </Card>
    </Screen>
  );
}
