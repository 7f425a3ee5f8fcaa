import { SECOND_MS, type FlightPhase, type FlightPhases } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../ui/formatCount';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useFormat, type Format } from '../profile/useFormat';

function describeThermals(thermals: FlightPhase[], format: Format): string {
  if (thermals.length === 0) {
    return 'No climb in circles was found, so there is no wind either. Ridge soaring counts as gliding.';
  }
  const gainM = thermals.reduce((sum, thermal) => sum + thermal.gainM, 0);
  const durationMs = thermals.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
  const climb = format.vario((gainM * SECOND_MS) / durationMs).text;
  return `${formatCount(thermals.length, 'thermal')} · ${format.altitude(gainM).text} climbed at ${climb}`;
}

/** The share of time in thermals and glides, and the reason if no wind was measured. */
export function PhaseSummary({
  phases,
  thermalTimeShare,
  glideTimeShare,
}: FlightPhases): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  const thermals = phases.filter(({ kind }) => kind === 'thermal');
  const thermalPercent = Math.round(100 * thermalTimeShare);
  return (
    <Column gap="xs">
      <Row style={styles.shares}>
        <Text variant="captionBold" color="warning">{`Thermalling ${thermalPercent}%`}</Text>
        <Text variant="captionBold" color="accent">{`Gliding ${100 - thermalPercent}%`}</Text>
      </Row>
      <View style={styles.bar}>
        <View style={{ flex: thermalTimeShare, backgroundColor: colors.warning }} />
        <View style={{ flex: glideTimeShare, backgroundColor: colors.accent }} />
      </View>
      <Caption>{describeThermals(thermals, format)}</Caption>
      {thermals.length > 0 && !thermals.some(({ wind }) => wind) && (
        <Caption>
          No wind is shown: measuring it takes even circles, with positions at most 6 seconds apart.
        </Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  shares: { justifyContent: 'space-between', flexWrap: 'wrap' },
  bar: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});
