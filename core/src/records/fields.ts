import { z } from 'zod';
import { MAX_UTC_OFFSET_MINUTES } from '../dates/index.ts';

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;
export const MIN_RECORD_DATE = '2000-01-01';
export const MIN_BODY_WEIGHT_KG = 20;
export const MAX_BODY_WEIGHT_KG = 500;

const MAX_RECORD_DATE = '2199-12-31';
const DATE_RANGE_MESSAGE = 'Choose a date between the years 2000 and 2199.';
const WEIGHT_RANGE_MESSAGE = `Enter a weight between ${MIN_BODY_WEIGHT_KG} and ${MAX_BODY_WEIGHT_KG} kg.`;

// PostgreSQL text cannot hold NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

function isInSupportedYears(dateOrInstant: string): boolean {
  return dateOrInstant >= MIN_RECORD_DATE && dateOrInstant <= MAX_RECORD_DATE;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'This text has a character that can’t be saved. Please retype it.',
    );
}

export const idSchema = z
  .string()
  .regex(/^[\w:.-]{1,120}$/, 'Expected 1-120 letters, digits or "_:.-"');

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

/** Blank text becomes null. */
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH)
  .nullable()
  .transform((text) => text || null);

/** Blank text becomes null. */
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH)
  .nullable()
  .transform((text) => text || null);

export const localDateSchema = z.iso.date().refine(isInSupportedYears, DATE_RANGE_MESSAGE);

export const localTimeSchema = z.iso.time({ precision: -1 });

/** Normalizes to UTC with milliseconds, so that stored instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isInSupportedYears, DATE_RANGE_MESSAGE)
  .transform((instant) => new Date(instant).toISOString());

export const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);

export const bodyWeightKgSchema = z
  .number()
  .min(MIN_BODY_WEIGHT_KG, WEIGHT_RANGE_MESSAGE)
  .max(MAX_BODY_WEIGHT_KG, WEIGHT_RANGE_MESSAGE);

/** A record's own fields plus the two that every record has. */
export type SyncedRecord<Schema extends z.ZodType> = z.output<Schema> & {
  id: string;
  updatedAt: string;
};
