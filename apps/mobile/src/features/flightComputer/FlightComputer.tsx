import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRuntime } from '../../RuntimeContext';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { ErrorNotice } from '../../ui/Notice';
import { INSTRUMENT_COLORS } from '../../ui/theme';
import { useKeepAwake } from '../../ui/useKeepAwake';
import { AirspaceReadout } from '../airspace/AirspaceReadout';
import { AirspaceWarningBanner } from '../airspace/AirspaceWarningBanner';
import type { Recording } from '../recording/recording';
import { LandingPrompt } from '../safety/LandingCard';
import { SosBars } from '../safety/SosBars';
import { Controls } from './Controls';
import { InstrumentPanel } from './InstrumentPanel';
import { InstrumentText } from './InstrumentText';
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

/** The SOS bars and the airspace warning stay outside the touch lock. */
function Display({ recording, isLandscape, isLocked }: DisplayProps): ReactNode {
  const readings = useFlightReadings(recording);
  usePreloadSites(readings.lastPoint);
  return (
    <>
      <View style={isLocked && styles.locked}>
        <StatusRow readings={readings} isLocked={isLocked} />
        <ProblemBanners readings={readings} />
      </View>
      <ErrorBoundary>
        <SosBars isLocked={isLocked} />
        <AirspaceWarningBanner />
      </ErrorBoundary>
      <View style={[styles.display, isLocked && styles.locked]}>
        <InstrumentPanel readings={readings} isLandscape={isLandscape} isLocked={isLocked} />
        <ErrorBoundary>
          <AirspaceReadout />
        </ErrorBoundary>
        {readings.flight.status === 'ground' ? (
          <>
            <InstrumentText variant="caption" color="textSecondary" style={styles.hint}>
              Hold a tile to change what it shows.
            </InstrumentText>
            <PreflightNotices />
          </>
        ) : (
          <LandingPrompt />
        )}
      </View>
    </>
  );
}

interface FlightComputerProps {
  recording: Recording;
  stopError: unknown;
  onStop(): void;
}

export function FlightComputer({ recording, stopError, onStop }: FlightComputerProps): ReactNode {
  const { services } = useRuntime();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isFocused = useIsFocused();
  const [isLocked, setIsLocked] = useState(false);
  usePreventRemove(isLocked, () => services.system.playHaptic('warning'));
  useKeepAwake();

  return (
    <SafeAreaView style={[styles.screen, isLandscape && styles.landscape]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={styles.display}>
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
  hint: { textAlign: 'center' },
  locked: { pointerEvents: 'none' },
});
