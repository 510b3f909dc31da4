import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { toEpochDay, type DateRange } from '../dates/index.ts';
import type { LevelSample } from '../escalation/index.ts';
import type { Rectangle } from './labels.ts';
import { createTimeScale } from './timeAxis.ts';

const GRID_LINE_COUNT = 3;
// Keeps the labels short in the minutes after a first dose.
const MIN_AXIS_MG = 0.1;

export interface LevelCurve {
  linePath: string;
  areaPath: string;
  gridLines: { text: string; y: number }[];
  /** The y of the last sample, which is at `plot.right`. */
  endY: number;
}

/** Returns the geometry of the estimated level, whose last sample is on `range.endDate`. */
export function createLevelCurve(input: {
  samples: readonly LevelSample[];
  range: DateRange;
  plot: Rectangle;
  fontSize: number;
}): LevelCurve {
  const { samples, range, plot, fontSize } = input;
  const { getDayX } = createTimeScale(range, plot);
  const endDay = toEpochDay(range.endDate);
  const maxMg = Math.max(max(samples, (sample) => sample.amountMg) ?? 0, MIN_AXIS_MG);
  const getY = scaleLinear([0, maxMg], [plot.bottom, plot.top + fontSize]).nice(GRID_LINE_COUNT);
  const createArea = area<LevelSample>()
    .x((sample) => getDayX(endDay + sample.dayOffset))
    .y0(plot.bottom)
    .y1((sample) => getY(sample.amountMg));
  return {
    linePath: createArea.lineY1()(samples) ?? '',
    areaPath: createArea(samples) ?? '',
    gridLines: getY
      .ticks(GRID_LINE_COUNT)
      .map((amountMg) => ({ text: String(amountMg), y: getY(amountMg) })),
    endY: getY(samples.at(-1)?.amountMg ?? 0),
  };
}
