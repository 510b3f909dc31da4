import { sum } from 'd3-array';

export interface Rectangle {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Text to draw with `text-anchor="middle"`; `y` is its baseline. */
export interface ChartLabel {
  text: string;
  x: number;
  y: number;
}

export type HorizontalBounds = Pick<Rectangle, 'left' | 'right'>;

const LABEL_MARGIN = 2;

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

/** Returns an upper estimate, because core has no text engine to measure with. */
export function estimateTextWidth(text: string, fontSize: number, isBold = false): number {
  const widthEm = sum(
    text,
    (character) =>
      WIDTH_EM_BY_CHARACTER.get(character) ??
      (EM_SQUARE_PATTERN.test(character) ? EM_SQUARE_WIDTH_EM : FALLBACK_WIDTH_EM),
  );
  return widthEm * fontSize * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** Assumes bold for every label, which also covers the app's typeface, the wider Manrope. */
export function estimateLabelWidth(text: string, fontSize: number): number {
  return estimateTextWidth(text, fontSize, true);
}

/** Returns the centre nearest to `x` at which `width` stays inside `bounds`. */
export function clampCenter(x: number, width: number, bounds: HorizontalBounds): number {
  return Math.max(Math.min(x, bounds.right - width / 2), bounds.left + width / 2);
}

export function getLabelBounds({ text, x, y }: ChartLabel, fontSize: number): Rectangle {
  const halfWidth = estimateLabelWidth(text, fontSize) / 2 + LABEL_MARGIN;
  return {
    left: x - halfWidth,
    right: x + halfWidth,
    top: y - fontSize * 0.8,
    bottom: y + fontSize * 0.2,
  };
}

export function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/**
 * Returns, for each list in order, its first candidate that overlaps no obstacle and no earlier
 * result. A list without such a candidate gives no label.
 */
export function selectLabels<Label extends ChartLabel>(
  candidateLists: readonly (readonly Label[])[],
  fontSize: number,
  obstacles: readonly Rectangle[] = [],
): Label[] {
  const occupiedAreas = [...obstacles];
  return candidateLists.flatMap((candidates) => {
    const label = candidates.find((candidate) => {
      const bounds = getLabelBounds(candidate, fontSize);
      return !occupiedAreas.some((area) => isOverlapping(area, bounds));
    });
    if (!label) return [];
    occupiedAreas.push(getLabelBounds(label, fontSize));
    return [label];
  });
}
