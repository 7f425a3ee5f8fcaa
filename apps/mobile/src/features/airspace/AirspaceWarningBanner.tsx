import {
  AIRSPACE_MUTE_DURATION_MS,
  MINUTE_MS,
  type AirspaceWarningLevel,
} from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../RuntimeContext';
import { Row } from '../../ui/Stack';
import { INSTRUMENT_COLORS, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { InstrumentText } from '../flightComputer/InstrumentText';
import { useFormat } from '../profile/useFormat';
import { formatProximity, WARNING_TITLES } from './proximityLabels';
import { getUnmutedWarnings, useAirspaceStatus } from './useAirspaceStatus';

const MUTE_MINUTES = AIRSPACE_MUTE_DURATION_MS / MINUTE_MS;
const MAX_OTHER_WARNING_COUNT = 2;
const COLOR_BY_LEVEL: Record<AirspaceWarningLevel, string> = {
  approaching: INSTRUMENT_COLORS.warning,
  possiblyInside: INSTRUMENT_COLORS.danger,
  inside: INSTRUMENT_COLORS.danger,
};

/** The most severe unmuted warning. The next get a line each, so that it cannot hide an approach. */
export function AirspaceWarningBanner(): ReactNode {
  const { flightAirspace } = useRuntime();
  const { units } = useFormat();
  const warnings = getUnmutedWarnings(useAirspaceStatus());
  if (warnings.length === 0) {
    return null;
  }
  const [warning, ...otherWarnings] = warnings;
  const title = WARNING_TITLES[warning.level];
  return (
    <Row gap="s" style={[styles.banner, { backgroundColor: COLOR_BY_LEVEL[warning.level] }]}>
      <View style={styles.message}>
        <InstrumentText
          role="alert"
          aria-live="assertive"
          color="onFill"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {otherWarnings.length > 0 ? `${title} (+${otherWarnings.length})` : title}
        </InstrumentText>
        <InstrumentText variant="heading" color="onFill" numberOfLines={1} adjustsFontSizeToFit>
          {formatProximity(warning, units)}
        </InstrumentText>
        <InstrumentText variant="captionBold" color="onFill" numberOfLines={1}>
          {warning.airspace.name}
        </InstrumentText>
        {otherWarnings.slice(0, MAX_OTHER_WARNING_COUNT).map((other) => (
          <InstrumentText
            key={other.airspace.id}
            variant="captionBold"
            color="onFill"
            numberOfLines={1}
          >
            + {formatProximity(other, units)}: {other.airspace.name}
          </InstrumentText>
        ))}
      </View>
      <Touchable
        aria-label={`Mute ${warning.airspace.name} for ${MUTE_MINUTES} minutes`}
        onPress={() => flightAirspace.muteAirspace(warning.airspace.id)}
        style={styles.button}
      >
        <InstrumentText variant="heading">Mute</InstrumentText>
        <InstrumentText variant="captionBold">{MUTE_MINUTES} min</InstrumentText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 2, paddingLeft: SPACING.m },
  message: { flex: 1 },
  button: {
    width: 88,
    minHeight: 60,
    alignItems: 'center',
    borderRadius: RADIUS.m,
    backgroundColor: INSTRUMENT_COLORS.surface,
  },
});
