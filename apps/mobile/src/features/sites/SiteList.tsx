import type { Site } from '@flight-logger/contract';
import { getDistanceM, type LatLon } from '@flight-logger/core';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';

import { loadNextPage } from '../../api/loadNextPage';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { useFormat } from '../profile/useFormat';
import { useSiteSearch } from './queries';

interface SiteListProps {
  searchText: string;
  origin: LatLon | undefined;
  header?: ReactNode;
  onSelect(site: Site): void;
}

export function SiteList({ searchText, origin, header, onSelect }: SiteListProps): ReactNode {
  const format = useFormat();
  const { sites, query } = useSiteSearch(searchText, origin);
  const isCacheOnly = !query.data && (query.isPaused || query.isError) && sites.length > 0;

  function renderRow(site: Site): ReactNode {
    const details = [
      site.status === 'pending' && 'Pending',
      site.altM !== null && format.altitude(site.altM).text,
      site.windDirs.join(', '),
    ];
    return (
      <ListRow
        title={site.name}
        subtitle={details.filter(Boolean).join(' · ')}
        value={origin && format.distance(getDistanceM(origin, site)).text}
        onPress={() => onSelect(site)}
      />
    );
  }

  return (
    <List
      items={sites}
      getKey={(site) => site.id}
      renderRow={renderRow}
      header={
        <>
          {header}
          {isCacheOnly && <Notice message="No connection. Showing takeoffs saved on this phone." />}
        </>
      }
      empty={
        <QueryState query={query}>
          <EmptyState
            icon={Mountain}
            title="No takeoff found"
            message="Try another name, or add the takeoff with the + button in Explore."
          />
        </QueryState>
      }
      onRefresh={query.isPaused ? undefined : query.refetch}
      onEndReached={() => loadNextPage(query)}
    />
  );
}
