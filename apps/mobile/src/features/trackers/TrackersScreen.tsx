import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useAccount } from '../../RuntimeContext';
import { useSingleton } from '../../sync/hooks';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { useTrackerList } from './queries';
import { TrackerCard } from './TrackerCard';
import { ICON_BY_TRACKER_TYPE } from './trackerIcons';
import { TEXT_BY_TRACKER_TYPE } from './trackerTexts';

export function TrackersScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { liveShare } = useSingleton(useAccount().data.settings);
  const query = useTrackerList();
  if (!query.data) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    );
  }

  const { trackers, enabledTypes } = query.data;
  return (
    <Screen onRefresh={query.refetch}>
      {query.isPaused && <Notice message="You are offline, so this may be out of date." />}
      {query.error && <Notice tone="warning" message={getErrorMessage(query.error)} />}
      {liveShare === 'off' && (
        <Notice
          tone="warning"
          message="Live sharing is off, so tracker positions are neither shown nor logged. An SOS still gets through."
          action={{ label: 'Change', onPress: () => navigate('LiveSharing') }}
        />
      )}
      {trackers.map((tracker) => (
        <TrackerCard key={tracker.id} tracker={tracker} />
      ))}
      <Section title="Pair a tracker">
        <RowGroup>
          {enabledTypes.map((type) => (
            <ListRow
              key={type}
              icon={ICON_BY_TRACKER_TYPE[type]}
              title={TEXT_BY_TRACKER_TYPE[type].name}
              subtitle={TEXT_BY_TRACKER_TYPE[type].summary}
              onPress={() => navigate('PairTracker', { type })}
            />
          ))}
        </RowGroup>
        <Caption>
          The people you share with see your newest position, from your phone or any tracker. A
          tracker shows you from when you switch it on until 30 minutes after you land. An inReach
          or a SPOT keeps showing you until you have also said that you are OK.
        </Caption>
      </Section>
    </Screen>
  );
}
