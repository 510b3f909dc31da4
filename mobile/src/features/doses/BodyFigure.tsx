import { INJECTION_SITES, type InjectionSite } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MIN_TOUCH_SIZE, useColors } from '../../design/index.ts';

export type SiteMarker = 'selected' | 'recent' | 'available' | 'hidden';

const WIDTH = 112;
const HEIGHT = 228;

// The figure is a mirror image: the user's left is on the left.
const MARKER_POSITIONS: Record<InjectionSite, { x: number; y: number }> = {
  arm_left: { x: 24, y: 74 },
  arm_right: { x: 88, y: 74 },
  abdomen_left: { x: 44.5, y: 104 },
  abdomen_right: { x: 67.5, y: 104 },
  thigh_left: { x: 42, y: 154 },
  thigh_right: { x: 70, y: 154 },
};

const HALF_BODY_PATH =
  'M56.5 30H49c0 7-1 10-7 12-14 4-21 7-23 21L8 124c-1 9 8 11 11 2l13-47c1 14 2 21 1 29-2 12-4 21-3 38l5 73c1 9 12 9 13 0l6-78c0-3 1-4 2.5-4z';

function Marker({ marker }: { marker: SiteMarker }): ReactNode {
  const colors = useColors();
  if (marker === 'selected') {
    return (
      <>
        <Circle r={10.5} fill={colors.primary} />
        <Path
          d="M-4.5 0l3 3 6-6"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </>
    );
  }
  const isRecent = marker === 'recent';
  return (
    <Circle
      r={9}
      fill={colors.surface}
      stroke={isRecent ? colors.warning : colors.primary}
      strokeWidth={1.75}
      strokeDasharray={isRecent ? '3 2.6' : undefined}
    />
  );
}

interface BodyFigureProps {
  getMarker: (site: InjectionSite) => SiteMarker;
  onSelect?: (site: InjectionSite) => void;
}

/** Hidden from screen readers, which use the labelled tiles beside it. */
export function BodyFigure({ getMarker, onSelect }: BodyFigureProps): ReactNode {
  const colors = useColors();
  const sites = INJECTION_SITES.filter((site) => getMarker(site) !== 'hidden').map((site) => ({
    site,
    ...MARKER_POSITIONS[site],
  }));
  return (
    <View aria-hidden style={styles.figure}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill={colors.border}>
          <Circle cx={WIDTH / 2} cy={18} r={16} />
          <Path d={HALF_BODY_PATH} />
          <Path d={HALF_BODY_PATH} transform={`translate(${WIDTH} 0) scale(-1 1)`} />
        </G>
        {sites.map(({ site, x, y }) => (
          <G key={site} transform={`translate(${x} ${y})`}>
            <Marker marker={getMarker(site)} />
          </G>
        ))}
      </Svg>
      {onSelect &&
        sites.map(({ site, x, y }) => (
          <Pressable
            key={site}
            accessible={false}
            onPress={() => onSelect(site)}
            style={[
              styles.target,
              { left: x < WIDTH / 2 ? 0 : '50%', top: y - MIN_TOUCH_SIZE / 3 },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { width: WIDTH, flexShrink: 1 },
  target: { position: 'absolute', width: '50%', height: MIN_TOUCH_SIZE },
});
