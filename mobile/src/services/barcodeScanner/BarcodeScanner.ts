import type { BarcodeType } from '@evenstep/core';
import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied';

export interface BarcodeScan {
  data: string;
  type: BarcodeType | undefined;
}

export interface CameraPreviewProps {
  /** Called for each frame that contains a barcode. */
  onScan: (scan: BarcodeScan) => void;
  onError: (error: Error) => void;
}

export interface CameraPermissionActions {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<CameraPermission>;
}

export interface BarcodeScanner {
  /** A hook, because expo-camera offers only one. Its functions are stable between renders. */
  usePermissionActions(): CameraPermissionActions;
  /** Fills its parent. The camera runs while it is mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
