import { extent, groups, maxIndex, minIndex, pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { Rectangle } from '../charts/labels.ts';
import { createTimeScale } from '../charts/timeAxis.ts';
import { toEpochDay } from '../dates/index.ts';
import type { Profile } from '../records/index.ts';
import { fromKilograms } from './units.ts';
import type { WeightSeries } from './weightSeries.ts';

const VALUE_TICK_COUNT = 4;
// Keeps a few hundred grams from filling the whole height.
const MIN_PADDING_KG = 1.5;
const PADDING_FRACTION = 0.1;
const MAX_CONNECTED_DAYS = 21;
const MIN_DOT_SPACING = 8;

interface WeightPoint {
  day: number;
  x: number;
  y: number;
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

export function createWeightPlot(input: {
  series: WeightSeries;
  profile: Pick<Profile, 'unitSystem' | 'goalWeightKg'>;
  plot: Rectangle;
}): WeightPlot {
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
    goalY: goalWeightKg === null ? null : valueScale(toValue(goalWeightKg)),
  };
}
