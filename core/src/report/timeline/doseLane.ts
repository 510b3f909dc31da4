import { range as listNumbers } from 'd3-array';
import { createStepChart, type DoseMarkKind, type Rectangle } from '../../charts/index.ts';
import type { DateRange } from '../../dates/index.ts';
import { hasMedicationSwitch, type DoseSection } from '../data/doseSection.ts';
import { markup, type Markup } from '../layout/markup.ts';
import { COLORS, TEXT_STYLES } from '../layout/metrics.ts';
import { truncateText } from '../layout/textMetrics.ts';
import type { Lane } from './Lane.ts';
import { FONT_SIZE, renderLabel, renderLaneTitle, renderStroke } from './svgElements.ts';

/** In drawing order, so that an exception is never covered by an on-time mark. */
export const DOSE_MARK_KINDS: DoseMarkKind[] = ['on_time', 'late', 'unscheduled', 'missed'];

const MARK_COLORS: Record<DoseMarkKind, { fill: string; stroke: string }> = {
  on_time: { fill: COLORS.primary, stroke: 'none' },
  late: { fill: COLORS.warning, stroke: 'none' },
  unscheduled: { fill: COLORS.text, stroke: 'none' },
  missed: { fill: 'white', stroke: COLORS.warning },
};

const HATCH_SPACING = 6;
const MAX_NAME_WIDTH = 110;
const LABEL_ROWS_HEIGHT = 3 * FONT_SIZE;

export function renderDoseMarks(kind: DoseMarkKind, path: string): Markup {
  const { fill, stroke } = MARK_COLORS[kind];
  return markup`<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="1.3"/>`;
}

/** Draws separate lines, because a print engine can rasterize an SVG pattern. */
function renderHatching({ left, right, top, bottom }: Rectangle): Markup {
  // Each line is the part of `x + y = intercept` that is inside the rectangle.
  const lines = listNumbers(left + top, right + bottom, HATCH_SPACING).map((intercept) => {
    const startX = Math.max(left, intercept - bottom);
    const endX = Math.min(right, intercept - top);
    return `M${startX},${intercept - startX}L${endX},${intercept - endX}`;
  });
  return renderStroke(lines.join(''), { color: COLORS.strongRule, width: 0.7 });
}

function renderDoseLane(doses: DoseSection, range: DateRange, plot: Rectangle): Markup {
  const chart = createStepChart({
    medications: doses.medications.map((medication) => ({
      ...medication,
      name: truncateText(medication.name, MAX_NAME_WIDTH, TEXT_STYLES.strong),
    })),
    levels: doses.periods.map((period) => period.level),
    schedules: doses.schedules,
    doseHistory: doses.history,
    today: range.endDate,
    range,
    plot,
    fontSize: FONT_SIZE,
  });
  const [firstSegment, ...laterSegments] = chart.segments;
  const dividers = laterSegments.map(
    ({ left }) => `M${left},${plot.top + LABEL_ROWS_HEIGHT}V${plot.bottom}`,
  );

  return markup`${[
    renderLaneTitle((laterSegments.length === 0 && firstSegment?.name) || 'Dose', plot),
    markup`<path d="${chart.areaPath}" fill="${COLORS.softPrimary}"/>`,
    chart.pauses.map(renderHatching),
    renderStroke(dividers.join(''), { color: COLORS.mutedText }),
    renderStroke(`M${plot.left},${plot.bottom}H${plot.right}`, { color: COLORS.strongRule }),
    renderStroke(chart.untrackedPath, { color: COLORS.strongRule, width: 1.6 }),
    renderStroke(chart.linePath, { color: COLORS.primary, width: 1.6 }),
    DOSE_MARK_KINDS.map((kind) => renderDoseMarks(kind, chart.markPaths[kind])),
    [...chart.levelLabels, ...chart.segmentLabels].map((label) =>
      renderLabel(label, { isBold: true }),
    ),
    chart.annotations.map((label) => renderLabel(label, { color: COLORS.mutedText })),
  ]}`;
}

export function createDoseLane(doses: DoseSection, range: DateRange): Lane | null {
  if (doses.periods.length === 0 && doses.history.length === 0) return null;
  return {
    minHeight: hasMedicationSwitch(doses) ? 74 : 60,
    maxHeight: 125,
    renderLane: (plot) => renderDoseLane(doses, range, plot),
  };
}
