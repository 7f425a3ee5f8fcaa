import type { Competition } from '@flight-logger/contract';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { hasErrorCode } from '../../api/errors';
import { loadNextPage } from '../../api/loadNextPage';
import { ScreenHeader } from '../../navigation/screenOptions';
import { useAccount } from '../../RuntimeContext';
import { IconButton } from '../../ui/Button';
import { Divider } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/formatCount';
import { List } from '../../ui/List';
import { QueryState } from '../../ui/QueryState';
import { SectionHeader } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CompetitionSummary } from './CompetitionSummary';
import { JoinButton, LeaveButton } from './EntryButtons';
import { EntryRow } from './EntryRow';
import { KIND_LABELS } from './labels';
import { refreshCompetitions, useCompetition, useLeaderboard, useRefreshOnSync } from './queries';

/** Stays below the list, so that the pilot's own rank is in view on any page. */
function OwnEntryBar({ competition }: { competition: Competition }): ReactNode {
  const { pilotId } = useAccount();
  const { colors } = useTheme();
  if (!competition.ownEntry) {
    return null;
  }
  const entry = { ...competition.ownEntry, pilotId, pilotName: 'You' };
  return (
    <SafeAreaView edges={['bottom']} style={{ backgroundColor: colors.accentSoft }}>
      <Divider />
      <EntryRow competition={competition} entry={entry} subtitle="See which flights count" />
    </SafeAreaView>
  );
}

export function CompetitionScreen({
  route,
}: StaticScreenProps<{ competitionId: string }>): ReactNode {
  const { competitionId } = route.params;
  const account = useAccount();
  const { navigate } = useNavigation();
  const query = useCompetition(competitionId);
  const leaderboard = useLeaderboard(competitionId);
  useRefreshOnSync();

  const competition = query.data;
  if (!competition || hasErrorCode(query.error, 'not_found')) {
    return <QueryState query={query} />;
  }
  const renderEditButton = (): ReactNode => (
    <IconButton
      icon={Pencil}
      accessibilityLabel="Edit competition"
      onPress={() => navigate('EditCompetition', { competition })}
    />
  );
  return (
    <>
      <ScreenHeader
        title={KIND_LABELS[competition.kind]}
        headerRight={competition.organiserId === account.pilotId ? renderEditButton : undefined}
      />
      <List
        items={leaderboard.data ?? []}
        getKey={(entry) => entry.pilotId}
        header={
          <>
            <CompetitionSummary competition={competition} />
            {competition.ownEntry ? (
              <LeaveButton competition={competition} />
            ) : (
              <JoinButton competition={competition} />
            )}
          </>
        }
        renderGroupHeader={() => (
          <SectionHeader
            title="Leaderboard"
            trailing={<Caption>{formatCount(competition.entryCount, 'pilot')}</Caption>}
          />
        )}
        renderRow={(entry) => <EntryRow competition={competition} entry={entry} />}
        empty={
          <QueryState query={leaderboard}>
            <EmptyState icon={Trophy} title="No pilots yet" message="Be the first to join." />
          </QueryState>
        }
        onRefresh={() => refreshCompetitions(account)}
        onEndReached={() => loadNextPage(leaderboard)}
      />
      <OwnEntryBar competition={competition} />
    </>
  );
}
