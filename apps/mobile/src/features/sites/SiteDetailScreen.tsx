import type { Flight, SharedFlight, Site } from '@flight-logger/contract';
import { getDistanceM } from '@flight-logger/core';
import type { StaticScreenProps } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, type ReactNode } from 'react';

import { HeaderTitle } from '../../navigation/HeaderTitle';
import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount, useServices } from '../../RuntimeContext';
import { IconButton } from '../../ui/Button';
import { List } from '../../ui/List';
import { ErrorNotice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { SectionHeader } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { FlightRow } from '../flights/FlightRow';
import { useOwnFlights } from '../flights/queries';
import { useSharedFlights } from '../flights/useSharedFlights';
import { useFormat } from '../profile/useFormat';
import { getDirectionsUrl } from './directions';
import { useSite } from './queries';
import { SiteOverview } from './SiteOverview';
import { usePhonePosition } from './usePhonePosition';

function SiteHeader({ site }: { site: Site }): ReactNode {
  const { system } = useServices();
  const format = useFormat();
  const phonePosition = usePhonePosition();
  const openDirections = useAction(() => system.openUrl(getDirectionsUrl(site)));
  const details = [
    site.altM !== null && format.altitude(site.altM).text,
    phonePosition && `${format.distance(getDistanceM(phonePosition, site)).text} away`,
  ];
  return (
    <>
      <ScreenHeader
        title={site.name}
        headerTitle={() => (
          <HeaderTitle title={site.name} subtitle={details.filter(Boolean).join(' · ')} />
        )}
        headerRight={() => (
          <IconButton
            icon={Navigation}
            accessibilityLabel="Directions"
            onPress={openDirections.run}
          />
        )}
      />
      <ErrorNotice error={openDirections.error} />
    </>
  );
}

export function SiteDetailScreen({ route }: StaticScreenProps<{ siteId: string }>): ReactNode {
  const { siteId } = route.params;
  const { sites, queryClient } = useAccount();
  const { site, query } = useSite(siteId);
  const ownFlights = useOwnFlights().filter((flight) => flight.siteId === siteId);
  const sharedFlights = useSharedFlights({ siteId });
  // A pilot who looks at a takeoff may well be there tomorrow, with no signal.
  useEffect(() => {
    if (site) {
      void sites.loadNear(site);
    }
  }, [sites, site]);

  function refreshScreen(): Promise<void> {
    // These two pause while offline, so the spinner does not wait for them.
    void query.refetch();
    void sharedFlights.query.refetch();
    return queryClient.invalidateQueries({ queryKey: ['forecasts', siteId] });
  }

  if (!site) {
    return <QueryState query={query} />;
  }
  return (
    <List<Flight | SharedFlight>
      items={sharedFlights.query.data ?? ownFlights}
      getKey={(flight) => flight.id}
      renderRow={(flight) => <FlightRow flight={flight} />}
      header={
        <>
          <SiteHeader site={site} />
          <SiteOverview site={site} detail={query.data} ownFlightCount={ownFlights.length} />
          <SectionHeader title="Flights" />
        </>
      }
      empty={
        <QueryState query={sharedFlights.query}>
          <Caption>
            No flights to show yet. Yours appear here once you fly from this takeoff.
          </Caption>
        </QueryState>
      }
      onRefresh={refreshScreen}
      onEndReached={sharedFlights.loadNextPage}
    />
  );
}
