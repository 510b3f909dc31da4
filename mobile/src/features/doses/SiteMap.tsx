import { INJECTION_SITE_LABELS, type InjectionSite } from '@evenstep/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Caption,
  Column,
  RADIUS,
  Row,
  SPACING,
  Touchable,
  useColors,
} from '../../design/index.ts';
import { BodyFigure, type SiteMarker } from './BodyFigure.tsx';

const LEFT_SITES = ['arm_left', 'abdomen_left', 'thigh_left'] as const;
const RIGHT_SITES = ['arm_right', 'abdomen_right', 'thigh_right'] as const;

// Above this text scale the tiles need the figure's width.
const MAX_FONT_SCALE_WITH_FIGURE = 1.35;

interface SiteMapProps {
  getMarker: (site: InjectionSite) => SiteMarker;
  /** The lines under a site's name. */
  getCaptions: (site: InjectionSite) => string[];
  /** Omit it for a read-only map. */
  onSelect?: (site: InjectionSite) => void;
}

function SiteTile({
  site,
  getMarker,
  getCaptions,
  onSelect,
}: SiteMapProps & { site: InjectionSite }): ReactNode {
  const colors = useColors();
  const isSelected = getMarker(site) === 'selected';
  const unselectedCaptionColor = getMarker(site) === 'recent' ? 'warning' : 'mutedText';
  const label = [INJECTION_SITE_LABELS[site], ...getCaptions(site)].join(', ');
  const style = [
    styles.tile,
    isSelected
      ? { backgroundColor: colors.primary, borderColor: colors.primary }
      : { borderColor: colors.border },
  ];
  const content = (
    <>
      <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {INJECTION_SITE_LABELS[site]}
      </AppText>
      {getCaptions(site).map((caption) => (
        <Caption key={caption} color={isSelected ? 'onPrimary' : unselectedCaptionColor}>
          {caption}
        </Caption>
      ))}
    </>
  );

  if (!onSelect)
    return (
      <View accessible aria-label={label} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(site)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export function SiteMap(props: SiteMapProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" align="flex-start">
      <Column grow style={styles.tiles}>
        {LEFT_SITES.map((site) => (
          <SiteTile key={site} site={site} {...props} />
        ))}
      </Column>
      {fontScale <= MAX_FONT_SCALE_WITH_FIGURE && (
        <BodyFigure getMarker={props.getMarker} onSelect={props.onSelect} />
      )}
      <Column grow style={styles.tiles}>
        {RIGHT_SITES.map((site) => (
          <SiteTile key={site} site={site} {...props} />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingTop: SPACING.md },
  tile: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: 2,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
  },
});
