import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './tokens.ts';
import { useColors } from './useColors.ts';

const FADE_HEIGHT = 300;
const OVERSCROLL_HEIGHT = 1000;

interface GradientScreenProps extends PropsWithChildren {
  /** Drawn on the solid header colour; the gradient starts below it. */
  header: ReactNode;
  hasTabBar?: boolean;
}

export function GradientScreen({ header, hasTabBar, children }: GradientScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerColorStyle = { backgroundColor: colors.header };
  return (
    <View style={[styles.fill, headerColorStyle, { paddingTop: insets.top }]}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: hasTabBar ? 0 : insets.bottom }}
      >
        <View style={[styles.overscroll, headerColorStyle]} />
        <View style={[styles.header, headerColorStyle]}>{header}</View>
        <View style={styles.content}>
          <LinearGradient colors={[colors.header, colors.background]} style={styles.fade} />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    width: '100%',
  },
  header: { padding: SPACING.md },
  fade: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    maxHeight: '100%',
  },
  content: { flexGrow: 1, padding: SPACING.md, paddingTop: 0, gap: SPACING.md },
});
