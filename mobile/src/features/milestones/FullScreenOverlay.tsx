import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface FullScreenOverlayProps extends PropsWithChildren {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

/** Covers the app and confines the screen reader to `children`. */
export function FullScreenOverlay({ onRequestClose, children }: FullScreenOverlayProps): ReactNode {
  // UIKit refuses to present a Modal's view controller while a sheet route is being dismissed.
  // FullWindowOverlay is a subview of the window and presents nothing.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View
          collapsable={false}
          onAccessibilityEscape={onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
