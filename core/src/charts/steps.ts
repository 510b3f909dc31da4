import { bisectRight, min, sort } from 'd3-array';
import { toEpochDay, type DateRange, type LocalDate } from '../dates/index.ts';
import { listEffectiveLevels, listPauses } from '../doses/index.ts';
import type { DoseLevel, DoseSchedule } from '../records/index.ts';

export type StepKind = 'tracked' | 'untracked' | 'planned' | 'paused';

/** Epoch days in which neither the level nor the kind changes. The next span starts at `endDay`. */
interface StepSpan {
  level: DoseLevel;
  kind: StepKind;
  startDay: number;
  endDay: number;
}

export interface Step extends Pick<StepSpan, 'level' | 'kind'> {
  left: number;
  right: number;
  y: number;
}

export interface StepHistory {
  levels: readonly DoseLevel[];
  schedules: readonly DoseSchedule[];
  today: LocalDate;
  range: DateRange;
}

/** Splits `range` at each level, pause, the first schedule and today, oldest first. */
export function listStepSpans({ schedules, today, range, ...history }: StepHistory): StepSpan[] {
  const levels = listEffectiveLevels(history.levels);
  const levelDays = levels.map((level) => toEpochDay(level.startDate));
  // Alternating start and end days, so that an odd insertion index is inside a pause.
  const pauseDays = listPauses(schedules).flatMap(({ startDate, endDate }) => [
    toEpochDay(startDate),
    endDate ? toEpochDay(endDate) + 1 : Infinity,
  ]);
  const trackingDay = min(schedules, (schedule) => toEpochDay(schedule.startDate)) ?? Infinity;
  const todayDay = toEpochDay(today);
  const firstDay = toEpochDay(range.startDate);
  const lastDay = toEpochDay(range.endDate);
  const days = sort(new Set([firstDay, trackingDay, todayDay, ...levelDays, ...pauseDays])).filter(
    (day) => day >= firstDay && day <= lastDay,
  );

  return days.flatMap((startDay, index): StepSpan[] => {
    const level = levels[bisectRight(levelDays, startDay) - 1];
    if (!level) return [];

    const span = { level, startDay, endDay: days[index + 1] ?? lastDay };
    if (bisectRight(pauseDays, startDay) % 2 === 1) return [{ ...span, kind: 'paused' }];
    if (startDay > todayDay) return [{ ...span, kind: 'planned' }];

    const kind = startDay < trackingDay ? 'untracked' : 'tracked';
    if (startDay < todayDay) return [{ ...span, kind }];
    // The empty span draws the riser of a level that starts today as a solid line.
    return [
      { ...span, kind, endDay: startDay },
      { ...span, kind: 'planned' },
    ];
  });
}

export function formatCoordinate(value: number): string {
  return String(Math.round(value * 10) / 10);
}

/** Returns the steps of `kind` with the risers that lead to them. No riser joins two products. */
export function createLinePath(steps: readonly Step[], kind: StepKind): string {
  return steps
    .map((step, index) => {
      if (step.kind !== kind) return '';
      const previous = steps[index - 1];
      const isJoined =
        previous?.kind !== 'paused' && previous?.level.medicationId === step.level.medicationId;
      const startY = isJoined ? previous.y : step.y;
      if (startY === step.y && step.left === step.right) return '';

      const start = `M${formatCoordinate(step.left)},${formatCoordinate(startY)}`;
      const riser = startY === step.y ? '' : `V${formatCoordinate(step.y)}`;
      return `${start}${riser}H${formatCoordinate(step.right)}`;
    })
    .join('');
}

/** Returns the longest runs of consecutive steps that have the same key. */
export function listStepRuns(
  steps: readonly Step[],
  getKey: (step: Step) => string,
): { key: string; left: number; right: number; steps: Step[] }[] {
  const runs: ReturnType<typeof listStepRuns> = [];
  for (const step of steps) {
    const key = getKey(step);
    const run = runs.at(-1);
    if (run?.key === key) {
      run.right = step.right;
      run.steps.push(step);
    } else runs.push({ key, left: step.left, right: step.right, steps: [step] });
  }
  return runs;
}

export function createAreaPath(steps: readonly Step[], baselineY: number): string {
  const baseline = formatCoordinate(baselineY);
  return listStepRuns(steps, (step) => step.kind)
    .filter((run) => run.key === 'tracked')
    .map((run) => {
      const outline = run.steps.map(
        ({ y, right }) => `V${formatCoordinate(y)}H${formatCoordinate(right)}`,
      );
      return `M${formatCoordinate(run.left)},${baseline}${outline.join('')}V${baseline}Z`;
    })
    .join('');
}
