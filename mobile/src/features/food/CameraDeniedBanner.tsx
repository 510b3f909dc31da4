import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../design/index.ts';
import { useAsyncAction } from '../forms/index.ts';

/** `alternative` completes the sentence "Allow it in Settings, or …". */
export function CameraDeniedBanner({ alternative }: { alternative: string }): ReactNode {
  const openSettings = useAsyncAction(() => Linking.openSettings());
  return (
    <Banner
      tone="info"
      message={
        openSettings.errorMessage ??
        `Camera access is off. Allow it in Settings, or ${alternative}.`
      }
      action={{ label: 'Open Settings', onPress: openSettings.run }}
    />
  );
}
