import type { StaticScreenProps } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import { loadNextPage } from '../../api/loadNextPage';
import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount } from '../../RuntimeContext';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { QueryState } from '../../ui/QueryState';
import { SectionHeader } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { PilotRow } from '../pilots/PilotRow';
import { usePilot } from '../pilots/queries';
import { EntryFlightRow } from './EntryFlightRow';
import { ExclusionButton } from './ExclusionButton';
import { useCompetition, useEntryFlights, useRefreshOnSync } from './queries';

type CompetitionEntryScreenProps = StaticScreenProps<{ competitionId: string; pilotId: string }>;

function EntrantHeader({ pilotId }: { pilotId: string }): ReactNode {
  const { data: pilot, isSuccess } = usePilot(pilotId);
  return (
    <>
      {isSuccess && (
        <RowGroup>
          <PilotRow pilot={pilot} />
        </RowGroup>
      )}
      <Caption>Friends-only flights score too, but are listed only for friends.</Caption>
    </>
  );
}

export function CompetitionEntryScreen({ route }: CompetitionEntryScreenProps): ReactNode {
  const { competitionId, pilotId } = route.params;
  const viewerId = useAccount().pilotId;
  const competitionQuery = useCompetition(competitionId);
  const query = useEntryFlights(competitionId, pilotId);
  useRefreshOnSync();

  const competition = competitionQuery.data;
  if (!competition) {
    return <QueryState query={competitionQuery} />;
  }
  return (
    <>
      <ScreenHeader title={competition.name} />
      <List
        items={hasErrorCode(query.error, 'not_found') ? [] : (query.data ?? [])}
        getKey={({ flight }) => flight.id}
        getGroupKey={({ status }) => (status === 'counted' ? 'Counted' : 'Not counted')}
        header={pilotId !== viewerId && <EntrantHeader pilotId={pilotId} />}
        renderGroupHeader={(title) => <SectionHeader title={title} />}
        renderRow={(entryFlight) => (
          <>
            <EntryFlightRow entryFlight={entryFlight} scoring={competition.scoring} />
            {competition.organiserId === viewerId && (
              <ExclusionButton
                key={entryFlight.flight.id}
                competitionId={competitionId}
                entryFlight={entryFlight}
              />
            )}
          </>
        )}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon={Wind}
              title="No flights to show"
              message="Flights within the dates appear here once they have synced."
            />
          </QueryState>
        }
        onRefresh={() => query.refetch()}
        onEndReached={() => loadNextPage(query)}
      />
    </>
  );
}
