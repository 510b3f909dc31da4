import { sum } from 'd3-array';

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  isBold?: boolean;
}

// Upper bounds, in em, of the advance widths in Helvetica, Arial and Roboto.
const WIDTH_CLASSES: [characters: string, widthEm: number][] = [
  [" ijlI.,:;!'|’·", 0.28],
  ['ftr()[]-', 0.35],
  ['/\\"*', 0.44],
  ['cksvxyz', 0.53],
  ['abdeghnopqu0123456789JL$?_', 0.57],
  ['ABEFKPSTVXYZ+−–=<>#&', 0.67],
  ['CDGHNOQRUw', 0.78],
  ['mMW%', 0.95],
];
const WIDTH_EM_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);
// Latin, Greek, Cyrillic, CJK and Hangul glyphs fit an em square. Emoji and some scripts do not.
const EM_SQUARE_PATTERN = /[ -\u052F\u3000-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/;
const EM_SQUARE_WIDTH_EM = 1.05;
const FALLBACK_WIDTH_EM = 1.6;
const BOLD_WIDTH_FACTOR = 1.08;

const MAX_PRESERVED_LINE_COUNT = 10;

export function estimateTextWidth(text: string, { fontSize, isBold }: TextStyle): number {
  const widthEm = sum(
    text,
    (character) =>
      WIDTH_EM_BY_CHARACTER.get(character) ??
      (EM_SQUARE_PATTERN.test(character) ? EM_SQUARE_WIDTH_EM : FALLBACK_WIDTH_EM),
  );
  return widthEm * fontSize * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** Models `overflow-wrap: break-word`: a word wider than `width` starts a line and then breaks. */
function countWrappedLines(paragraph: string, width: number, style: TextStyle): number {
  const spaceWidth = estimateTextWidth(' ', style);
  let lineCount = 1;
  let lineWidth = 0;
  const reserveWidth = (segmentWidth: number): void => {
    if (lineWidth === 0 || lineWidth + segmentWidth <= width) return;
    lineCount++;
    lineWidth = 0;
  };

  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateTextWidth(word, style);
    reserveWidth(wordWidth);
    const segmentWidths =
      wordWidth <= width
        ? [wordWidth]
        : [...word].map((character) => estimateTextWidth(character, style));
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
  if (estimateTextWidth(line, style) <= width) return line;

  let remainingWidth = width - estimateTextWidth('…', style);
  let prefix = '';
  for (const character of line) {
    remainingWidth -= estimateTextWidth(character, style);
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
