import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText.tsx';
import { Row } from './Flex.tsx';
import { IconButton } from './IconButton.tsx';
import { ScrollContent } from './ScrollContent.tsx';
import { RADIUS, SPACING } from './tokens.ts';
import { useColors } from './useColors.ts';
import { useFormScroll } from './useFormScroll.ts';

interface SheetProps extends PropsWithChildren {
  title: string;
  canSwipeToClose: boolean;
  onClose: () => void;
}

// The library's default background is a screen reader element named "Bottom Sheet".
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

export function Sheet({ title, canSwipeToClose, onClose, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { scrollViewProps, contentProps } = useFormScroll<BottomSheetScrollViewMethods>();
  return (
    <GestureHandlerRootView
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={{ flex: 1, backgroundColor: colors.scrim }}
    >
      <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
      <BottomSheet
        accessible={false}
        topInset={insets.top + SPACING.sm}
        enablePanDownToClose={canSwipeToClose}
        // The content pan gesture would take the drags of the iOS time picker.
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleStyle={styles.handle}
        handleIndicatorStyle={{ backgroundColor: colors.border }}
        onClose={onClose}
      >
        <BottomSheetScrollView {...scrollViewProps}>
          <ScrollContent
            {...contentProps}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            <Row justify="space-between" style={styles.header}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <IconButton label="Close" Icon={X} color="mutedText" onPress={onClose} />
            </Row>
            {children}
          </ScrollContent>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  handle: { paddingVertical: SPACING.md },
  header: { marginRight: -SPACING.sm, marginVertical: -SPACING.sm },
  content: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, gap: SPACING.md },
});
