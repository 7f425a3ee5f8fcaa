import type { Flight } from '@flight-logger/contract';
import {
  formatLocalTime,
  getAirspaceCategory,
  type AirspaceEntry,
  type TrackPoint,
} from '@flight-logger/core';
import { useQuery } from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { ListRow } from '../../ui/ListRow';
import { groupByAirspace } from './AirspaceDetails';
import { AirspaceSheet } from './AirspaceSheet';
import { checkTrack } from './checkTrack';
import { COVERAGE_PROBLEMS, formatHiddenCount } from './labels';
import { usePathRegion } from './useAirspaceRegion';
import { useRelevantCategories } from './useRelevantCategories';

// The edge of the data is known only to a few kilometres.
const FIX_COUNT_PER_COVERAGE_SAMPLE = 60;

const CERTAINTY_LABELS: Record<AirspaceEntry['certainty'], string> = {
  certain: 'inside',
  withinMargin: 'possibly inside (within the margin of error)',
  unknownTerrain: 'possibly inside (no terrain data)',
};

interface TrackAirspaceRowProps {
  flight: Flight;
  points: TrackPoint[];
}

function formatEntry(entry: AirspaceEntry, utcOffsetMinutes: number): string {
  const { startMs, endMs } = entry.certainRange ?? entry;
  const times = new Set(
    [startMs, endMs].map((timeMs) => formatLocalTime(timeMs, utcOffsetMinutes)),
  );
  return `${[...times].join('–')} ${CERTAINTY_LABELS[entry.certainty]}`;
}

function countAirspaces(entries: readonly AirspaceEntry[]): number {
  return new Set(entries.map(({ airspace }) => airspace.id)).size;
}

function formatSummary(
  entries: readonly AirspaceEntry[],
  hiddenCount: number,
  problem: string | undefined,
): string {
  const certainCount = countAirspaces(entries.filter(({ certainty }) => certainty === 'certain'));
  const possibleCount = countAirspaces(entries) - certainCount;
  const parts = [
    certainCount > 0 && `${certainCount} entered`,
    possibleCount > 0 && `${possibleCount} possibly entered`,
    formatHiddenCount(hiddenCount),
    problem,
  ];
  return parts.filter(Boolean).join(' · ') || 'No entry found in the available data';
}

function CheckedTrackRow({ flight, points }: TrackAirspaceRowProps): ReactNode {
  const runtime = useRuntime();
  const categories = useRelevantCategories();
  const [isOpen, setIsOpen] = useState(false);
  const path = useMemo(
    () =>
      points
        .filter((_point, index) => index % FIX_COUNT_PER_COVERAGE_SAMPLE === 0)
        .concat(points.slice(-1)),
    [points],
  );
  const { region, coverage } = usePathRegion(path);
  const query = useQuery({
    queryKey: [
      'airspaceEntries',
      flight.id,
      flight.startAt,
      flight.endAt,
      region.airspaces.map(({ id }) => id),
    ],
    queryFn: () => checkTrack(runtime, region.index, points),
    enabled: coverage !== 'loading',
    networkMode: 'always',
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  if (!query.data) {
    const subtitle = query.isError ? 'Could not check this flight' : 'Checking…';
    return <ListRow icon={Layers} title="Airspace" subtitle={subtitle} />;
  }
  const entries = query.data.filter(({ airspace }) =>
    categories.includes(getAirspaceCategory(airspace)),
  );
  const hiddenCount = countAirspaces(query.data) - countAirspaces(entries);
  const summary = formatSummary(entries, hiddenCount, COVERAGE_PROBLEMS[coverage]);
  return (
    <>
      <ListRow icon={Layers} title="Airspace" subtitle={summary} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AirspaceSheet
          title="Airspace on this flight"
          summary={summary}
          introduction="Only you see this. The check uses today's airspace, which may have been different when you flew, and does not know of any clearance you had."
          region={region}
          coverage={coverage}
          items={groupByAirspace(entries, (entry) => formatEntry(entry, flight.utcOffsetMinutes))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A row of a RowGroup that lists what the pilot's own flight entered. Nothing of it is uploaded. */
export function TrackAirspaceRow(props: TrackAirspaceRowProps): ReactNode {
  // The check would compete with the vario and the warnings for the JavaScript thread.
  const isRecording = useStore(
    useRuntime().recorder.store,
    ({ recording }) => recording !== undefined,
  );
  return isRecording ? (
    <ListRow icon={Layers} title="Airspace" subtitle="Checked once the recording has stopped" />
  ) : (
    <CheckedTrackRow {...props} />
  );
}
