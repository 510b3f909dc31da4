import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Column, RADIUS, useColors } from '../../design/index.ts';
import { useEntranceProgress } from './useEntranceProgress.ts';

const PARTICLE_COUNT = 18;

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
  angle: `${(index * 360) / PARTICLE_COUNT}deg`,
  distance: index % 2 === 0 ? 112 : 90,
  height: index % 2 === 0 ? 16 : 7,
  colorName: index % 3 === 0 ? ('warning' as const) : ('primary' as const),
}));

/** The milestone's icon, with particles that move outward from behind it. */
export function CelebrationBadge({ Icon }: { Icon: LucideIcon }): ReactNode {
  const colors = useColors();
  const progress = useEntranceProgress();
  return (
    <Column aria-hidden gap="none" align="center" justify="center" style={styles.frame}>
      {PARTICLES.map(({ angle, distance, height, colorName }) => (
        <Animated.View
          key={angle}
          style={[
            styles.particle,
            {
              height,
              backgroundColor: colors[colorName],
              transform: [
                { rotate: angle },
                { translateY: Animated.multiply(progress, -distance) },
              ],
            },
          ]}
        />
      ))}
      <Column
        align="center"
        justify="center"
        style={[styles.badge, { backgroundColor: colors.primary }]}
      >
        <Icon size={56} color={colors.onPrimary} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: 256, height: 272 },
  particle: { position: 'absolute', width: 7, borderRadius: RADIUS.pill },
  badge: { width: 128, height: 128, borderRadius: RADIUS.pill },
});
