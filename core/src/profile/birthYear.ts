import { z } from 'zod';
import type { LocalDate } from '../dates/index.ts';

const MIN_AGE_YEARS = 10;
const MAX_AGE_YEARS = 120;

/** Returns the age reached in the year of `today`; the profile stores no birthday. */
export function calculateAgeYears(birthYear: number, today: LocalDate): number {
  return getYear(today) - birthYear;
}

function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns a field schema that converts typed text to a year, and blank text to null. */
export function createBirthYearSchema(today: LocalDate): z.ZodType<number | null, string> {
  const earliestYear = getYear(today) - MAX_AGE_YEARS;
  const latestYear = getYear(today) - MIN_AGE_YEARS;
  const rangeMessage = `Enter a year between ${earliestYear} and ${latestYear}.`;
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^(\d{4})?$/, 'Enter a four-digit year, such as 1980.')
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(z.number().min(earliestYear, rangeMessage).max(latestYear, rangeMessage).nullable());
}
