import type { ChartLabel, Rectangle } from '../../charts/index.ts';
import { roundNumber } from '../../numbers/index.ts';
import { markup, type Markup } from '../layout/markup.ts';
import { COLORS, TEXT_STYLES } from '../layout/metrics.ts';
import { truncateText } from '../layout/textMetrics.ts';

export const FONT_SIZE = TEXT_STYLES.body.fontSize;
/** From the vertical centre of a line of text to its baseline. */
export const BASELINE_OFFSET = 4;

const AXIS_LABEL_GAP = 7;

interface LabelStyle {
  anchor?: 'start' | 'middle' | 'end';
  isBold?: boolean;
  color?: string;
}

export function renderLabel({ text, x, y }: ChartLabel, style: LabelStyle = {}): Markup {
  const { anchor = 'middle', isBold, color = COLORS.text } = style;
  return markup`<text x="${roundNumber(x, 1)}" y="${roundNumber(y, 1)}" text-anchor="${anchor}" font-weight="${isBold ? 700 : 400}" fill="${color}">${text}</text>`;
}

/** Renders `text` to the left of `plot`, centred on `y`. */
export function renderAxisLabel(text: string, plot: Rectangle, y: number): Markup {
  const x = plot.left - AXIS_LABEL_GAP;
  const label = { text: truncateText(text, x, TEXT_STYLES.body), x, y: y + BASELINE_OFFSET };
  return renderLabel(label, { anchor: 'end' });
}

export function renderLaneTitle(title: string, plot: Rectangle): Markup {
  const text = truncateText(title, plot.left - AXIS_LABEL_GAP, TEXT_STYLES.strong);
  return renderLabel(
    { text, x: 0, y: plot.top + TEXT_STYLES.strong.lineHeight },
    { anchor: 'start', isBold: true },
  );
}

interface StrokeStyle {
  color: string;
  width?: number;
  isDashed?: boolean;
}

export function renderStroke(path: string, { color, width = 1, isDashed }: StrokeStyle): Markup {
  return markup`<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${isDashed ? '3 3' : 'none'}" stroke-linejoin="round"/>`;
}
