import {
  addDays,
  getLocalDate,
  instantSchema,
  validateWrite,
  type ChangeResult,
  type Instant,
  type RecordChange,
} from '@evenstep/core';
import { z } from 'zod';

export type Rejection = Extract<ChangeResult, { status: 'rejected' }>;

// One day for a time zone east of UTC, and one for a fast clock.
const LOG_DATE_TOLERANCE_DAYS = 2;

// The second pass checks the range after conversion to UTC, as a client does when it pulls.
const editTimeSchema = z.object({ updatedAt: instantSchema.pipe(instantSchema) });

export function validateChange(input: unknown, now: Instant): RecordChange | Rejection {
  const validation = validateWrite(input, addDays(getLocalDate(now, 0), LOG_DATE_TOLERANCE_DAYS));
  if (!validation.isValid) {
    return { status: 'rejected', reason: validation.reason, field: validation.field };
  }

  const editTime = editTimeSchema.safeParse(input);
  if (!editTime.success) {
    const reason = 'Check your phone’s date and time, then save this again.';
    return { status: 'rejected', reason, field: 'updatedAt' };
  }
  return { ...validation.write, updatedAt: editTime.data.updatedAt };
}
