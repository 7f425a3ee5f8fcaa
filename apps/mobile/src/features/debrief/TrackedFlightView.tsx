import type { Flight, SharedFlight } from '@flight-logger/contract';
import { useNavigation } from '@react-navigation/native';
import Scissors from 'lucide-react-native/icons/scissors';
import Tornado from 'lucide-react-native/icons/tornado';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isAwaitingUpload } from '../../sync/flightCollection';
import { Card, RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { TrackAirspaceRow } from '../airspace/TrackAirspaceRow';
import { useFlightTrack } from '../flights/queries';
import { FlightBestTags } from '../stats/FlightBestTags';
import { createChartTrack } from './chartTrack';
import { CursorChart } from './CursorChart';
import { CursorMap } from './CursorMap';
import { FlightFacts } from './FlightFacts';
import { SummaryCard } from './SummaryCard';

const CHART_HEIGHT_PT = 140;

interface TrackedFlightViewProps {
  flight: Flight | SharedFlight;
  ownFlight?: Flight;
  /** Shown directly under the map. */
  notices: ReactNode;
}

/** The map does not scroll, so that its marker is in view whenever the chart's cursor is. */
export function TrackedFlightView({
  flight,
  ownFlight,
  notices,
}: TrackedFlightViewProps): ReactNode {
  const { id, utcOffsetMinutes } = flight;
  const { navigate } = useNavigation();
  const { points, query } = useFlightTrack(id);
  const [isDragging, setIsDragging] = useState(false);
  const track = useMemo(
    () =>
      points && points.length > 1 ? createChartTrack({ id, utcOffsetMinutes }, points) : undefined,
    [id, utcOffsetMinutes, points],
  );
  return (
    <>
      <CursorMap flight={flight} track={track} />
      <Screen isScrollEnabled={!isDragging}>
        {notices}
        {ownFlight && isAwaitingUpload(ownFlight) && !query.isError && (
          <Notice tone="warning" message="Saved on this phone, waiting to upload." />
        )}
        <SummaryCard flight={flight} />
        <Card style={styles.chartCard}>
          {track ? (
            <CursorChart track={track} heightPt={CHART_HEIGHT_PT} onDragChange={setIsDragging} />
          ) : (
            <QueryState query={query}>
              <Caption>Nothing was recorded between takeoff and landing.</Caption>
            </QueryState>
          )}
        </Card>
        <FlightBestTags flightId={id} />
        {points && (
          <RowGroup>
            <ListRow
              icon={Tornado}
              title="Thermals and glides"
              subtitle="Climbs, glide ratios and wind"
              onPress={() => navigate('FlightPhases', { flightId: id })}
            />
            {ownFlight && track && <TrackAirspaceRow flight={ownFlight} points={points} />}
            {ownFlight && (
              <ListRow
                icon={Scissors}
                title="Correct takeoff and landing"
                onPress={() => navigate('CorrectFlightTimes', { flightId: id })}
              />
            )}
          </RowGroup>
        )}
        <FlightFacts flight={flight} ownFlight={ownFlight} />
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { padding: SPACING.m },
});
