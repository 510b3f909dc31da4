import { sum } from 'd3-array';
import { createMarkPath, createTimeAxis, DOSE_MARK_LABELS } from '../../charts/index.ts';
import { countDaysInRange, type DateRange } from '../../dates/index.ts';
import type { Report } from '../data/buildReport.ts';
import { renderHeading, stackBlocks } from '../layout/blocks.ts';
import { markup, type Markup } from '../layout/markup.ts';
import { COLORS, HEADING_HEIGHT, type Block, type Size } from '../layout/metrics.ts';
import { createDoseLane, DOSE_MARK_KINDS, renderDoseMarks } from './doseLane.ts';
import type { Lane } from './Lane.ts';
import { FONT_SIZE, renderLabel, renderStroke } from './svgElements.ts';
import { createSymptomLanes } from './symptomLanes.ts';
import { getTimelineRange } from './timelineRange.ts';
import { createWeightLane } from './weightLane.ts';

// A weight label in pounds also has its kilograms.
const AXIS_LABEL_WIDTHS = { metric: 118, imperial: 132 };
const LATEST_WEIGHT_LABEL_WIDTHS = { metric: 34, imperial: 41 };
const AXIS_HEIGHT = 17;

function listLanes(report: Report, range: DateRange, symptomLaneLimit: number): Lane[] {
  const { weight, doses, symptoms } = report;
  return [
    weight && createWeightLane(weight, report.unitSystem),
    doses && createDoseLane(doses, range),
    ...(symptoms ? createSymptomLanes(symptoms, symptomLaneLimit) : []),
  ].filter((lane) => lane !== null);
}

function renderLegend({ doses, symptoms }: Report): Markup {
  const statuses = new Set(doses?.history.map(({ status }) => status));
  const labels = { ...DOSE_MARK_LABELS, late: 'Over 2 days late' };
  // A log before the first schedule has the mark of an unscheduled one.
  if (statuses.has('untracked')) {
    labels.unscheduled = statuses.has('unscheduled')
      ? 'Unscheduled or before tracking'
      : 'Before tracking';
    statuses.add('unscheduled');
  }
  const items = DOSE_MARK_KINDS.filter((kind) => statuses.has(kind)).map((kind) => {
    const mark = renderDoseMarks(kind, createMarkPath({ kind, x: 5, y: 5, radius: 3.3 }));
    return markup`<svg class="symbol" viewBox="0 0 10 10" width="10" height="10">${mark}</svg>${labels[kind]}`;
  });
  if (symptoms?.entries.length) items.push(markup`Bar height: severity 1–5`);
  return markup`${items.map((item) => markup`<span class="legend">${item}</span> `)}`;
}

/** `growthFraction` is 0 for each lane's minimum height and 1 for its maximum. */
function renderChart(
  { unitSystem }: Report,
  range: DateRange,
  lanes: Lane[],
  width: number,
  growthFraction: number,
): Block {
  const bounds = {
    left: AXIS_LABEL_WIDTHS[unitSystem],
    right: width - LATEST_WEIGHT_LABEL_WIDTHS[unitSystem],
  };
  const axis = createTimeAxis({ range, plot: bounds, fontSize: FONT_SIZE, includesYear: true });
  const timeScale = { ...axis, dayWidth: (bounds.right - bounds.left) / countDaysInRange(range) };

  let bottom = 0;
  const laneElements = lanes.map(({ minHeight, maxHeight, renderLane }) => {
    const top = bottom;
    bottom += Math.floor(minHeight + (maxHeight - minHeight) * growthFraction);
    return renderLane({ ...bounds, top, bottom }, timeScale);
  });
  const elements = [
    renderStroke(axis.ticks.map(({ x }) => `M${x},${FONT_SIZE}V${bottom}`).join(''), {
      color: COLORS.rule,
      width: 0.6,
    }),
    laneElements,
    renderStroke(`M${bounds.left},${bottom}H${bounds.right}`, { color: COLORS.strongRule }),
    axis.ticks.map(({ label, labelX }) =>
      renderLabel({ text: label, x: labelX, y: bottom + FONT_SIZE + 3 }),
    ),
  ];
  const height = bottom + AXIS_HEIGHT;
  return {
    content: markup`<svg class="timeline" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}" role="img" aria-label="Timeline. The tables list its values.">${elements}</svg>`,
    height,
  };
}

/** Returns a block of at most `size.height`, or a taller one when the lanes need more. */
export function renderTimeline(report: Report, size: Size, symptomLaneLimit: number): Block | null {
  const range = getTimelineRange(report);
  const lanes = listLanes(report, range, symptomLaneLimit);
  if (lanes.length === 0) return null;

  const minHeight = HEADING_HEIGHT + AXIS_HEIGHT + sum(lanes, (lane) => lane.minHeight);
  const maxGrowth = sum(lanes, (lane) => lane.maxHeight - lane.minHeight);
  const growthFraction = Math.min(Math.max((size.height - minHeight) / maxGrowth, 0), 1);
  return stackBlocks([
    renderHeading('Timeline', renderLegend(report)),
    renderChart(report, range, lanes, size.width, growthFraction),
  ]);
}
