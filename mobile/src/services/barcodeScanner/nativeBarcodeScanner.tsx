import { BARCODE_TYPES } from '@evenstep/core';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type {
  BarcodeScanner,
  CameraPermission,
  CameraPermissionActions,
  CameraPreviewProps,
} from './BarcodeScanner.ts';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_TYPES] };

function CameraPreview({ onScan, onError }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data, type }) =>
        onScan({ data, type: BARCODE_TYPES.find((knownType) => knownType === type) })
      }
      onMountError={({ message }) => onError(new Error(`CameraView failed to mount: ${message}`))}
    />
  );
}

function toPermission({ granted }: { granted: boolean }): CameraPermission {
  return granted ? 'granted' : 'denied';
}

function usePermissionActions(): CameraPermissionActions {
  const [, requestResponse, getResponse] = useCameraPermissions({ get: false });
  return useMemo(
    () => ({
      getPermission: () => getResponse().then(toPermission),
      requestPermission: () => requestResponse().then(toPermission),
    }),
    [getResponse, requestResponse],
  );
}

export function createNativeBarcodeScanner(): BarcodeScanner {
  return { usePermissionActions, CameraPreview };
}
