import { z } from 'zod';
import type { RecordTime } from '../dates/index.ts';
import { FUTURE_LOG_MESSAGE, instantSchema, utcOffsetSchema } from '../records/index.ts';

/** Returns the schema of a time field. It calls `getNow` when it validates. */
export function createPastTimeSchema(getNow: () => Date): z.ZodType<RecordTime, RecordTime> {
  return z
    .object({ instant: instantSchema, utcOffsetMinutes: utcOffsetSchema })
    .refine(({ instant }) => Date.parse(instant) <= getNow().getTime(), FUTURE_LOG_MESSAGE);
}
