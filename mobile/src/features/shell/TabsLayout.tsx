import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sun from 'lucide-react-native/icons/sun';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FONTS, RADIUS, Row, SPACING, Touchable, useColors } from '../../design/index.ts';

const TABS = [
  { routeName: 'index', path: '/', label: 'Today', Icon: Sun },
  { routeName: 'medication', path: '/medication', label: 'Medication', Icon: Syringe },
  { routeName: 'food', path: '/food', label: 'Food', Icon: Utensils },
  { routeName: 'workouts', path: '/workouts', label: 'Workouts', Icon: Dumbbell },
  { routeName: 'progress', path: '/progress', label: 'Progress', Icon: ChartLine },
];

function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };
  return (
    <Row role="tablist" gap="none" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, path, label, Icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'mutedText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => router.navigate(path)}
            style={styles.tab}
          >
            <View
              style={[
                styles.iconPill,
                { backgroundColor: isSelected ? colors.softPrimary : colors.surface },
              ]}
            >
              <Icon size={22} color={colors[color]} />
            </View>
            <AppText
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs, borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  iconPill: {
    width: 54,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 16 },
});
