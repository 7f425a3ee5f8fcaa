import { formatElapsedTime } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { FlightReadings } from '../flightComputer/flightReadings';
import { useFlightReadings } from '../flightComputer/useFlightReadings';
import type { Recording } from './recording';
import { useRecording } from './useRecording';

function formatStatus({ hasWriteError, position, flight, flightTimeMs }: FlightReadings): string {
  if (hasWriteError) {
    return 'storage is full';
  }
  if (!position) {
    return 'no GPS';
  }
  if (flightTimeMs === undefined) {
    return 'waiting for takeoff';
  }
  return flight.status === 'landed' ? 'landed' : formatElapsedTime(flightTimeMs);
}

function ActiveRecordingBar({ recording }: { recording: Recording }): ReactNode {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const readings = useFlightReadings(recording);
  return (
    <Touchable
      aria-label="Return to the recording"
      onPress={() => navigate('FlightComputer', undefined, { pop: true })}
      style={[styles.bar, { backgroundColor: colors.danger }]}
    >
      <CircleDot size={20} color={colors.onFill} />
      <Text variant="label" color="onFill" style={styles.label}>
        Recording · {formatStatus(readings)}
      </Text>
      <ChevronRight size={20} color={colors.onFill} />
    </Touchable>
  );
}

/** Leads back to the flight computer while the pilot's recording runs. */
export function RecordingBar(): ReactNode {
  const recording = useRecording();
  // The View has no height of its own, so a fallback cannot cover the screen.
  return (
    <View>
      <ErrorBoundary>{recording && <ActiveRecordingBar recording={recording} />}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s, paddingHorizontal: SPACING.l },
  label: { flex: 1 },
});
