import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QrCameraViewProps, QrScanner } from '../services/qrScanner';

function QrCameraView({ onScan, onError }: QrCameraViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android, data is ML Kit's display text, which may omit part of the content.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const qrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  CameraView: QrCameraView,
};
