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

const NARROW_CHARACTERS = " .,:'’iIjl";
const WIDE_CHARACTERS = 'mMwW%';
const LABEL_MARGIN = 2;

/** Returns an upper estimate for a bold sans-serif font, since SVG text cannot be measured here. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    if (NARROW_CHARACTERS.includes(character)) widthEm += 0.3;
    else widthEm += WIDE_CHARACTERS.includes(character) ? 0.9 : 0.62;
  }
  return widthEm * fontSize;
}

/** Returns the centre nearest to `x` at which `width` stays inside `bounds`. */
export function clampCenter(x: number, width: number, bounds: HorizontalBounds): number {
  return Math.max(Math.min(x, bounds.right - width / 2), bounds.left + width / 2);
}

export function getLabelBounds({ text, x, y }: ChartLabel, fontSize: number): Rectangle {
  const halfWidth = estimateTextWidth(text, fontSize) / 2 + LABEL_MARGIN;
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
