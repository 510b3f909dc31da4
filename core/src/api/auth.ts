import { z } from 'zod';
import { accountSchema } from './account.ts';

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** Removes the spaces, hyphens and words that come with a pasted code. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const emailCodeRequestSchema = z.object({ email: emailSchema });

export const emailVerifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .transform(normalizeSignInCode)
    .pipe(z.string().length(SIGN_IN_CODE_LENGTH, 'Enter the six digits from the email.')),
});

export const signInResponseSchema = z.object({ token: z.string(), account: accountSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
