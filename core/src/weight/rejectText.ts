import { z } from 'zod';

/** Fails the current zod transform with `message`. */
export function rejectText(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}
