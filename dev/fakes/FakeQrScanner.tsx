import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { QrCameraViewProps, QrScanner } from '../../apps/mobile/src/services/qrScanner';

/** Text entered in this field counts as a scanned code. */
function FakeCameraView({ onScan }: QrCameraViewProps): ReactNode {
  return (
    <TextInput
      aria-label="Scanned text"
      placeholder="Paste the text of a QR code"
      placeholderTextColor="grey"
      value=""
      onChangeText={onScan}
      style={[StyleSheet.absoluteFill, { textAlign: 'center' }]}
    />
  );
}

export class FakeQrScanner implements QrScanner {
  isPermissionGranted = true;
  readonly CameraView = FakeCameraView;

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }
}
