import { addDays, type LocalDate } from '../dates/index.ts';
import type { DoseSchedule, PauseReason } from '../records/index.ts';
import { sortSchedules } from './schedules.ts';

export interface DosePause {
  /** The schedule that the pause follows, which stores its reason. */
  scheduleId: string;
  reason: PauseReason;
  startDate: LocalDate;
  /** The last paused date; null until a later schedule exists. */
  endDate: LocalDate | null;
}

/** Returns past, current and planned pauses, oldest first. */
export function listPauses(schedules: readonly DoseSchedule[]): DosePause[] {
  return sortSchedules(schedules).flatMap((schedule, index, sortedSchedules) => {
    if (schedule.pauseReason === null || schedule.endDate === null) return [];

    const nextSchedule = sortedSchedules[index + 1];
    const startDate = addDays(schedule.endDate, 1);
    const endDate = nextSchedule ? addDays(nextSchedule.startDate, -1) : null;
    if (endDate !== null && endDate < startDate) return [];

    return [{ scheduleId: schedule.id, reason: schedule.pauseReason, startDate, endDate }];
  });
}

export function findPauseOnDate(input: {
  schedules: readonly DoseSchedule[];
  date: LocalDate;
}): DosePause | null {
  const { schedules, date } = input;
  return (
    listPauses(schedules).find(
      ({ startDate, endDate }) => startDate <= date && (endDate === null || date <= endDate),
    ) ?? null
  );
}
