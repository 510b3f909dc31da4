import { z } from 'zod';
import { idSchema, instantSchema, RECORD_TYPES, type RecordChange } from '../records/index.ts';

export const MAX_PUSH_CHANGE_COUNT = 200;
export const PULL_PAGE_SIZE = 500;

/** `changes` are validated one at a time, so that an invalid change does not block the others. */
export const syncRequestSchema = z.object({
  cursor: z.int().min(0),
  /** Increases with each push of one bearer token. The server refuses a push that is out of order. */
  pushNumber: z.int().positive().optional(),
  changes: z.array(z.unknown()).max(MAX_PUSH_CHANGE_COUNT),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

// The server validated `fields` when it stored them, so a client checks only the envelope.
const storedChangeSchema = z
  .object({
    type: z.enum(RECORD_TYPES),
    id: idSchema,
    updatedAt: instantSchema,
    fields: z.looseObject({}).nullable(),
  })
  .transform((change) => change as RecordChange);

const changeResultSchema = z.discriminatedUnion('status', [
  /** `storedChange` is null when the server stored exactly the pushed change. */
  z.object({ status: z.literal('applied'), storedChange: storedChangeSchema.nullable() }),
  z.object({ status: z.literal('superseded'), storedChange: storedChangeSchema }),
  z.object({ status: z.literal('rejected'), reason: z.string(), field: z.string().nullable() }),
]);
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const syncResponseSchema = z.object({
  /** One result for each pushed change, at the same index. */
  results: z.array(changeResultSchema),
  /** One page of the changes after the request's cursor, in version order. */
  changes: z.array(storedChangeSchema),
  cursor: z.int(),
  /** The account's version counter. More pages remain while `cursor` is below it. */
  latestVersion: z.int(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
