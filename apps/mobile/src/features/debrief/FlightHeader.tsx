import type { Flight, SharedFlight } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HeaderTitle } from '../../navigation/HeaderTitle';
import { ScreenHeader } from '../../navigation/screenOptions';
import { IconButton } from '../../ui/Button';
import { formatDate } from '../../ui/dates';
import { Row } from '../../ui/Stack';
import { getFlightTitle } from '../flights/FlightRow';
import { formatFlightTimes } from './labels';

// The back button and three icon buttons, with their margins.
const BUTTONS_WIDTH_PT = 210;
// A narrower header leaves the times to the Details section.
const FULL_SUBTITLE_MIN_WIDTH_PT = 150;

interface FlightHeaderProps {
  flight: Flight | SharedFlight;
  isOwn: boolean;
  onDelete(): void;
}

export function FlightHeader({ flight, isOwn, onDelete }: FlightHeaderProps): ReactNode {
  const { navigate } = useNavigation();
  const maxWidth = useWindowDimensions().width - BUTTONS_WIDTH_PT;
  const params = { flightId: flight.id };
  const date = formatDate(flight.localDate, 'date');
  const subtitle =
    maxWidth < FULL_SUBTITLE_MIN_WIDTH_PT ? date : `${date} · ${formatFlightTimes(flight)}`;
  // A friend must not pass on a track that its pilot shows to friends only.
  const canShare = flight.source !== 'manual' && (isOwn || flight.visibility === 'public');
  return (
    <ScreenHeader
      headerTitle={() => (
        <View style={{ maxWidth }}>
          <HeaderTitle title={getFlightTitle(flight)} subtitle={subtitle} />
        </View>
      )}
      headerRight={() => (
        <Row gap="none">
          {canShare && (
            <IconButton
              icon={Share}
              accessibilityLabel="Share"
              onPress={() => navigate('ShareFlight', params)}
            />
          )}
          {isOwn && (
            <IconButton
              icon={Pencil}
              accessibilityLabel="Edit"
              onPress={() => navigate('EditFlight', params)}
            />
          )}
          {isOwn && <IconButton icon={Trash} accessibilityLabel="Delete" onPress={onDelete} />}
        </Row>
      )}
    />
  );
}
