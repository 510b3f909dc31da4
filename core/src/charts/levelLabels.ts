import { groups, sort, sum } from 'd3-array';
import type { LocalDate } from '../dates/index.ts';
import { formatDose } from '../numbers/index.ts';
import type { DoseLevel } from '../records/index.ts';
import { MAX_MARK_RADIUS, type DoseMark } from './doseMarks.ts';
import {
  clampCenter,
  estimateLabelWidth,
  selectLabels,
  type ChartLabel,
  type Rectangle,
} from './labels.ts';
import type { Step } from './steps.ts';

const RISER_CLEARANCE = 3;

export interface LevelLabel extends ChartLabel {
  isPlanned: boolean;
}

interface LevelLabelInput {
  steps: readonly Step[];
  marks: readonly DoseMark[];
  /** The x of each vertical line across the plot. */
  ruleXs: readonly number[];
  plot: Rectangle;
  fontSize: number;
  today: LocalDate;
}

function listObstacles({ steps, marks, ruleXs, plot }: LevelLabelInput): Rectangle[] {
  const stepAreas = steps.flatMap(({ kind, left, right, y }, index): Rectangle[] => {
    if (kind === 'paused') return [{ ...plot, left, right }];
    const previousY = steps[index - 1]?.y ?? y;
    return [
      { left, right, top: y - 1, bottom: y + 1 },
      { left, right: left, top: Math.min(y, previousY), bottom: Math.max(y, previousY) },
    ];
  });
  const markAreas = marks.map(({ x, y, radius }) => ({
    left: x - radius,
    right: x + radius,
    top: y - radius,
    bottom: y + radius,
  }));
  return [...stepAreas, ...ruleXs.map((x) => ({ ...plot, left: x, right: x })), ...markAreas];
}

/** In order of preference: above the line, with the unit, on the widest step, centred. */
function listCandidates(
  level: DoseLevel,
  steps: Step[],
  { plot, fontSize, today }: LevelLabelInput,
): LevelLabel[] {
  const clearance = MAX_MARK_RADIUS + 2;
  const widestSteps = sort(steps, ({ left, right }) => left - right);
  const candidates: LevelLabel[] = [];
  for (const offsetY of [-clearance - fontSize * 0.2, clearance + fontSize * 0.8]) {
    for (const text of [formatDose(level.amountMg), String(level.amountMg)]) {
      const width = estimateLabelWidth(text, fontSize);
      const inset = width / 2 + RISER_CLEARANCE;
      for (const { left, right, y } of widestSteps) {
        for (const x of [(left + right) / 2, right - inset, left + inset]) {
          const isPlanned = level.startDate > today;
          candidates.push({ text, x: clampCenter(x, width, plot), y: y + offsetY, isPlanned });
        }
      }
    }
  }
  return candidates.filter(({ y }) => y + fontSize * 0.2 < plot.bottom);
}

/** Labels the current level first and then the longest ones, for as long as there is room. */
export function createLevelLabels(input: LevelLabelInput): LevelLabel[] {
  const steps = input.steps.filter((step) => step.kind !== 'paused');
  const currentLevel = steps.findLast(({ level }) => level.startDate <= input.today)?.level;
  const candidateLists = sort(
    groups(steps, (step) => step.level),
    ([level, levelSteps]) =>
      level === currentLevel ? -Infinity : sum(levelSteps, ({ left, right }) => left - right),
  ).map(([level, levelSteps]) => listCandidates(level, levelSteps, input));
  return sort(selectLabels(candidateLists, input.fontSize, listObstacles(input)), ({ x }) => x);
}
