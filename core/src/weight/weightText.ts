import { z } from 'zod';
import {
  formatDecimalText,
  formatNumber,
  parseDecimal,
  roundNumber,
  type DecimalSeparator,
} from '../numbers/index.ts';
import { MAX_BODY_WEIGHT_KG, MIN_BODY_WEIGHT_KG, type UnitSystem } from '../records/index.ts';
import { rejectText } from './rejectText.ts';
import { fromKilograms, toKilograms, WEIGHT_UNITS } from './units.ts';

const UNIT_SUFFIX_PATTERNS = {
  metric: /(kgs?|kilos?|kilograms?)\.?$/i,
  imperial: /(lbs?|pounds?)\.?$/i,
};

const EXAMPLE_WEIGHTS = { metric: 80.5, imperial: 176.5 };

export interface WeightFieldOptions {
  unitSystem: UnitSystem;
  decimalSeparator: DecimalSeparator;
  /** The value that the field starts with. Unchanged text parses back to exactly this value. */
  storedKg?: number | null;
}

/** Returns the initial text of a weight field. */
export function formatWeightText(options: WeightFieldOptions): string {
  const { storedKg = null, unitSystem, decimalSeparator } = options;
  if (storedKg === null) return '';
  return formatDecimalText(roundNumber(fromKilograms(storedKg, unitSystem), 1), decimalSeparator);
}

function getRangeMessage(unitSystem: UnitSystem): string {
  const minimum = Math.ceil(fromKilograms(MIN_BODY_WEIGHT_KG, unitSystem));
  const maximum = formatNumber(Math.floor(fromKilograms(MAX_BODY_WEIGHT_KG, unitSystem)));
  return `Enter a weight between ${minimum} and ${maximum} ${WEIGHT_UNITS[unitSystem]}.`;
}

/** Returns a field schema that converts a typed body weight to kg, and blank text to null. */
export function createOptionalWeightSchema(
  options: WeightFieldOptions,
): z.ZodType<number | null, string> {
  const { storedKg = null, unitSystem, decimalSeparator } = options;
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      if (text === formatWeightText(options)) return storedKg;

      const numberText = text.replace(UNIT_SUFFIX_PATTERNS[unitSystem], '');
      const weight = parseDecimal({ text: numberText, decimalSeparator });
      if (weight === null) {
        const example = formatDecimalText(EXAMPLE_WEIGHTS[unitSystem], decimalSeparator);
        return rejectText(
          context,
          `Enter a number in ${WEIGHT_UNITS[unitSystem]}, such as ${example}.`,
        );
      }
      const weightKg = toKilograms(weight, unitSystem);
      const isInRange = weightKg >= MIN_BODY_WEIGHT_KG && weightKg <= MAX_BODY_WEIGHT_KG;
      return isInRange ? weightKg : rejectText(context, getRangeMessage(unitSystem));
    });
}

/** Returns a field schema that converts a typed body weight to kg and rejects blank text. */
export function createWeightSchema(options: WeightFieldOptions): z.ZodType<number, string> {
  return createOptionalWeightSchema(options).pipe(z.number('Enter a weight.'));
}
