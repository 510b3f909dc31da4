import { z } from 'zod';
import { parseField } from '../forms/index.ts';
import {
  createDecimalSchema,
  formatDecimalText,
  parseDecimal,
  type DecimalSeparator,
} from '../numbers/index.ts';
import { setLogSchema, type SetLog, type UnitSystem } from '../records/index.ts';
import { toKilograms } from '../weight/index.ts';
import { toLiftedWeight } from './weightRounding.ts';

export interface SetTextFormat {
  unitSystem: UnitSystem;
  decimalSeparator: DecimalSeparator;
}

/** One row of the workout form. */
export interface SetText {
  /** Blank until the set is done. */
  repsText: string;
  weightText: string;
  /** The weight that `weightText` started with. Unchanged text saves exactly this value. */
  storedKg: number;
}

function formatSetWeightText(weightKg: number, format: SetTextFormat): string {
  return formatDecimalText(toLiftedWeight(weightKg, format.unitSystem), format.decimalSeparator);
}

export function toSetText(repsText: string, weightKg: number, format: SetTextFormat): SetText {
  return { repsText, weightText: formatSetWeightText(weightKg, format), storedKg: weightKg };
}

export function isSetDone({ repsText }: Pick<SetText, 'repsText'>): boolean {
  return repsText.trim() !== '';
}

export function isSetWeightEdited(set: SetText, format: SetTextFormat): boolean {
  return set.weightText.trim() !== formatSetWeightText(set.storedKg, format);
}

function createSetWeightSchema(set: SetText, format: SetTextFormat): z.ZodType<number, string> {
  return createDecimalSchema(format.decimalSeparator, 'Enter a weight, or 0 for none.')
    .transform((weight) =>
      isSetWeightEdited(set, format) ? toKilograms(weight, format.unitSystem) : set.storedKg,
    )
    .pipe(setLogSchema.shape.weightKg);
}

/** Rewrites a row that was typed in `sourceFormat`. Invalid text stays, for the user to correct. */
export function convertSetText(
  set: SetText,
  sourceFormat: SetTextFormat,
  format: SetTextFormat,
): SetText {
  if (sourceFormat.unitSystem === format.unitSystem) return set;
  const weightKg = createSetWeightSchema(set, sourceFormat).safeParse(set.weightText);
  return weightKg.success ? toSetText(set.repsText, weightKg.data, format) : set;
}

/** The output is null for a set that is not done. */
export function createSetTextSchema(
  format: SetTextFormat,
): z.ZodType<Pick<SetLog, 'reps' | 'weightKg'> | null, SetText> {
  const repsSchema = z
    .string()
    .transform((text) => parseDecimal({ text, decimalSeparator: format.decimalSeparator }))
    .pipe(setLogSchema.shape.reps);
  return z
    .object({ repsText: z.string(), weightText: z.string(), storedKg: z.number() })
    .transform((set, context) => {
      if (!isSetDone(set)) return null;
      return {
        reps: parseField(context, 'repsText', repsSchema, set.repsText),
        weightKg: parseField(
          context,
          'weightText',
          createSetWeightSchema(set, format),
          set.weightText,
        ),
      };
    });
}
