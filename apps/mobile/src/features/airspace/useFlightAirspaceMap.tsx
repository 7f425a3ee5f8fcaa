import { SECOND_MS, type Airspace } from '@flight-logger/core';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useRuntime } from '../../RuntimeContext';
import type { MapPress, MapSource } from '../../services/mapView';
import { INSTRUMENT_COLORS, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { InstrumentText } from '../flightComputer/InstrumentText';
import { useTimeout } from '../flightComputer/useTimeout';
import { useFormat } from '../profile/useFormat';
import { createWarningSource } from './airspaceSource';
import { formatAirspaceKind, formatAirspaceLimits, formatDataCaveat } from './labels';
import { useAirspaceLayer } from './useAirspaceLayer';
import { useRelevantCategories } from './useRelevantCategories';

const DETAILS_DURATION_MS = 10 * SECOND_MS;

interface FlightAirspaceMap {
  source: MapSource;
  warningSource: MapSource;
  onPress(press: MapPress): void;
  overlay: ReactNode;
}

/** Airspace for the moving map. Details are a card that closes itself: a sheet would hide a warning. */
export function useFlightAirspaceMap(): FlightAirspaceMap {
  const { units } = useFormat();
  const { store } = useRuntime().flightAirspace;
  const region = useStore(store, (state) => state.region);
  const warnedAirspaces = useStore(
    store,
    useShallow(({ status }) => status?.warnings.map(({ airspace }) => airspace) ?? []),
  );
  const warningSource = useMemo(
    () => createWarningSource(warnedAirspaces, INSTRUMENT_COLORS.danger),
    [warnedAirspaces],
  );
  const categories = useRelevantCategories();
  const { source, findPressedAirspaces } = useAirspaceLayer(region, categories, INSTRUMENT_COLORS);
  const [airspaces, setAirspaces] = useState<Airspace[]>([]);
  const closeTimeout = useTimeout(() => setAirspaces([]), DETAILS_DURATION_MS);

  function showDetails(press: MapPress): void {
    setAirspaces(findPressedAirspaces(press));
    closeTimeout.start();
  }

  const overlay = airspaces.length > 0 && (
    <ScrollView style={styles.card} onScrollBeginDrag={() => closeTimeout.start()}>
      <Touchable
        accessibilityHint="Closes the details"
        onPress={() => setAirspaces([])}
        style={styles.content}
      >
        {airspaces.map((airspace) => (
          <View key={airspace.id}>
            <InstrumentText numberOfLines={1}>{airspace.name}</InstrumentText>
            <InstrumentText>{formatAirspaceLimits(airspace, units)}</InstrumentText>
            <InstrumentText variant="caption">
              {[formatAirspaceKind(airspace), airspace.frequency].filter(Boolean).join(' · ')}
            </InstrumentText>
          </View>
        ))}
        <InstrumentText variant="caption" color="textSecondary">
          {formatDataCaveat(region.sources)}
        </InstrumentText>
      </Touchable>
    </ScrollView>
  );
  return { source, warningSource, onPress: showDetails, overlay };
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    zIndex: 1,
    top: SPACING.s,
    left: SPACING.s,
    right: SPACING.s,
    maxHeight: '85%',
    borderWidth: 1.5,
    borderRadius: RADIUS.m,
    borderColor: INSTRUMENT_COLORS.border,
    backgroundColor: INSTRUMENT_COLORS.surface,
  },
  content: { gap: SPACING.s, padding: SPACING.m },
});
