import type { MedicationForm } from '../catalog/index.ts';
import { WEEKDAY_NAMES } from '../dates/index.ts';
import type {
  DoseChangeReason,
  DoseSchedule,
  InjectionSite,
  PauseReason,
  ScheduleType,
} from '../records/index.ts';
import type { DoseStatus } from './matching.ts';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

export const INJECTION_SITE_LABELS: Record<InjectionSite, string> = {
  abdomen_left: 'Left belly',
  abdomen_right: 'Right belly',
  thigh_left: 'Left thigh',
  thigh_right: 'Right thigh',
  arm_left: 'Left arm',
  arm_right: 'Right arm',
};

export const DOSE_CHANGE_REASON_LABELS: Record<DoseChangeReason, string> = {
  planned_increase: 'Planned increase',
  side_effects: 'Side effects',
  supply: 'Supply',
  cost: 'Cost',
  maintenance: 'Maintenance',
  other: 'Other',
};

export const PAUSE_REASON_LABELS: Record<PauseReason, string> = {
  side_effects: 'Side effects',
  supply: 'Supply',
  cost: 'Cost',
  surgery: 'Surgery',
  illness: 'Illness',
  pregnancy: 'Pregnancy',
  other: 'Other',
};

export const DOSE_STATUS_LABELS: Record<DoseStatus, string> = {
  on_time: 'On time',
  late: 'Late',
  pending: 'Due',
  missed: 'Not logged',
};

export const MEDICATION_FORM_LABELS: Record<MedicationForm, string> = {
  injection: 'Injection',
  oral: 'Tablet',
};

export const SCHEDULE_TYPE_LABELS: Record<ScheduleType, string> = {
  weekly: 'Weekly',
  daily: 'Daily',
  interval: 'Every few days',
};

/** Returns `Mondays`, `Mondays and Thursdays`, `Every day` or `Every 10 days`. */
export function formatSchedule(
  schedule: Pick<DoseSchedule, 'scheduleType' | 'doseWeekdays' | 'intervalDays'>,
): string {
  if (schedule.scheduleType === 'interval') return `Every ${schedule.intervalDays} days`;

  const names = WEEKDAYS_FROM_MONDAY.filter((weekday) =>
    schedule.doseWeekdays.includes(weekday),
  ).map((weekday) => `${WEEKDAY_NAMES[weekday]}s`);
  if (schedule.scheduleType === 'daily' || names.length === 7) return 'Every day';
  return names.length <= 2
    ? names.join(' and ')
    : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}
