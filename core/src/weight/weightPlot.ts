import { extent, groups, maxIndex, minIndex, pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import {
  estimateTextWidth,
  selectLabels,
  type ChartLabel,
  type Rectangle,
} from '../charts/labels.ts';
import { createTimeScale } from '../charts/timeAxis.ts';
import { toEpochDay } from '../dates/index.ts';
import type { Profile } from '../records/index.ts';
import { formatWeight } from './formatWeight.ts';
import { fromKilograms } from './units.ts';
import type { WeightSeries } from './weightSeries.ts';

const VALUE_TICK_COUNT = 4;
// Keeps a few hundred grams from filling the whole height.
const MIN_PADDING_KG = 1.5;
const PADDING_FRACTION = 0.1;
export const MAX_CONNECTED_DAYS = 21;
const MIN_DOT_SPACING = 8;

interface WeightPoint {
  day: number;
  x: number;
  y: number;
}

interface WeightPlotInput {
  series: WeightSeries;
  profile: Pick<Profile, 'unitSystem' | 'goalWeightKg'>;
  plot: Rectangle;
  fontSize: number;
}

/** Paths are SVG path data. */
export interface WeightPlot {
  linePath: string;
  /** Joins weights that are more than `MAX_CONNECTED_DAYS` apart. Drawn dotted. */
  gapPath: string;
  areaPath: string;
  /** Every weight where there is room; otherwise the ends of each connected run. */
  dots: WeightPoint[];
  valueTicks: { label: string; y: number }[];
  goalY: number | null;
  /** Null when the weight line leaves no room for it. */
  goalLabel: ChartLabel | null;
}

const createLinePath = line<WeightPoint>(
  (point) => point.x,
  (point) => point.y,
).digits(1);

function splitAtGaps(points: WeightPoint[]): WeightPoint[][] {
  const runs: WeightPoint[][] = [];
  let previousDay = -Infinity;
  for (const point of points) {
    if (point.day - previousDay > MAX_CONNECTED_DAYS) runs.push([]);
    runs.at(-1)?.push(point);
    previousDay = point.day;
  }
  return runs;
}

/** Keeps the ends of `run` and the extremes of each pixel column, which bounds the path's size. */
function downsampleRun(run: WeightPoint[]): WeightPoint[] {
  return groups(run, ({ x }) => Math.round(x)).flatMap(([, column]) => {
    const extremeIndexes = [minIndex(column, ({ y }) => y), maxIndex(column, ({ y }) => y)];
    return column.filter(
      (point, index) => extremeIndexes.includes(index) || isEndpoint(point, run),
    );
  });
}

function isEndpoint(point: WeightPoint, run: WeightPoint[]): boolean {
  return point === run[0] || point === run.at(-1);
}

/** Tries the left end of the goal line and then its right end, above and then below. */
function createGoalLabel(
  goalY: number,
  points: WeightPoint[],
  { profile, plot, fontSize }: WeightPlotInput,
): ChartLabel | null {
  if (profile.goalWeightKg === null) return null;
  const text = `Goal ${formatWeight(profile.goalWeightKg, profile.unitSystem)}`;
  const inset = (estimateTextWidth(text, fontSize) + fontSize) / 2;
  const candidates = [plot.left + inset, plot.right - inset].flatMap((x) =>
    [goalY - fontSize / 2, goalY + fontSize].map((y) => ({ text, x, y })),
  );
  const segmentAreas = pairs(points, (first, second) => ({
    left: first.x,
    right: second.x,
    top: Math.min(first.y, second.y),
    bottom: Math.max(first.y, second.y),
  }));
  return selectLabels([candidates], fontSize, segmentAreas)[0] ?? null;
}

export function createWeightPlot(input: WeightPlotInput): WeightPlot {
  const { series, plot } = input;
  const { unitSystem, goalWeightKg } = input.profile;
  const toValue = (weightKg: number): number => fromKilograms(weightKg, unitSystem);

  const weightsKg = series.weights.map(({ weightKg }) => weightKg).concat(goalWeightKg ?? []);
  const [minKg = 0, maxKg = 0] = extent(weightsKg);
  const paddingKg = Math.max((maxKg - minKg) * PADDING_FRACTION, MIN_PADDING_KG);
  const valueScale = scaleLinear([minKg - paddingKg, maxKg + paddingKg].map(toValue), [
    plot.bottom,
    plot.top,
  ]);
  const timeScale = createTimeScale(series.range, plot);

  const points = series.weights.map(({ date, weightKg }) => {
    const day = toEpochDay(date);
    return { day, x: timeScale.getDayX(day), y: valueScale(toValue(weightKg)) };
  });
  const runs = splitAtGaps(points).map(downsampleRun);
  const gaps = pairs(runs, (previous, next) => [...previous.slice(-1), ...next.slice(0, 1)]);
  const goalY = goalWeightKg === null ? null : valueScale(toValue(goalWeightKg));
  const hasRoomForDots = points.length * MIN_DOT_SPACING <= plot.right - plot.left;
  const createAreaPath = area<WeightPoint>(
    ({ x }) => x,
    plot.bottom,
    ({ y }) => y,
  ).digits(1);

  return {
    linePath: runs.map((run) => createLinePath(run)).join(''),
    gapPath: gaps.map((gap) => createLinePath(gap)).join(''),
    areaPath: createAreaPath(runs.flat()) ?? '',
    dots: runs.flatMap((run) => run.filter((point) => hasRoomForDots || isEndpoint(point, run))),
    valueTicks: valueScale
      .ticks(VALUE_TICK_COUNT)
      .map((value) => ({ label: String(value), y: valueScale(value) })),
    goalY,
    goalLabel: goalY === null ? null : createGoalLabel(goalY, runs.flat(), input),
  };
}
