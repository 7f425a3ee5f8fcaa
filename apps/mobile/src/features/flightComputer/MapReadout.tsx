import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INSTRUMENT_COLORS, RADIUS, SPACING } from '../../ui/theme';
import { useFormat } from '../profile/useFormat';
import { BearingArrow } from './BearingArrow';
import type { FlightReadings } from './flightReadings';
import { InstrumentText } from './InstrumentText';
import { TILE_DEFINITIONS, type TileId } from './tiles';

interface MapReadoutProps {
  tileId: TileId;
  readings: FlightReadings;
}

/** A small tile over the map. Its arrow is north-up, as the map is. */
export function MapReadout({ tileId, readings }: MapReadoutProps): ReactNode {
  const { label, getQuantity, getNote, getBearingDeg } = TILE_DEFINITIONS[tileId];
  const quantity = getQuantity(readings, useFormat());
  const note = getNote?.(readings);
  const bearingDeg = getBearingDeg?.(readings);
  return (
    <View accessible aria-label={`${label}: ${quantity.text}`} style={styles.readout}>
      <InstrumentText style={styles.caption}>{note ? `${label} · ${note}` : label}</InstrumentText>
      <View style={styles.body}>
        {bearingDeg !== undefined && <BearingArrow angleDeg={bearingDeg} size={22} />}
        <InstrumentText allowFontScaling={false} style={styles.value}>
          {quantity.value.replaceAll(',', '')}
          <InstrumentText style={styles.unit}> {quantity.unit}</InstrumentText>
        </InstrumentText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    paddingHorizontal: 6,
    paddingTop: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS.s,
    borderColor: INSTRUMENT_COLORS.border,
    backgroundColor: INSTRUMENT_COLORS.surface,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { fontSize: 12, lineHeight: 14 },
  value: { fontSize: 22, lineHeight: 26, fontWeight: '800' },
  unit: { fontSize: 12, fontWeight: '400' },
});
