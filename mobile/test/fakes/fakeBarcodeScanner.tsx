import { View } from 'react-native';
import type { CameraPermission } from '../../src/services/barcodeScanner/BarcodeScanner.ts';

/** A test scans by firing `scan` on the element with the test id `camera`. */
export function createFakeBarcodeScanner() {
  const getPermission = async () => scanner.permission;
  const scanner = {
    permission: 'granted' as CameraPermission,
    usePermissionActions: () => ({ getPermission, requestPermission: getPermission }),
    CameraPreview: (props) => <View testID="camera" {...props} />,
  };
  return scanner;
}
