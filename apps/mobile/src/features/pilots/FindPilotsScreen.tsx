import { MAX_PILOT_SEARCH_RESULT_COUNT } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { SearchField } from '../../ui/SearchField';
import { Caption } from '../../ui/Text';
import { RELATIONSHIP_LABELS } from './labels';
import { PilotRow } from './PilotRow';
import { usePilotSearch } from './queries';

export function FindPilotsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { displayName } = useSingleton(useAccount().data.profile);
  const [searchText, setSearchText] = useState('');
  const query = usePilotSearch(searchText.trim());
  const hasSearchText = searchText.trim() !== '';
  // Offline, the query would keep showing the results of the previous text.
  const isWaitingOffline = query.isPaused && query.isPlaceholderData;
  const pilots = hasSearchText && !isWaitingOffline ? (query.data ?? []) : [];
  return (
    <List
      items={pilots}
      getKey={(pilot) => pilot.id}
      renderRow={(pilot) => (
        <PilotRow pilot={pilot} tagLabel={RELATIONSHIP_LABELS[pilot.relationship]} />
      )}
      header={
        <>
          <SearchField
            label="Search by name"
            value={searchText}
            onChange={setSearchText}
            autoFocus
          />
          {displayName === '' && (
            <Notice
              message="Add your name, so that friends recognise you."
              action={{ label: 'Add', onPress: () => navigate('EditProfile') }}
            />
          )}
          {pilots.length === MAX_PILOT_SEARCH_RESULT_COUNT && (
            <Caption>
              These are the first {pilots.length} matches. Type more to narrow them down.
            </Caption>
          )}
        </>
      }
      empty={
        hasSearchText ? (
          <QueryState query={{ ...query, isPending: query.isPending || query.isPlaceholderData }}>
            <EmptyState
              icon={UserSearch}
              title="No pilot found"
              message="Check the spelling, or ask which name is in their profile."
            />
          </QueryState>
        ) : (
          <EmptyState
            icon={UserSearch}
            title="Who do you fly with?"
            message="Type a name to find a pilot and add them as a friend."
          />
        )
      }
    />
  );
}
