import type { Flight, SharedFlight, Visibility } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useEntities } from '../../sync/hooks';
import { Card, RowGroup } from '../../ui/Card';
import { formatDate } from '../../ui/dates';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { getEquipmentName } from '../equipment/equipment';
import { FLIGHT_EQUIPMENT_FIELDS, KIND_LABELS } from '../equipment/kinds';
import { getPilotName } from '../replay/replayFlight';
import { formatFlightTimes } from './labels';

const AUDIENCE_BY_VISIBILITY: Record<Visibility, string> = {
  private: 'Only you',
  friends: 'Your friends',
  public: 'Every pilot',
};

interface FlightFactsProps {
  flight: Flight | SharedFlight;
  ownFlight?: Flight;
}

/** The notes, pilot, site, times, equipment and visibility of a flight. */
export function FlightFacts({ flight, ownFlight }: FlightFactsProps): ReactNode {
  const { navigate } = useNavigation();
  const equipment = useEntities(useAccount().data.equipment);
  const { pilotId, siteId, siteName } = flight;
  return (
    <>
      {ownFlight && ownFlight.notes !== '' && (
        <Section title="Notes">
          <Card>
            <Text selectable>{ownFlight.notes}</Text>
          </Card>
        </Section>
      )}
      <Section title="Details">
        <RowGroup>
          {!ownFlight && (
            <ListRow
              title={getPilotName(flight)}
              subtitle="Pilot"
              onPress={() => navigate('Pilot', { pilotId })}
            />
          )}
          {siteId && (
            <ListRow
              title={siteName}
              subtitle="Takeoff site"
              onPress={() => navigate('SiteDetail', { siteId })}
            />
          )}
          <ListRow
            title={formatDate(flight.localDate)}
            subtitle={`${formatFlightTimes(flight)} local time`}
          />
          {FLIGHT_EQUIPMENT_FIELDS.map(({ kind, fieldName }) => {
            const item = equipment.find(({ id }) => id === ownFlight?.[fieldName]);
            return (
              item && (
                <ListRow
                  key={kind}
                  title={getEquipmentName(item)}
                  subtitle={KIND_LABELS[kind].singular}
                />
              )
            );
          })}
          {ownFlight && (
            <ListRow
              title={AUDIENCE_BY_VISIBILITY[flight.visibility]}
              subtitle="Who sees this flight"
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
