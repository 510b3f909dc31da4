import { getDeviceDate, getDeviceUtcOffsetMinutes, type LocalDate } from '../dates/index.ts';
import { findLevelInForce, suggestInjectionSite } from '../doses/index.ts';
import type {
  DoseLevel,
  DoseLog,
  DoseSchedule,
  InjectionSite,
  Medication,
  RecordFields,
} from '../records/index.ts';

/** What the user takes and when, over their whole history. */
export interface Treatment {
  medications: Medication[];
  schedules: DoseSchedule[];
  levels: DoseLevel[];
}

export interface Prescription {
  medication: Medication;
  level: DoseLevel;
}

export interface DoseLoggingContext extends Treatment {
  doseLogs: DoseLog[];
  enabledSites: readonly InjectionSite[];
}

/** Returns the level in force on `date` with its medication, or null before onboarding. */
export function findPrescription(
  { medications, levels }: Treatment,
  date: LocalDate,
): Prescription | null {
  // A paged pull can deliver a level before its medication.
  const medicationsById = new Map(medications.map((medication) => [medication.id, medication]));
  const level = findLevelInForce({
    levels: levels.filter(({ medicationId }) => medicationsById.has(medicationId)),
    date,
  });
  const medication = level && medicationsById.get(level.medicationId);
  return medication ? { medication, level } : null;
}

export function getPrescription(treatment: Treatment, date: LocalDate): Prescription {
  const prescription = findPrescription(treatment, date);
  if (!prescription)
    throw new Error('Expected treatment.levels to contain a level of a stored medication');
  return prescription;
}

/** Returns the log that one tap saves at `time`. */
export function createDefaultDoseLog(
  context: DoseLoggingContext,
  time: Date,
): RecordFields<'doseLog'> {
  const { medication, level } = getPrescription(context, getDeviceDate(time));
  return {
    medicationId: medication.id,
    takenAt: time.toISOString(),
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(time),
    amountMg: level.amountMg,
    site: medication.form === 'injection' ? suggestInjectionSite(context) : null,
    note: null,
  };
}
