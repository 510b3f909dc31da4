import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { createNativeBarcodeScanner } from '../nativeBarcodeScanner.tsx';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [
    null,
    async () => ({ status: 'granted', granted: true, canAskAgain: true }),
    async () => ({ status: 'denied', granted: false, canAskAgain: false }),
  ],
}));

const { CameraPreview, usePermissionActions } = createNativeBarcodeScanner();

it('maps the permission responses', async () => {
  const { result } = await renderHook(usePermissionActions);

  expect(await result.current.requestPermission()).toBe('granted');
  expect(await result.current.getPermission()).toBe('denied');
});

it('scans the four retail symbologies and reports the type', async () => {
  const onScan = jest.fn();
  await render(<CameraPreview onScan={onScan} onError={jest.fn()} />);

  await fireEvent(screen.root, 'barcodeScanned', {
    type: 'upc_e',
    data: '01234565',
    cornerPoints: [],
  });

  expect(screen.root.props.barcodeScannerSettings).toEqual({
    barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'],
  });
  expect(onScan).toHaveBeenCalledWith({ type: 'upc_e', data: '01234565' });
});
