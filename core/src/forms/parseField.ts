import { z } from 'zod';

/** Parses one field inside an object's transform, for a rule that depends on the other fields. */
export function parseField<Output>(
  context: z.RefinementCtx,
  fieldName: string,
  schema: z.ZodType<Output>,
  value: unknown,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  for (const { message } of result.error.issues)
    context.addIssue({ code: 'custom', path: [fieldName], message });
  return z.NEVER;
}
