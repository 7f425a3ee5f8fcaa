import type { Pilot, SharedFlight } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { QueryState } from '../../ui/QueryState';
import { SectionHeader } from '../../ui/Section';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { FlightRow } from '../flights/FlightRow';
import { useSharedFlights } from '../flights/useSharedFlights';
import { FriendshipButtons } from './FriendshipButtons';
import { PilotRow } from './PilotRow';
import { useRelatedPilots } from './queries';

// A longer group starts collapsed, so that the flights below it stay within reach.
const COLLAPSED_ROW_COUNT = 5;

const PILOT_GROUPS: { title: string; relationship: Pilot['relationship'] }[] = [
  { title: 'Friend requests', relationship: 'request_received' },
  { title: 'Your friends', relationship: 'friend' },
  { title: 'Requests sent', relationship: 'request_sent' },
  { title: 'Blocked', relationship: 'blocked' },
];

interface Item {
  groupTitle: string;
  value: Pilot | SharedFlight;
}

function RelatedPilotRow({ pilot }: { pilot: Pilot }): ReactNode {
  return (
    <>
      <PilotRow pilot={pilot} tagLabel={pilot.isRetrieve ? 'Retrieve' : undefined} />
      {pilot.relationship === 'request_received' && (
        <Column style={styles.requestButtons}>
          <FriendshipButtons key={pilot.id} pilot={pilot} actionNames={['accept', 'decline']} />
        </Column>
      )}
    </>
  );
}

export function FriendsView(): ReactNode {
  const { navigate } = useNavigation();
  const pilotsQuery = useRelatedPilots();
  const feed = useSharedFlights({ scope: 'friends' });
  const [expandedTitle, setExpandedTitle] = useState<string>();

  const groups = PILOT_GROUPS.map(({ title, relationship }) => ({
    title,
    pilots: pilotsQuery.data?.filter((pilot) => pilot.relationship === relationship) ?? [],
  }));
  const pilotItems = groups.flatMap(({ title, pilots }) =>
    pilots
      .slice(0, title === expandedTitle ? undefined : COLLAPSED_ROW_COUNT)
      .map((value) => ({ groupTitle: title, value })),
  );
  const flightItems = feed.flights.map((value) => ({ groupTitle: 'Recent flights', value }));

  function renderGroupHeader(title: string): ReactNode {
    const pilotCount = groups.find((group) => group.title === title)?.pilots.length ?? 0;
    const isExpanded = title === expandedTitle;
    const toggle = (
      <Button
        label={isExpanded ? 'Show fewer' : `Show all ${pilotCount}`}
        variant="plain"
        onPress={() => setExpandedTitle(isExpanded ? undefined : title)}
      />
    );
    return <SectionHeader title={title} trailing={pilotCount > COLLAPSED_ROW_COUNT && toggle} />;
  }

  return (
    <List<Item>
      items={pilotsQuery.data ? [...pilotItems, ...flightItems] : []}
      getKey={({ value }) => value.id}
      getGroupKey={({ groupTitle }) => groupTitle}
      renderGroupHeader={renderGroupHeader}
      renderRow={({ value }) =>
        'relationship' in value ? <RelatedPilotRow pilot={value} /> : <FlightRow flight={value} />
      }
      empty={
        <QueryState query={pilotsQuery}>
          <EmptyState
            icon={Users}
            title="No friends yet"
            message="Add the pilots you fly with to see their flights and follow them live."
            action={{ label: 'Search for a pilot', onPress: () => navigate('FindPilots') }}
          />
        </QueryState>
      }
      onRefresh={() => Promise.all([pilotsQuery.refetch(), feed.query.refetch()])}
      onEndReached={feed.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  requestButtons: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.m },
});
