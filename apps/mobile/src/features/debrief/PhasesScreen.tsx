import { detectPhases, type FlightPhase } from '@flight-logger/core';
import type { StaticScreenProps } from '@react-navigation/native';
import Tornado from 'lucide-react-native/icons/tornado';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Divider } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { SPACING } from '../../ui/theme';
import { TrackLoader, type LoadedTrack } from '../replay/TrackLoader';
import { createChartTrack } from './chartTrack';
import { CursorChart } from './CursorChart';
import { CursorMap } from './CursorMap';
import { PhaseSummary } from './PhaseSummary';
import { PhaseRow, PhaseTableHeader } from './PhaseTable';

const CHART_WINDOW_HEIGHT_SHARE = 0.13;

function PhasesView({ flight, points }: LoadedTrack): ReactNode {
  const { id, utcOffsetMinutes } = flight;
  const chartHeightPt = Math.round(useWindowDimensions().height * CHART_WINDOW_HEIGHT_SHARE);
  const track = useMemo(
    () => createChartTrack({ id, utcOffsetMinutes }, points),
    [id, utcOffsetMinutes, points],
  );
  const flightPhases = useMemo(() => detectPhases(points), [points]);
  const { phases } = flightPhases;
  const [selectedStartMs, setSelectedStartMs] = useState<number>();
  const selection = phases.find(({ startMs }) => startMs === selectedStartMs);
  const togglePhase = useCallback(
    ({ startMs, startIndex }: FlightPhase) => {
      setSelectedStartMs((previousMs) => (previousMs === startMs ? undefined : startMs));
      track.cursor.setState({ fixIndex: startIndex });
    },
    [track],
  );
  return (
    <>
      <CursorMap flight={flight} track={track} selection={selection} />
      <View style={styles.chart}>
        <CursorChart track={track} heightPt={chartHeightPt} selection={selection} />
      </View>
      <Divider />
      <List
        items={phases}
        getKey={({ startMs }) => String(startMs)}
        renderRow={(phase) => (
          <PhaseRow
            phase={phase}
            utcOffsetMinutes={utcOffsetMinutes}
            isSelected={phase === selection}
            onSelect={togglePhase}
          />
        )}
        header={
          phases.length > 0 && (
            <>
              <PhaseSummary {...flightPhases} />
              <PhaseTableHeader />
            </>
          )
        }
        empty={
          <EmptyState
            icon={Tornado}
            title="Too few positions"
            message="Most positions in this track are over 15 seconds apart, which hides the circles. Set your recorder to log every second."
          />
        }
      />
    </>
  );
}

/** The map and the chart stay in view while the table scrolls under them. */
export function PhasesScreen({ route }: StaticScreenProps<{ flightId: string }>): ReactNode {
  return (
    <TrackLoader flightId={route.params.flightId}>
      {(loadedTrack) => <PhasesView {...loadedTrack} />}
    </TrackLoader>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: SPACING.s, paddingHorizontal: SPACING.l },
});
