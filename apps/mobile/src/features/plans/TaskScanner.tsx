import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime, useServices } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Caption } from '../../ui/Text';
import { RADIUS, useTheme } from '../../ui/theme';

type CameraStatus = 'requesting' | 'ready' | 'unavailable';

export function TaskScanner({ onScan }: { onScan(text: string): void }): ReactNode {
  const { qrScanner, system } = useServices();
  const { log } = useRuntime();
  const { colors } = useTheme();
  const [status, setStatus] = useState<CameraStatus>('requesting');

  const handleError = useCallback(
    (error: unknown) => {
      log.recordError('Camera', error);
      setStatus('unavailable');
    },
    [log],
  );

  useEffect(() => {
    if (status === 'requesting') {
      qrScanner
        .requestPermission()
        .then((isGranted) => setStatus(isGranted ? 'ready' : 'unavailable'), handleError);
    }
  }, [status, qrScanner, handleError]);

  if (status === 'unavailable') {
    return (
      <>
        <EmptyState
          icon={CameraOff}
          title="No access to the camera"
          message="To scan a task's QR code, allow the camera in Settings."
          action={{ label: 'Settings', onPress: () => system.openSettings().catch(handleError) }}
        />
        <Button label="Try again" variant="plain" onPress={() => setStatus('requesting')} />
      </>
    );
  }
  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colors.surfaceMuted }]}>
        {status === 'ready' && <qrScanner.CameraView onScan={onScan} onError={handleError} />}
      </View>
      <Caption>Point the camera at the XCTrack QR code of the task.</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: RADIUS.l, overflow: 'hidden' },
});
