import { extent, pairs, range as listNumbers } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Rectangle, TimeScale } from '../../charts/index.ts';
import { countDaysBetween } from '../../dates/index.ts';
import { formatSignedNumber, roundNumber } from '../../numbers/index.ts';
import type { UnitSystem } from '../../records/index.ts';
import { formatWeightValue, MAX_CONNECTED_DAYS, type DatedWeight } from '../../weight/index.ts';
import type { WeightSection } from '../data/weightSection.ts';
import { formatWithKilograms } from '../formatValues.ts';
import { markup, type Markup } from '../layout/markup.ts';
import { COLORS, TEXT_STYLES } from '../layout/metrics.ts';
import type { Lane } from './Lane.ts';
import {
  BASELINE_OFFSET,
  renderAxisLabel,
  renderLabel,
  renderLaneTitle,
  renderStroke,
} from './svgElements.ts';

const PADDING = { top: 25, bottom: 8 };
const GRID_STEP_PERCENT = 5;
const MIN_GRID_SPACING = 20;
const MAX_DOT_COUNT = 120;

/** Returns the multiples of 5%, or of a larger step, that enclose `percents`. Ascending. */
function listGridPercents(percents: number[], height: number): number[] {
  const [lowest = 0, highest = 0] = extent(percents);
  const minStep = ((highest - lowest) * MIN_GRID_SPACING) / height;
  const step = GRID_STEP_PERCENT * Math.max(Math.ceil(minStep / GRID_STEP_PERCENT), 1);
  // Rounding lets a weight lie slightly beyond the outermost line instead of adding a line for it.
  const lastIndex = Math.ceil(highest / step - 0.25);
  const firstIndex = Math.min(Math.floor(lowest / step + 0.25), lastIndex - 1);
  return listNumbers(firstIndex, lastIndex + 1).map((index) => index * step);
}

function renderSeries(
  entries: DatedWeight[],
  getPoint: (entry: DatedWeight) => [x: number, y: number],
): Markup {
  const paths = { solid: '', dashed: '' };
  for (const [previous, next] of pairs(entries)) {
    const kind =
      countDaysBetween(previous.date, next.date) > MAX_CONNECTED_DAYS ? 'dashed' : 'solid';
    paths[kind] += `M${getPoint(previous)}L${getPoint(next)}`;
  }
  const dots = (entries.length <= MAX_DOT_COUNT ? entries : entries.slice(-1))
    .map(getPoint)
    .map(([x, y]) => markup`<circle cx="${x}" cy="${y}" r="1.8"/>`);
  return markup`<g fill="${COLORS.primary}" stroke-linecap="round">${[
    renderStroke(paths.solid, { color: COLORS.primary, width: 1.3 }),
    renderStroke(paths.dashed, { color: COLORS.primary, isDashed: true }),
    dots,
  ]}</g>`;
}

export function createWeightLane(
  { entries, baseline }: WeightSection,
  unitSystem: UnitSystem,
): Lane | null {
  const latest = entries.at(-1);
  if (!latest) return null;
  const referenceKg = (baseline ?? latest).weightKg;
  const toPercent = ({ weightKg }: DatedWeight): number => (weightKg / referenceKg - 1) * 100;

  function formatGridLabel(percent: number): string {
    const weightKg = referenceKg * (1 + percent / 100);
    const weightText = formatWithKilograms(formatWeightValue, weightKg, unitSystem);
    if (!baseline) return weightText;
    return `${percent === 0 ? 'Baseline' : `${formatSignedNumber(percent)}%`} ${weightText}`;
  }

  const renderLane = (plot: Rectangle, { getX }: TimeScale): Markup => {
    const [top, bottom] = [plot.top + PADDING.top, plot.bottom - PADDING.bottom];
    const percents = entries.map(toPercent);
    const gridPercents = listGridPercents(percents, bottom - top);
    const [lowest = 0, highest = 0] = extent([...percents, ...gridPercents]);
    const getY = scaleLinear([lowest, highest], [bottom, top]);
    const getPoint = (entry: DatedWeight): [number, number] => [
      roundNumber(getX(entry.date), 1),
      roundNumber(getY(toPercent(entry)), 1),
    ];
    const [x, y] = getPoint(latest);
    const latestText = formatWithKilograms(formatWeightValue, latest.weightKg, unitSystem, '\n');

    return markup`${[
      renderLaneTitle(unitSystem === 'metric' ? 'Weight, kg' : 'Weight, lb (kg)', plot),
      gridPercents.map((percent) => [
        renderStroke(`M${plot.left},${getY(percent)}H${plot.right}`, {
          color: COLORS.strongRule,
          isDashed: true,
        }),
        renderAxisLabel(formatGridLabel(percent), plot, getY(percent)),
      ]),
      renderSeries(entries, getPoint),
      latestText
        .split('\n')
        .map((text, index) =>
          renderLabel(
            { text, x: x + 4, y: y + BASELINE_OFFSET + index * TEXT_STYLES.body.lineHeight },
            { anchor: 'start', isBold: index === 0 },
          ),
        ),
    ]}`;
  };
  return { minHeight: 72, maxHeight: 190, renderLane };
}
