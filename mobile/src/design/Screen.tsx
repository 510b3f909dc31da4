import { type ComponentRef, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollContent } from './ScrollContent.tsx';
import { SPACING } from './tokens.ts';
import { useColors } from './useColors.ts';
import { useFormScroll } from './useFormScroll.ts';

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main action. It stays visible above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a virtualised list, which scrolls by itself. */
  isScrollable?: boolean;
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { scrollViewProps, contentProps } = useFormScroll<ComponentRef<typeof ScrollView>>();
  const insetStyle = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    <View style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={{ flexGrow: 1 }}
            {...scrollViewProps}
            scrollEventThrottle={16}
          >
            <ScrollContent {...contentProps} style={styles.content}>
              {children}
            </ScrollContent>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.md, paddingTop: SPACING.sm, gap: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xs,
    gap: SPACING.sm,
    borderTopWidth: 1,
  },
});
