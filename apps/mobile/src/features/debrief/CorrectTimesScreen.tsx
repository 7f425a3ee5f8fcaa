import type { Flight } from '@flight-logger/contract';
import { formatDuration, getFlightTimeRange, type TrackPoint } from '@flight-logger/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { useAccount } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { createFlightDraft } from '../flights/flightDraft';
import { useFlight, useFlightTrack } from '../flights/queries';
import { BoundaryRow } from './BoundaryRow';
import type { SeriesName } from './chartOption';
import { createChartTrack } from './chartTrack';
import { DeletedFlight } from './DeletedFlight';
import { FileMap } from './FileMap';
import { findFixRange, findNearestBoundary, moveBoundary, type Boundary } from './flightRange';
import { SeriesSelector, TrackChart } from './TrackChart';

const CHART_HEIGHT_PT = 150;

/** points are those of the whole file. */
function CorrectTimesForm({ flight, points }: { flight: Flight; points: TrackPoint[] }): ReactNode {
  const { flights } = useAccount().data;
  const navigation = useNavigation();
  const [track] = useState(() => createChartTrack(flight, points));
  const { timesMs } = track;
  const [initialRange] = useState(() => findFixRange(timesMs, getFlightTimeRange(flight)));
  const [range, setRange] = useState(initialRange);
  const [editedBoundary, setEditedBoundary] = useState<Boundary>();
  const [seriesName, setSeriesName] = useState<SeriesName>('altitudesM');
  const [isDragging, setIsDragging] = useState(false);
  const [progress, setProgress] = useState(0);
  const draggedBoundary = useRef<Boundary>(undefined);
  const hasChanges = !shallow(range, initialRange);
  const isExtended =
    range.startIndex < initialRange.startIndex || range.endIndex > initialRange.endIndex;
  const timeRange = { startMs: timesMs[range.startIndex], endMs: timesMs[range.endIndex] };

  const disableDiscardGuard = useDiscardGuard(hasChanges);
  const save = useAction(async () => {
    const draft = await createFlightDraft(points, timeRange, setProgress);
    // The pilot may have discarded the changes during the analysis.
    if (navigation.isFocused()) {
      flights.update(flight.id, draft);
      disableDiscardGuard();
      navigation.goBack();
    }
  });

  function setBoundary(boundary: Boundary, fixIndex: number): void {
    setEditedBoundary(boundary);
    setRange((previousRange) => moveBoundary(timesMs, previousRange, boundary, fixIndex));
  }

  function handleSelectFix(fixIndex: number, originIndex: number): void {
    draggedBoundary.current ??= findNearestBoundary(timesMs, range, originIndex);
    setBoundary(draggedBoundary.current, fixIndex);
  }

  function handleDragChange(isDragActive: boolean): void {
    draggedBoundary.current = undefined;
    setIsDragging(isDragActive);
  }

  return (
    <Screen isScrollEnabled={!isDragging}>
      <FileMap track={track} range={range} editedBoundary={editedBoundary} />
      <Card>
        <SeriesSelector value={seriesName} onChange={setSeriesName} />
        <Caption>{`Airtime ${formatDuration(timeRange.endMs - timeRange.startMs)} · drag a handle`}</Caption>
        <TrackChart
          track={track}
          seriesName={seriesName}
          heightPt={CHART_HEIGHT_PT}
          selection={range}
          hasHandles
          onSelectFix={handleSelectFix}
          onDragChange={handleDragChange}
        />
      </Card>
      <RowGroup>
        <BoundaryRow
          label="Takeoff"
          track={track}
          fixIndex={range.startIndex}
          onChange={(fixIndex) => setBoundary('startIndex', fixIndex)}
        />
        <BoundaryRow
          label="Landing"
          track={track}
          fixIndex={range.endIndex}
          onChange={(fixIndex) => setBoundary('endIndex', fixIndex)}
        />
      </RowGroup>
      {isExtended && flight.visibility !== 'private' && (
        <Notice message="Pilots who see this flight will also see the part that you added." />
      )}
      <ErrorNotice error={save.error} />
      {save.isPending && (
        <ProgressBar progress={progress} accessibilityLabel="Scoring the flight" />
      )}
      <Button label="Save" onPress={save.run} isDisabled={!hasChanges} isPending={save.isPending} />
    </Screen>
  );
}

export function CorrectTimesScreen({ route }: StaticScreenProps<{ flightId: string }>): ReactNode {
  const { ownFlight } = useFlight(route.params.flightId);
  const { query } = useFlightTrack(route.params.flightId);
  if (!ownFlight) {
    return <DeletedFlight />;
  }
  return query.data ? (
    <CorrectTimesForm flight={ownFlight} points={query.data} />
  ) : (
    <QueryState query={query} />
  );
}
