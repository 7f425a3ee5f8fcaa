import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRuntime } from '../../RuntimeContext';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { ErrorNotice } from '../../ui/Notice';
import { INSTRUMENT_COLORS } from '../../ui/theme';
import type { Recording } from '../recording/recording';
import { runIsolated } from '../recording/runIsolated';
import { Controls } from './Controls';
import { InstrumentPanel } from './InstrumentPanel';
import { PreflightNotices } from './PreflightNotices';
import { ProblemBanners } from './ProblemBanners';
import { StatusRow } from './StatusRow';
import { useFlightReadings } from './useFlightReadings';
import { usePreloadSites } from './usePreloadSites';

interface DisplayProps {
  recording: Recording;
  isLandscape: boolean;
  isLocked: boolean;
}

function Display({ recording, isLandscape, isLocked }: DisplayProps): ReactNode {
  const readings = useFlightReadings(recording);
  usePreloadSites(readings.lastPoint);
  return (
    <>
      <StatusRow readings={readings} isLocked={isLocked} />
      <ProblemBanners readings={readings} />
      <InstrumentPanel readings={readings} isLandscape={isLandscape} isLocked={isLocked} />
      {readings.flight.status === 'ground' && <PreflightNotices />}
    </>
  );
}

interface FlightComputerProps {
  recording: Recording;
  stopError: unknown;
  onStop(): void;
}

export function FlightComputer({ recording, stopError, onStop }: FlightComputerProps): ReactNode {
  const { log, services } = useRuntime();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isFocused = useIsFocused();
  const [isLocked, setIsLocked] = useState(false);
  usePreventRemove(isLocked, () => services.system.playHaptic('warning'));
  useEffect(() => {
    void runIsolated(log, 'Keep awake', () => services.keepAwake.setEnabled(true));
    return () => void runIsolated(log, 'Allow sleep', () => services.keepAwake.setEnabled(false));
  }, [log, services]);

  return (
    <SafeAreaView style={[styles.screen, isLandscape && styles.landscape]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={[styles.display, isLocked && styles.locked]}>
        <ErrorBoundary>
          <Display recording={recording} isLandscape={isLandscape} isLocked={isLocked} />
        </ErrorBoundary>
        <ErrorNotice error={stopError} />
      </View>
      <Controls
        isLandscape={isLandscape}
        isLocked={isLocked}
        onLockChange={setIsLocked}
        onStop={onStop}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: INSTRUMENT_COLORS.surface },
  landscape: { flexDirection: 'row' },
  display: { flex: 1, overflow: 'hidden' },
  locked: { pointerEvents: 'none' },
});
