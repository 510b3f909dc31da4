import { PAGE_MARGIN_PT, PAPER_SIZES, type PaperName } from '../paper.ts';
import type { Markup } from './markup.ts';
import type { TextStyle } from './textMetrics.ts';

// Lengths are CSS pixels. The style sheet and the height estimates both read these values.

export const TEXT_STYLES = {
  /** 8.25 pt in Chromium, and the smallest text of the report. */
  body: { fontSize: 11, lineHeight: 14 },
  strong: { fontSize: 11, lineHeight: 14, isBold: true },
  prose: { fontSize: 11.5, lineHeight: 15 },
  name: { fontSize: 15, lineHeight: 26, isBold: true },
  headline: { fontSize: 18, lineHeight: 24, isBold: true },
  title: { fontSize: 21, lineHeight: 26, isBold: true },
} satisfies Record<string, TextStyle>;

export const COLORS = {
  text: '#111111',
  mutedText: '#444444',
  primary: '#0F766E',
  softPrimary: '#E4F1EF',
  warning: '#B45309',
  rule: '#D8DCDD',
  strongRule: '#9AA3A5',
};

export const HEADING_HEIGHT = 26;
export const CELL_PADDING = { vertical: 2, right: 4 };
export const CARD_PADDING = { vertical: 6, horizontal: 9 };
export const BORDER_WIDTH = 1;
export const GAP = 8;

// The style sheet sets 1.33 px to the point. Filling pages for WebKit's minimum leaves a reserve.
const WEBKIT_PIXELS_PER_POINT = 1.25;
const PAGE_HEIGHT_RESERVE = 12;

export interface Size {
  width: number;
  height: number;
}

/** Markup with an upper bound of its rendered height. */
export interface Block {
  content: Markup;
  height: number;
}

export function getContentSize(paperName: PaperName): Size {
  const { widthPt, heightPt } = PAPER_SIZES[paperName];
  const toPixels = (lengthPt: number): number =>
    Math.floor((lengthPt - 2 * PAGE_MARGIN_PT) * WEBKIT_PIXELS_PER_POINT);
  return { width: toPixels(widthPt), height: toPixels(heightPt) - PAGE_HEIGHT_RESERVE };
}
