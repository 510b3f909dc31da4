import { markup, type Markup } from '../layout/markup.ts';
import {
  BORDER_WIDTH,
  CARD_PADDING,
  CELL_PADDING,
  COLORS,
  GAP,
  HEADING_HEIGHT,
  TEXT_STYLES,
} from '../layout/metrics.ts';
import type { TextStyle } from '../layout/textMetrics.ts';
import { PAGE_MARGIN_PT, PAPER_SIZES, type PaperName } from '../paper.ts';

const PREVIEW_GUTTER = 16;
const CSS_PIXELS_PER_POINT = 4 / 3;

/** Returns the viewport width at which the in-app preview shows a whole sheet. */
export function getPreviewWidth(paperName: PaperName): number {
  return Math.ceil(PAPER_SIZES[paperName].widthPt * CSS_PIXELS_PER_POINT) + 2 * PREVIEW_GUTTER;
}

/** WebKit shrinks a wider document to fit the paper, which gives it the scale of Chromium. */
function getMinPrintWidth(paperName: PaperName): number {
  return Math.floor((PAPER_SIZES[paperName].widthPt - 2 * PAGE_MARGIN_PT) * CSS_PIXELS_PER_POINT);
}

function renderTextClass([className, style]: [string, TextStyle]): Markup {
  return markup`.${className} { font-size: ${style.fontSize}px; line-height: ${style.lineHeight}px; font-weight: ${style.isBold ? 700 : 400}; }`;
}

export function renderStyleSheet(paperName: PaperName, hasCssMargins: boolean): Markup {
  const { widthPt, heightPt } = PAPER_SIZES[paperName];
  return markup`<style>
${hasCssMargins && markup`@page { margin: ${PAGE_MARGIN_PT}pt; }`}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { min-width: ${getMinPrintWidth(paperName)}px; font-family: Helvetica, Arial, Roboto, sans-serif; font-variant-ligatures: none; color: ${COLORS.text}; overflow-wrap: break-word; }
${Object.entries(TEXT_STYLES).map(renderTextClass)}
p, td, th { white-space: pre-line; }
h2 { font: inherit; font-weight: 700; letter-spacing: 0.03em; text-transform: uppercase; color: ${COLORS.primary}; }
th, .muted, tr + tr { color: ${COLORS.mutedText}; }
.page + .page { break-before: page; page-break-before: always; }
.spread, .heading { display: flex; justify-content: space-between; white-space: nowrap; }
.heading { align-items: flex-end; height: ${HEADING_HEIGHT}px; padding-bottom: 2px; }
header { padding-bottom: ${GAP - 2}px; border-bottom: 2px solid ${COLORS.primary}; }
header .prose { line-height: 1; }
footer { margin-top: ${GAP}px; padding-top: ${GAP / 2}px; border-top: ${BORDER_WIDTH}px solid ${COLORS.strongRule}; }
.columns { display: flex; justify-content: space-between; }
.cards { padding-top: ${GAP}px; }
.card { padding: ${CARD_PADDING.vertical}px ${CARD_PADDING.horizontal}px; border: ${BORDER_WIDTH}px solid ${COLORS.strongRule}; border-radius: 6px; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
thead, tbody { border-bottom: ${BORDER_WIDTH}px solid ${COLORS.rule}; }
td, th { padding: ${CELL_PADDING.vertical}px ${CELL_PADDING.right}px ${CELL_PADDING.vertical}px 0; text-align: left; vertical-align: top; }
th { font-weight: 400; vertical-align: bottom; }
.centered { text-align: center; }
.timeline { display: block; width: 100%; height: auto; }
.legend { margin-left: ${GAP}px; }
.symbol { margin: 0 3px -1px 0; }
@media screen {
  html { background: ${COLORS.rule}; }
  .page { width: ${widthPt}pt; min-height: ${heightPt}pt; margin: ${PREVIEW_GUTTER}px auto; padding: ${PAGE_MARGIN_PT}pt; background: white; }
}
</style>`;
}
