import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { TaskButton } from '../taskNavigation/TaskButton';
import { TaskTiles } from '../taskNavigation/TaskTiles';
import { useTaskSources } from '../taskNavigation/useTaskSources';
import { FlightMap } from './FlightMap';
import type { FlightReadings } from './flightReadings';
import { InstrumentRow } from './InstrumentRow';
import { DEFAULT_TILE_LAYOUT } from './tileDefinitions';

const MAIN_ROW_WEIGHT = 1.35;
const PORTRAIT_MAP_WEIGHT = 5;

interface InstrumentPanelProps {
  readings: FlightReadings;
  isLandscape: boolean;
  isLocked: boolean;
}

/** The tiles, with the map between their rows in portrait and beside them in landscape. */
export function InstrumentPanel({
  readings,
  isLandscape,
  isLocked,
}: InstrumentPanelProps): ReactNode {
  const { page } = useStore(useRuntime().recorder.preferences);
  const taskSources = useTaskSources();
  const { main, upper, lower } = DEFAULT_TILE_LAYOUT;
  const mainRows = page === 'digits' && !isLandscape ? main.map((tileId) => [tileId]) : [main];
  const map = page === 'map' && (
    <View style={{ flex: isLandscape ? 1 : PORTRAIT_MAP_WEIGHT }}>
      <ErrorBoundary>
        <FlightMap readings={readings} isLocked={isLocked} sources={taskSources}>
          {!isLocked && <TaskButton />}
        </FlightMap>
      </ErrorBoundary>
    </View>
  );
  return (
    <View style={styles.panel}>
      <View style={styles.rows}>
        {mainRows.map((tileIds, rowIndex) => (
          <InstrumentRow
            key={rowIndex}
            tileIds={tileIds}
            readings={readings}
            weight={MAIN_ROW_WEIGHT}
          />
        ))}
        <InstrumentRow tileIds={upper} readings={readings} />
        {!isLandscape && map}
        <TaskTiles readings={readings} />
        <InstrumentRow tileIds={lower} readings={readings} />
      </View>
      {isLandscape && map}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row' },
  rows: { flex: 1 },
});
