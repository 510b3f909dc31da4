import { z } from 'zod';
import {
  bodyWeightKgSchema,
  instantSchema,
  localDateSchema,
  noteSchema,
  optionalNameSchema,
  utcOffsetSchema,
  type SyncedRecord,
} from './fields.ts';

export const WEIGHT_SOURCES = ['manual', 'health'] as const;
export type WeightSource = (typeof WEIGHT_SOURCES)[number];

export const SYMPTOM_TYPES = [
  'nausea',
  'vomiting',
  'constipation',
  'diarrhea',
  'abdominal_pain',
  'reflux',
  'fatigue',
  'headache',
  'dizziness',
  'injection_site_reaction',
  'other',
] as const;
export type SymptomType = (typeof SYMPTOM_TYPES)[number];

export const HRV_METHODS = ['sdnn', 'rmssd'] as const;
export type HrvMethod = (typeof HRV_METHODS)[number];

export const MILESTONE_KINDS = [
  'first_dose',
  'streak_4',
  'streak_12',
  'loss_5pct',
  'loss_10pct',
  'goal_reached',
  'first_workout',
] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

export const weightEntrySchema = z.object({
  date: localDateSchema,
  weightKg: bodyWeightKgSchema,
  source: z.enum(WEIGHT_SOURCES),
});
export type WeightEntry = SyncedRecord<typeof weightEntrySchema>;

export const symptomSchema = z.object({
  type: z.enum(SYMPTOM_TYPES),
  customText: optionalNameSchema,
  severity: z.int().min(1).max(5),
  occurredAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  note: noteSchema,
});
export type Symptom = SyncedRecord<typeof symptomSchema>;

export const healthDailySchema = z.object({
  date: localDateSchema,
  steps: z.int().min(0).max(1_000_000).nullable(),
  sleepMinutes: z.int().min(0).max(2880).nullable(),
  hrvMs: z.number().min(0).max(1000).nullable(),
  hrvMethod: z.enum(HRV_METHODS).nullable(),
  restingHr: z.int().min(1).max(300).nullable(),
});
export type HealthDaily = SyncedRecord<typeof healthDailySchema>;

export const milestoneSchema = z.object({
  kind: z.enum(MILESTONE_KINDS),
  achievedAt: instantSchema,
  shown: z.boolean(),
});

/** The range of a created provider report, for "since the last report". */
export const reportLogSchema = z.object({
  createdAt: instantSchema,
  startDate: localDateSchema,
  endDate: localDateSchema,
});
export type ReportLog = SyncedRecord<typeof reportLogSchema>;
