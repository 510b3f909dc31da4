import { DOSE_CHANGE_REASON_LABELS } from '../doses/index.ts';
import { formatCount } from '../numbers/index.ts';
import type { DosePeriod, LevelChange } from './dosePeriods.ts';

export const LEVEL_CHANGE_LABELS: Record<LevelChange, string> = {
  start: 'Started',
  increase: 'Increased',
  decrease: 'Decreased',
  switch: 'Switched',
  unchanged: 'Same dose',
};

/** Returns the user's reason for the level, or else how it changed. */
export function getPeriodReasonLabel({
  level,
  change,
}: Pick<DosePeriod, 'level' | 'change'>): string {
  return level.changeReason
    ? DOSE_CHANGE_REASON_LABELS[level.changeReason]
    : LEVEL_CHANGE_LABELS[change];
}

/** Returns `3 days` below one week, and complete weeks such as `9 weeks` from then on. */
export function formatPeriodLength(dayCount: number): string {
  return dayCount < 7
    ? formatCount(dayCount, 'day')
    : formatCount(Math.floor(dayCount / 7), 'week');
}
