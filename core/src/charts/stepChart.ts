import { extent, rollup } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { isDateInRange } from '../dates/index.ts';
import type { DoseHistoryEntry } from '../doseLogging/index.ts';
import type { DoseLevel, Medication } from '../records/index.ts';
import {
  createMarkPath,
  fitDoseMarks,
  listPlottedDoses,
  type DoseMark,
  type DoseMarkKind,
} from './doseMarks.ts';
import {
  clampCenter,
  estimateLabelWidth,
  selectLabels,
  type ChartLabel,
  type HorizontalBounds,
  type Rectangle,
} from './labels.ts';
import { createLevelLabels, type LevelLabel } from './levelLabels.ts';
import {
  createAreaPath,
  createLinePath,
  listStepRuns,
  listStepSpans,
  type Step,
  type StepHistory,
} from './steps.ts';
import { createTimeScale } from './timeAxis.ts';

// Keeps a single level off the top edge.
const MAX_LOWEST_LEVEL_FRACTION = 0.7;

export interface StepChartInput extends StepHistory {
  medications: readonly Medication[];
  /** From `listDoseHistory`, over all logs: one outside `range` can match a date inside it. */
  doseHistory: readonly DoseHistoryEntry[];
  /** Contains every label. Marks on its edges extend past it by up to 5 units. */
  plot: Rectangle;
  fontSize: number;
}

export interface ProductSegment extends HorizontalBounds {
  name: string;
}

/** Paths are SVG path data, and empty when there is nothing to draw. */
export interface StepChart {
  linePath: string;
  areaPath: string;
  /** After today. Drawn dashed. */
  plannedPath: string;
  /** Before the first schedule. Drawn muted, without an area. */
  untrackedPath: string;
  marks: DoseMark[];
  /** `marks`, as one path for each kind. The `missed` circles are drawn hollow. */
  markPaths: Record<DoseMarkKind, string>;
  levelLabels: LevelLabel[];
  pauses: Rectangle[];
  /** One for each consecutive use of a product. A divider is drawn between two segments. */
  segments: ProductSegment[];
  /** The top of a divider, below the rows of product names and annotations. */
  dividerTop: number;
  /** Product names; empty when the range has one segment. */
  segmentLabels: ChartLabel[];
  /** Null unless the range continues after today. */
  todayLine: { x: number; top: number } | null;
  /** "Today", "Paused" and "Not tracked", where they fit. */
  annotations: ChartLabel[];
}

type Dose = Pick<DoseLevel, 'medicationId' | 'amountMg'>;

/** Each medication has its own scale from 0, because milligrams differ between products. */
function createAmountScale(doses: Dose[], bottom: number, top: number): (dose: Dose) => number {
  const scales = rollup(
    doses,
    (group) => {
      const [minMg = 0, maxMg = 0] = extent(group, (dose) => dose.amountMg);
      return scaleLinear([0, Math.max(maxMg, minMg / MAX_LOWEST_LEVEL_FRACTION)], [bottom, top]);
    },
    (dose) => dose.medicationId,
  );
  return ({ medicationId, amountMg }) => scales.get(medicationId)?.(amountMg) ?? bottom;
}

/** Centres each text on its bounds. Of two labels that collide, the earlier one remains. */
function createLabelRow(
  items: (HorizontalBounds & { name: string })[],
  y: number,
  { plot, fontSize }: StepChartInput,
): ChartLabel[] {
  const candidateLists = items.map(({ name, left, right }) => {
    const width = estimateLabelWidth(name, fontSize);
    const x = clampCenter((left + right) / 2, width, plot);
    return width <= plot.right - plot.left ? [{ text: name, x, y }] : [];
  });
  return selectLabels(candidateLists, fontSize);
}

function listSegments(steps: Step[], medications: readonly Medication[]): ProductSegment[] {
  return listStepRuns(steps, (step) => step.level.medicationId).map(({ key, left, right }) => ({
    name: medications.find(({ id }) => id === key)?.name ?? '',
    left,
    right,
  }));
}

function createMarkPaths(marks: DoseMark[]): StepChart['markPaths'] {
  const paths = { on_time: '', late: '', missed: '', unscheduled: '' };
  for (const mark of marks) paths[mark.kind] += createMarkPath(mark);
  return paths;
}

/** Returns the geometry of the dose chart, aligned with `createTimeAxis` for one range and plot. */
export function createStepChart(input: StepChartInput): StepChart {
  const { range, plot, fontSize, today } = input;
  const { getX, getDayX } = createTimeScale(range, plot);
  const spans = listStepSpans(input);
  const doses = listPlottedDoses(input);
  const levels = spans.map((span) => span.level);

  // From the top: product names, annotations, the highest level's label, the highest level.
  const rowHeight = fontSize * 1.4;
  const hasSwitch = levels.some((level) => level.medicationId !== levels[0]?.medicationId);
  const bandTop = plot.top + rowHeight * (hasSwitch ? 2 : 1);
  const getY = createAmountScale([...levels, ...doses], plot.bottom, bandTop + fontSize + 7);

  const steps = spans.map(({ level, kind, startDay, endDay }): Step => {
    return { level, kind, left: getDayX(startDay), right: getDayX(endDay), y: getY(level) };
  });
  const marks = fitDoseMarks(
    doses.map((dose) => ({ kind: dose.kind, x: getX(dose.date), y: getY(dose) })),
  );
  const segments = listSegments(steps, input.medications);
  const runs = listStepRuns(steps, (step) => step.kind);
  const pauseRuns = runs.filter((run) => run.key === 'paused');
  const todayXs = isDateInRange(today, range) && today < range.endDate ? [getX(today)] : [];
  const ruleXs = [...todayXs, ...segments.slice(1).map((segment) => segment.left)];
  const annotatedBounds = [
    ...todayXs.map((x) => ({ name: 'Today', left: x, right: x })),
    ...pauseRuns.map((run) => ({ ...run, name: 'Paused' })),
    ...runs
      .filter((run) => run.key === 'untracked' && run.right > run.left)
      .map((run) => ({ ...run, name: 'Not tracked' })),
  ];

  return {
    linePath: createLinePath(steps, 'tracked'),
    areaPath: createAreaPath(steps, plot.bottom),
    plannedPath: createLinePath(steps, 'planned'),
    untrackedPath: createLinePath(steps, 'untracked'),
    marks,
    markPaths: createMarkPaths(marks),
    levelLabels: createLevelLabels({ steps, marks, ruleXs, plot, fontSize, today }),
    pauses: pauseRuns.map(({ left, right }) => ({ ...plot, left, right, top: bandTop })),
    segments,
    dividerTop: bandTop,
    segmentLabels: hasSwitch ? createLabelRow(segments, plot.top + fontSize, input) : [],
    todayLine: todayXs[0] === undefined ? null : { x: todayXs[0], top: bandTop },
    annotations: createLabelRow(annotatedBounds, bandTop - fontSize * 0.4, input),
  };
}
