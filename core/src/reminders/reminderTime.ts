import type { LocalDate, LocalTime } from '../dates/index.ts';
import { getPrescription, type Treatment } from '../doseLogging/index.ts';
import { toSaveWrite, type RecordWrite } from '../records/index.ts';

/** Sets `reminderTime` on the current medication and on any that a planned switch starts. */
export function createReminderTimeWrites(input: {
  treatment: Treatment;
  reminderTime: LocalTime;
  today: LocalDate;
}): RecordWrite[] {
  const { treatment, reminderTime, today } = input;
  const levels = [
    getPrescription(treatment, today).level,
    ...treatment.levels.filter(({ startDate }) => startDate > today),
  ];
  return treatment.medications
    .filter(({ id }) => levels.some(({ medicationId }) => medicationId === id))
    .map((medication) => toSaveWrite('medication', { ...medication, reminderTime }));
}
