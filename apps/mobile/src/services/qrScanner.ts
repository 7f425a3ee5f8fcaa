import type { ComponentType } from 'react';

export interface QrCameraViewProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  onError(error: Error): void;
}

export interface QrScanner {
  /** Resolves with whether the app may use the camera. Prompts the pilot if the system allows it. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. Render it only with the permission. */
  CameraView: ComponentType<QrCameraViewProps>;
}
