import { StyleSheet } from 'react-native';
import { Caption, Column } from '../../src/design/index.ts';
import type { BarcodeScanner } from '../../src/services/barcodeScanner/BarcodeScanner.ts';

async function getPermission(): Promise<'granted'> {
  return 'granted';
}

export function createBrowserBarcodeScanner(): BarcodeScanner {
  return {
    usePermissionActions: () => ({ getPermission, requestPermission: getPermission }),
    CameraPreview: () => (
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Caption color="onHeader">The preview has no camera.</Caption>
      </Column>
    ),
  };
}
