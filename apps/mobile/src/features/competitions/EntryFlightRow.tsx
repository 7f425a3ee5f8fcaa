import type { EntryFlight } from '@flight-logger/contract';
import type { FlightResultStatus, ScoringMethod } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatDate } from '../../ui/dates';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { getFlightTitle } from '../flights/FlightRow';
import { TrackThumbnail } from '../flights/TrackThumbnail';
import { useFormat } from '../profile/useFormat';
import { formatScore } from './labels';

const REASON_BY_STATUS: Record<FlightResultStatus, string | undefined> = {
  counted: undefined,
  outside_dates: 'Flown outside the dates.',
  manual: 'Entered by hand. Only flights with a track score.',
  excluded: 'Excluded by the organiser:',
  private: 'Private. Share it with friends or everyone to score.',
  wing_class: 'Flown in a wing class that is not admitted.',
  not_analyzed: 'Waiting for the track to be uploaded and checked.',
  duplicate_file: 'This track already scores for another pilot.',
  overlapping: 'Overlaps a longer flight of yours.',
  not_among_best: 'Not one of your best flights.',
};

interface EntryFlightRowProps {
  entryFlight: EntryFlight;
  scoring: ScoringMethod;
}

export function EntryFlightRow({ entryFlight, scoring }: EntryFlightRowProps): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { flight, status, score, exclusionReason } = entryFlight;
  const lines = [
    formatDate(flight.localDate, 'date'),
    REASON_BY_STATUS[status],
    status === 'excluded' && exclusionReason,
  ];
  return (
    <ListRow
      leading={<TrackThumbnail thumbnail={flight.thumbnail} />}
      title={getFlightTitle(flight)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        status === 'counted' && <Text variant="label">{formatScore(score, scoring, format)}</Text>
      }
      onPress={() => navigate('FlightDetail', { flightId: flight.id })}
    />
  );
}
