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

// Both widths are multiplied by the font scale.
const MIN_TILE_WIDTH = 91;
const MIN_WINDOW_WIDTH_WITH_FIGURE = 300;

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

/** The figure shrinks to the width that the tiles leave, and is omitted for large text. */
export function SiteMap(props: SiteMapProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasFigure = width >= MIN_WINDOW_WIDTH_WITH_FIGURE * fontScale;

  function renderTiles(sites: readonly InjectionSite[]): ReactNode {
    return (
      <Column
        grow={!hasFigure}
        style={hasFigure && { flexGrow: 1, width: MIN_TILE_WIDTH * fontScale }}
      >
        {sites.map((site) => (
          <SiteTile key={site} site={site} {...props} />
        ))}
      </Column>
    );
  }

  return (
    <Row gap="xs" align="flex-start">
      {renderTiles(LEFT_SITES)}
      {hasFigure && <BodyFigure getMarker={props.getMarker} onSelect={props.onSelect} />}
      {renderTiles(RIGHT_SITES)}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    // Fits three lines, so that the rows of both columns stay aligned.
    minHeight: 72,
    justifyContent: 'center',
    padding: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
  },
});
