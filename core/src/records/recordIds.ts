import type { RecordFields, RecordType } from './registry.ts';

export const PROFILE_ID = 'profile';

export function getDoseLevelId(
  level: Pick<RecordFields<'doseLevel'>, 'medicationId' | 'startDate'>,
): string {
  return `${level.medicationId}:${level.startDate}`;
}

export function getWeightEntryId(
  entry: Pick<RecordFields<'weightEntry'>, 'date' | 'source'>,
): string {
  return `${entry.date}:${entry.source}`;
}

export function getSetLogId(
  setLog: Pick<RecordFields<'setLog'>, 'plannedExerciseId' | 'sessionDate' | 'setIndex'>,
): string {
  return `${setLog.plannedExerciseId}:${setLog.sessionDate}:${setLog.setIndex}`;
}

// Two phones that record the same fact derive the same id, so sync keeps one record.
const ID_DERIVATIONS: { [Type in RecordType]?: (fields: RecordFields<Type>) => string } = {
  profile: () => PROFILE_ID,
  doseLevel: getDoseLevelId,
  weightEntry: getWeightEntryId,
  setLog: getSetLogId,
  healthDaily: ({ date }) => date,
  milestone: ({ kind }) => kind,
};

/** Returns the id that a record must have, or null for a type with random ids. */
export function deriveRecordId<Type extends RecordType>(
  type: Type,
  fields: RecordFields<Type>,
): string | null {
  return ID_DERIVATIONS[type]?.(fields) ?? null;
}
