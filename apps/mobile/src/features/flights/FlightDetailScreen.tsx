import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenHeader } from '../../navigation/screenOptions';
import { ErrorNotice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { NewAchievements } from '../badges/NewAchievements';
import { DeletedFlight } from '../debrief/DeletedFlight';
import { FlightFacts } from '../debrief/FlightFacts';
import { FlightHeader } from '../debrief/FlightHeader';
import { SummaryCard } from '../debrief/SummaryCard';
import { TrackedFlightView } from '../debrief/TrackedFlightView';
import { useDeleteFlight } from '../debrief/useDeleteFlight';
import { useFlight } from './queries';

type FlightDetailScreenProps = StaticScreenProps<{
  flightId: string;
  /** Set directly after a save, to announce the badges and bests of these flights. */
  savedFlightIds?: string[];
}>;

export function FlightDetailScreen({ route }: FlightDetailScreenProps): ReactNode {
  const { flightId, savedFlightIds } = route.params;
  const { flight, ownFlight, query } = useFlight(flightId);
  const deletion = useDeleteFlight(flightId);
  if (!flight) {
    return (
      <>
        <ScreenHeader headerTitle={undefined} headerRight={undefined} />
        {query.isEnabled ? <QueryState query={query} /> : <DeletedFlight />}
      </>
    );
  }
  // NewAchievements evaluates once, so corrected times must mount it again.
  const timesKey = `${flight.startAt} ${flight.endAt}`;
  const notices = (
    <>
      <ErrorNotice error={deletion.error} />
      {savedFlightIds && <NewAchievements key={timesKey} flightIds={savedFlightIds} />}
    </>
  );
  return (
    <>
      <FlightHeader flight={flight} isOwn={ownFlight !== undefined} onDelete={deletion.run} />
      {flight.source === 'manual' ? (
        <Screen>
          {notices}
          <SummaryCard flight={flight} />
          <FlightFacts flight={flight} ownFlight={ownFlight} />
        </Screen>
      ) : (
        <TrackedFlightView flight={flight} ownFlight={ownFlight} notices={notices} />
      )}
    </>
  );
}
