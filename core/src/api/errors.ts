import { z } from 'zod';

/** The body of every 4xx and 5xx response. `code` is for programs and `message` is for the user. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
