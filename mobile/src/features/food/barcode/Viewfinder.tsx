import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Caption, Column, RADIUS, useColors } from '../../../design/index.ts';
import type {
  BarcodeScan,
  CameraPermission,
} from '../../../services/barcodeScanner/BarcodeScanner.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { useForegroundListener } from '../../time/index.ts';
import { CameraDeniedBanner } from '../CameraDeniedBanner.tsx';

export function Viewfinder({ onScan }: { onScan: (scan: BarcodeScan) => void }): ReactNode {
  const { barcodeScanner, crashReporter } = useServices();
  const { getPermission, requestPermission } = barcodeScanner.usePermissionActions();
  const colors = useColors();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<CameraPermission | 'pending' | 'failed'>('pending');

  const handleError = useCallback(
    (error: unknown) => {
      crashReporter.recordError(error);
      setStatus('failed');
    },
    [crashReporter],
  );

  useEffect(() => {
    requestPermission().then(setStatus, handleError);
  }, [requestPermission, handleError]);

  useForegroundListener(() => {
    if (status === 'denied') getPermission().then(setStatus, handleError);
  });

  if (status === 'denied') return <CameraDeniedBanner alternative="type the number below" />;
  if (status === 'failed') {
    return <Banner tone="warning" message="The camera didn’t start. Type the number below." />;
  }

  return (
    <Column>
      <View style={[styles.preview, { backgroundColor: colors.headerTile }]}>
        {status === 'granted' && isFocused && (
          <barcodeScanner.CameraPreview onScan={onScan} onError={handleError} />
        )}
        <View style={[styles.guide, { borderColor: colors.onHeader }]} />
      </View>
      <Caption align="center">Hold the barcode inside the frame.</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  guide: { width: '72%', aspectRatio: 2, borderWidth: 2, borderRadius: RADIUS.banner },
});
