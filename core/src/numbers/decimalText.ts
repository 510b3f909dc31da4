import { z } from 'zod';
import { parseDecimal, type DecimalSeparator } from './parseDecimal.ts';

/** Returns a form field schema that converts typed text to a number, and blank text to null. */
export function createOptionalDecimalSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const value = parseDecimal({ text, decimalSeparator });
    if (value === null && text.trim() !== '') {
      context.addIssue({
        code: 'custom',
        message: `Enter only a number, such as 12${decimalSeparator}5.`,
      });
      return z.NEVER;
    }
    return value;
  });
}

/** Returns a form field schema that converts typed text to a number and rejects blank text. */
export function createDecimalSchema(
  decimalSeparator: DecimalSeparator,
  blankMessage: string,
): z.ZodType<number, string> {
  return createOptionalDecimalSchema(decimalSeparator).pipe(z.number(blankMessage));
}

/** Returns the initial text of a number field; `parseDecimal` reads it back unchanged. */
export function formatDecimalText(
  value: number | null,
  decimalSeparator: DecimalSeparator,
): string {
  return value === null ? '' : String(value).replace('.', decimalSeparator);
}
