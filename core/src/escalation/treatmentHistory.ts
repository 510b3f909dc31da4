import { min } from 'd3-array';
import { addDays, type LocalDate } from '../dates/index.ts';
import type { Treatment } from '../doseLogging/index.ts';
import { findScheduleInForce, listEffectiveLevels, sortSchedules } from '../doses/index.ts';
import type { DoseLevel, DoseLog, DoseSchedule, Medication } from '../records/index.ts';

/** What every treatment edit reads. */
export interface TreatmentHistory extends Treatment {
  doseLogs: readonly DoseLog[];
  today: LocalDate;
}

/** The consecutive levels of one medication. Each switch creates a medication and a course. */
export interface MedicationCourse {
  medication: Medication;
  levels: [DoseLevel, ...DoseLevel[]];
  startDate: LocalDate;
  /** The day before the next course; null for the last one. */
  endDate: LocalDate | null;
  previous: MedicationCourse | null;
}

/** Returns the courses oldest first. */
export function listMedicationCourses({ medications, levels }: Treatment): MedicationCourse[] {
  const courses: MedicationCourse[] = [];
  for (const level of listEffectiveLevels(levels)) {
    const medication = medications.find(({ id }) => id === level.medicationId);
    const previous = courses.at(-1) ?? null;
    if (!medication) continue;
    if (previous?.medication === medication) {
      previous.levels.push(level);
      continue;
    }
    const { startDate } = level;
    if (previous) previous.endDate = addDays(startDate, -1);
    courses.push({ medication, levels: [level], startDate, endDate: null, previous });
  }
  return courses;
}

/** Returns the first date on which a dose could be due. It is never after today. */
export function getTrackingStartDate({
  schedules,
  today,
}: {
  schedules: readonly DoseSchedule[];
  today: LocalDate;
}): LocalDate {
  return min([today, ...schedules.map(({ startDate }) => startDate)]) ?? today;
}

/** A course that began in untracked time has no schedule that starts or moves with it. */
export function isTrackedFromStart(history: TreatmentHistory, course: MedicationCourse): boolean {
  return course.startDate >= getTrackingStartDate(history);
}

/** Returns the schedule in force today, or else the next one, or else the last one. */
export function findNearestSchedule({
  schedules,
  today,
}: Pick<TreatmentHistory, 'schedules' | 'today'>): DoseSchedule | null {
  const sortedSchedules = sortSchedules(schedules);
  return (
    findScheduleInForce({ schedules, date: today }) ??
    sortedSchedules.find(({ startDate }) => startDate > today) ??
    sortedSchedules.at(-1) ??
    null
  );
}
