import type { Competition } from '@flight-logger/contract';
import { formatNumber } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { loadNextPage } from '../../api/loadNextPage';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/formatCount';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { SectionHeader } from '../../ui/Section';
import { useToday } from '../../ui/useToday';
import { formatDateRange, KIND_LABELS } from './labels';
import { useCompetitions, useRefreshOnSync } from './queries';

const ICON_BY_KIND: Record<Competition['kind'], LucideIcon> = {
  league: Trophy,
  event: Flag,
  challenge: Target,
};

function getGroupTitle({ endsAt, ownEntry }: Competition, today: string): string {
  if (endsAt < today) {
    return 'Finished';
  }
  return ownEntry ? 'Joined' : 'Open to join';
}

function CompetitionRow({ competition }: { competition: Competition }): ReactNode {
  const { navigate } = useNavigation();
  const { id, kind, name, entryCount, ownEntry } = competition;
  return (
    <ListRow
      icon={ICON_BY_KIND[kind]}
      title={name}
      subtitle={`${KIND_LABELS[kind]} · ${formatCount(entryCount, 'pilot')}\n${formatDateRange(competition)}`}
      value={ownEntry && ownEntry.score > 0 ? `#${formatNumber(ownEntry.rank)}` : undefined}
      onPress={() => navigate('Competition', { competitionId: id })}
    />
  );
}

export function CompetitionsView(): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const query = useCompetitions(today);
  useRefreshOnSync();
  return (
    <List
      items={query.data ?? []}
      getKey={(competition) => competition.id}
      getGroupKey={(competition) => getGroupTitle(competition, today)}
      renderGroupHeader={(title) => <SectionHeader title={title} />}
      renderRow={(competition) => <CompetitionRow competition={competition} />}
      empty={
        <QueryState query={query}>
          <EmptyState
            icon={Trophy}
            title="No competitions yet"
            message="Start a league, an event or a challenge for the pilots you fly with."
            action={{
              label: 'Create a competition',
              onPress: () => navigate('EditCompetition', {}),
            }}
          />
        </QueryState>
      }
      onRefresh={() => query.refetch()}
      onEndReached={() => loadNextPage(query)}
    />
  );
}
