import { z } from 'zod';
import {
  formatDecimalText,
  parseDecimal,
  roundNumber,
  type DecimalSeparator,
} from '../numbers/index.ts';
import { profileSchema, type UnitSystem } from '../records/index.ts';
import { rejectText } from './rejectText.ts';
import { INCHES_PER_FOOT, toCentimeters, toFeetAndInches } from './units.ts';

const heightTextSchema = z.object({
  centimeters: z.string().trim(),
  feet: z.string().trim(),
  inches: z.string().trim(),
});

/** The text of the height fields. A metric form shows `centimeters`, an imperial one the others. */
export type HeightText = z.infer<typeof heightTextSchema>;

export interface HeightFieldOptions {
  unitSystem: UnitSystem;
  decimalSeparator: DecimalSeparator;
  /** The value that the fields start with. Unchanged text parses back to exactly this value. */
  storedCm?: number | null;
}

const VISIBLE_FIELDS = { metric: ['centimeters'], imperial: ['feet', 'inches'] } as const;

const UNIT_SUFFIX_PATTERNS = {
  centimeters: /cm\.?$/i,
  feet: /(ft\.?|feet|foot|['’′])$/i,
  inches: /(in\.?|inch|inches|["”″])$/i,
};

const MESSAGES = {
  metric: {
    format: 'Enter a number in cm, such as 170.',
    range: 'Enter a height between 90 and 250 cm.',
  },
  imperial: {
    format: 'Enter whole feet and inches below 12, such as 5 ft 7 in.',
    range: 'Enter a height between 3 ft and 8 ft 2 in.',
  },
};

/** Returns the initial text of the height fields of both unit systems. */
export function formatHeightText(options: Omit<HeightFieldOptions, 'unitSystem'>): HeightText {
  const { storedCm = null, decimalSeparator } = options;
  if (storedCm === null) return { centimeters: '', feet: '', inches: '' };
  const { feet, inches } = toFeetAndInches(storedCm);
  return {
    centimeters: formatDecimalText(roundNumber(storedCm, 1), decimalSeparator),
    feet: String(feet),
    inches: String(inches),
  };
}

function parseHeightCm(
  text: HeightText,
  { unitSystem, decimalSeparator }: HeightFieldOptions,
): number | null {
  const parseField = (field: keyof HeightText): number | null =>
    text[field] === ''
      ? 0
      : parseDecimal({
          text: text[field].replace(UNIT_SUFFIX_PATTERNS[field], ''),
          decimalSeparator,
        });
  if (unitSystem === 'metric') return parseField('centimeters');

  const feet = parseField('feet');
  const inches = parseField('inches');
  // "5.7" feet usually means 5 ft 7 in, so a fraction is refused instead of converted.
  if (feet === null || inches === null || !Number.isInteger(feet)) return null;
  return feet > 0 && inches >= INCHES_PER_FOOT ? null : toCentimeters({ feet, inches });
}

/**
 * Returns a schema that converts the height fields to cm, and blank fields to null. An error has
 * the path of the `HeightText` object, not of one of its fields.
 */
export function createHeightSchema(
  options: HeightFieldOptions,
): z.ZodType<number | null, HeightText> {
  const fields = VISIBLE_FIELDS[options.unitSystem];
  const messages = MESSAGES[options.unitSystem];
  const initialText = formatHeightText(options);
  return heightTextSchema.transform((text, context) => {
    if (fields.every((field) => text[field] === '')) return null;
    if (fields.every((field) => text[field] === initialText[field]))
      return options.storedCm ?? null;

    const heightCm = parseHeightCm(text, options);
    if (heightCm === null) return rejectText(context, messages.format);
    const isInRange = profileSchema.shape.heightCm.safeParse(heightCm).success;
    return isInRange ? heightCm : rejectText(context, messages.range);
  });
}
