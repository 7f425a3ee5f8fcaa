import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { useRecording } from '../recording/useRecording';
import { AirspaceWarningBanner } from './AirspaceWarningBanner';

/** Shows the warning over the tabs, to a pilot who has left the flight computer while recording. */
export function AirspaceWarningBar(): ReactNode {
  const recording = useRecording();
  const isFocused = useIsFocused();
  // The View has no height of its own, so a fallback cannot cover the tabs.
  return (
    <View>
      <ErrorBoundary>{recording && isFocused && <AirspaceWarningBanner />}</ErrorBoundary>
    </View>
  );
}
