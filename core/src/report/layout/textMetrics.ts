import { sum } from 'd3-array';
import { estimateTextWidth } from '../../charts/index.ts';

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  isBold?: boolean;
}

const MAX_PRESERVED_LINE_COUNT = 10;

export function estimateStyledWidth(text: string, { fontSize, isBold }: TextStyle): number {
  return estimateTextWidth(text, fontSize, isBold);
}

/** Models `overflow-wrap: break-word`: a word wider than `width` starts a line and then breaks. */
function countWrappedLines(paragraph: string, width: number, style: TextStyle): number {
  const spaceWidth = estimateStyledWidth(' ', style);
  let lineCount = 1;
  let lineWidth = 0;
  const reserveWidth = (segmentWidth: number): void => {
    if (lineWidth === 0 || lineWidth + segmentWidth <= width) return;
    lineCount++;
    lineWidth = 0;
  };

  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateStyledWidth(word, style);
    reserveWidth(wordWidth);
    const segmentWidths =
      wordWidth <= width
        ? [wordWidth]
        : [...word].map((character) => estimateStyledWidth(character, style));
    for (const segmentWidth of segmentWidths) {
      reserveWidth(segmentWidth);
      lineWidth += segmentWidth;
    }
    lineWidth += spaceWidth;
  }
  return lineCount;
}

/** Returns an upper bound of the height of `text` when it wraps at `width`. */
export function estimateTextHeight(text: string, width: number, style: TextStyle): number {
  return sum(text.split('\n'), (line) => countWrappedLines(line, width, style)) * style.lineHeight;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Returns one line that fits `width`. It ends in an ellipsis if `text` is wider. */
export function truncateText(text: string, width: number, style: TextStyle): string {
  const line = collapseWhitespace(text);
  if (estimateStyledWidth(line, style) <= width) return line;

  let remainingWidth = width - estimateStyledWidth('…', style);
  let prefix = '';
  for (const character of line) {
    remainingWidth -= estimateStyledWidth(character, style);
    if (remainingWidth < 0) break;
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}

/** Drops blank lines, and joins the lines of a very long list so that any note fits on a page. */
export function compactLineBreaks(text: string): string {
  const lines = text
    .split(/[\n\v\f\r\u0085\u2028\u2029]/)
    .map((line) => line.trim())
    .filter(Boolean);
  return lines.join(lines.length > MAX_PRESERVED_LINE_COUNT ? ' / ' : '\n');
}
