import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { INSTRUMENT_COLORS } from '../../ui/theme';
import { TaskSheet } from '../taskNavigation/TaskSheet';
import { TaskTiles } from '../taskNavigation/TaskTiles';
import { FlightMap } from './FlightMap';
import type { FlightReadings } from './flightReadings';
import { InstrumentRow } from './InstrumentRow';
import { BORDER_WIDTH, MIN_ROW_HEIGHT } from './Tile';

const MAIN_ROW_WEIGHT = 1.35;

interface InstrumentPanelProps {
  readings: FlightReadings;
  isLandscape: boolean;
  isLocked: boolean;
}

/** The tiles, with the page between their rows in portrait and beside them in landscape. */
export function InstrumentPanel({
  readings,
  isLandscape,
  isLocked,
}: InstrumentPanelProps): ReactNode {
  const { page } = useStore(useRuntime().recorder.preferences);
  const [isTaskSheetOpen, setIsTaskSheetOpen] = useState(false);
  const openTaskSheet = (): void => setIsTaskSheetOpen(true);
  const pageView = (
    <View style={isLandscape ? styles.sidePage : styles[page]}>
      {page === 'map' ? (
        <ErrorBoundary>
          <FlightMap readings={readings} isLocked={isLocked} onTaskPress={openTaskSheet} />
        </ErrorBoundary>
      ) : (
        <>
          <InstrumentRow rowId="digitsUpper" readings={readings} />
          <InstrumentRow rowId="digitsLower" readings={readings} />
        </>
      )}
    </View>
  );
  return (
    <View style={styles.panel}>
      <View style={styles.rows}>
        <InstrumentRow rowId="main" readings={readings} weight={MAIN_ROW_WEIGHT} />
        <InstrumentRow rowId="upper" readings={readings} />
        {!isLandscape && pageView}
        {readings.loadedTask ? (
          <TaskTiles loadedTask={readings.loadedTask} readings={readings} onHold={openTaskSheet} />
        ) : (
          <InstrumentRow rowId="freeFlight" readings={readings} />
        )}
        <InstrumentRow rowId="lower" readings={readings} />
      </View>
      {isLandscape && pageView}
      {isTaskSheetOpen && <TaskSheet onClose={() => setIsTaskSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row' },
  rows: { flex: 1.3 },
  // The map has no minimum, so it gives way to the digits when banners take the space.
  map: { flex: 4 },
  digits: { flex: 2, minHeight: 2 * (MIN_ROW_HEIGHT - BORDER_WIDTH) },
  sidePage: { flex: 1, borderLeftWidth: BORDER_WIDTH, borderColor: INSTRUMENT_COLORS.border },
});
