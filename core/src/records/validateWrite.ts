import { z } from 'zod';
import { addDays, getLocalDate, type LocalDate } from '../dates/index.ts';
import { idSchema } from './fields.ts';
import { deriveRecordId } from './recordIds.ts';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordFields, type RecordType } from './registry.ts';
import type { RecordWrite } from './writes.ts';

/** The furthest that a dose level or a schedule can start after today. */
export const MAX_PLANNING_DAYS = 730;

export const FUTURE_LOG_MESSAGE = 'This can’t be in the future.';

type DateGetters = { [Type in RecordType]?: (fields: RecordFields<Type>) => LocalDate | null };

const LOG_DATE_GETTERS: DateGetters = {
  profile: (profile) => profile.startWeightDate,
  doseLog: (log) => getLocalDate(log.takenAt, log.utcOffsetMinutes),
  weightEntry: (entry) => entry.date,
  symptom: (symptom) => getLocalDate(symptom.occurredAt, symptom.utcOffsetMinutes),
  meal: (meal) => getLocalDate(meal.eatenAt, meal.utcOffsetMinutes),
  setLog: (setLog) => setLog.sessionDate,
  healthDaily: (day) => day.date,
};

const PLAN_DATE_GETTERS: DateGetters = {
  doseLevel: (level) => level.startDate,
  doseSchedule: (schedule) => schedule.startDate,
};

const envelopeSchema = z.object({ type: z.enum(RECORD_TYPES), id: idSchema, fields: z.unknown() });

export type WriteValidation =
  { isValid: true; write: RecordWrite } | { isValid: false; reason: string; field: string | null };

function findDateError<Type extends RecordType>(
  type: Type,
  fields: RecordFields<Type>,
  latestLogDate: LocalDate,
): string | null {
  const logDate = LOG_DATE_GETTERS[type]?.(fields);
  if (logDate && logDate > latestLogDate) return FUTURE_LOG_MESSAGE;

  const planDate = PLAN_DATE_GETTERS[type]?.(fields);
  if (planDate && planDate > addDays(latestLogDate, MAX_PLANNING_DAYS)) {
    return 'Choose a date within the next two years.';
  }
  return null;
}

function toFailure({ issues: [issue], message }: z.ZodError): WriteValidation {
  return {
    isValid: false,
    reason: issue?.message ?? message,
    field: issue?.path.join('.') || null,
  };
}

/**
 * Validates and normalizes a write. The phone and the server both call this before they store
 * one. `latestLogDate` is today plus the caller's tolerance for time zones and clock skew.
 */
export function validateWrite(input: unknown, latestLogDate: LocalDate): WriteValidation {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return toFailure(envelope.error);

  const { type, id } = envelope.data;
  if (envelope.data.fields === null) return { isValid: true, write: { type, id, fields: null } };

  const fields = RECORD_SCHEMAS[type].safeParse(envelope.data.fields);
  if (!fields.success) return toFailure(fields.error);

  const expectedId = deriveRecordId(type, fields.data) ?? id;
  if (id !== expectedId) {
    return { isValid: false, reason: `Expected the derived id "${expectedId}"`, field: 'id' };
  }

  const dateError = findDateError(type, fields.data, latestLogDate);
  if (dateError) return { isValid: false, reason: dateError, field: null };

  return { isValid: true, write: { type, id, fields: fields.data } as RecordWrite };
}
