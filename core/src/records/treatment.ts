import { z } from 'zod';
import { createDoseAmountSchema, MEDICATION_FORMS, MEDICATION_PRODUCTS } from '../catalog/index.ts';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  nameSchema,
  noteSchema,
  utcOffsetSchema,
  type SyncedRecord,
} from './fields.ts';

export const INJECTION_SITES = [
  'abdomen_left',
  'abdomen_right',
  'thigh_left',
  'thigh_right',
  'arm_left',
  'arm_right',
] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

export const SCHEDULE_TYPES = ['weekly', 'daily', 'interval'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export const DOSE_CHANGE_REASONS = [
  'planned_increase',
  'side_effects',
  'supply',
  'cost',
  'maintenance',
  'other',
] as const;
export type DoseChangeReason = (typeof DOSE_CHANGE_REASONS)[number];

export const PAUSE_REASONS = [
  'side_effects',
  'supply',
  'cost',
  'surgery',
  'illness',
  'pregnancy',
  'other',
] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

const INTERVAL_MESSAGE = 'Enter a whole number of days from 2 to 90.';

// A record is validated without its medication, so any product's labelled strength passes here.
const amountMgSchema = createDoseAmountSchema(MEDICATION_PRODUCTS);

export const intervalDaysSchema = z
  .int(INTERVAL_MESSAGE)
  .min(2, INTERVAL_MESSAGE)
  .max(90, INTERVAL_MESSAGE);

export const medicationSchema = z.object({
  name: nameSchema,
  productId: idSchema.nullable(),
  form: z.enum(MEDICATION_FORMS),
  reminderTime: localTimeSchema,
});
export type Medication = SyncedRecord<typeof medicationSchema>;

export const doseScheduleSchema = z
  .object({
    medicationId: idSchema,
    scheduleType: z.enum(SCHEDULE_TYPES),
    /** 0 is Sunday. */
    doseWeekdays: z.array(z.int().min(0).max(6)).max(7),
    intervalDays: intervalDaysSchema.nullable(),
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
    /** Marks the gap after `endDate` as a pause. */
    pauseReason: z.enum(PAUSE_REASONS).nullable(),
  })
  .refine((schedule) => schedule.scheduleType !== 'weekly' || schedule.doseWeekdays.length > 0, {
    path: ['doseWeekdays'],
    message: 'Choose at least one day.',
  })
  .refine((schedule) => schedule.scheduleType !== 'interval' || schedule.intervalDays !== null, {
    path: ['intervalDays'],
    message: INTERVAL_MESSAGE,
  });
export type DoseSchedule = SyncedRecord<typeof doseScheduleSchema>;

export const doseLevelSchema = z.object({
  medicationId: idSchema,
  amountMg: amountMgSchema,
  startDate: localDateSchema,
  changeReason: z.enum(DOSE_CHANGE_REASONS).nullable(),
  note: noteSchema,
});
export type DoseLevel = SyncedRecord<typeof doseLevelSchema>;

export const doseLogSchema = z.object({
  medicationId: idSchema,
  takenAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  amountMg: amountMgSchema,
  site: z.enum(INJECTION_SITES).nullable(),
  note: noteSchema,
});
export type DoseLog = SyncedRecord<typeof doseLogSchema>;
