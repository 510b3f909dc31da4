import { z } from 'zod';
import {
  bodyWeightKgSchema,
  localDateSchema,
  optionalNameSchema,
  type SyncedRecord,
} from './fields.ts';
import { INJECTION_SITES } from './treatment.ts';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const FITNESS_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type FitnessLevel = (typeof FITNESS_LEVELS)[number];

export const WORKOUT_LOCATIONS = ['home', 'gym', 'mixed'] as const;
export type WorkoutLocation = (typeof WORKOUT_LOCATIONS)[number];

export const EQUIPMENT_TYPES = [
  'dumbbells',
  'resistance_bands',
  'kettlebell',
  'bench',
  'barbell',
  'pull_up_bar',
  'machines',
] as const;
export type Equipment = (typeof EQUIPMENT_TYPES)[number];

export const MIN_PROTEIN_TARGET_G = 60;
export const MAX_PROTEIN_TARGET_G = 250;
export const MIN_CALORIE_TARGET_KCAL = 1200;

const HEIGHT_MESSAGE = 'Enter a height between 90 and 250 cm (3 ft to 8 ft 2 in).';
const BIRTH_YEAR_MESSAGE = 'Enter a four-digit year, such as 1980.';
const PROTEIN_MESSAGE = 'Enter a target between 60 and 250 g.';
const CALORIE_MESSAGE = 'Enter a target between 1,200 and 10,000 kcal.';

export const profileSchema = z.object({
  displayName: optionalNameSchema,
  birthYear: z
    .int(BIRTH_YEAR_MESSAGE)
    .min(1900, BIRTH_YEAR_MESSAGE)
    .max(2199, BIRTH_YEAR_MESSAGE)
    .nullable(),
  sex: z.enum(SEXES).nullable(),
  heightCm: z.number().min(90, HEIGHT_MESSAGE).max(250, HEIGHT_MESSAGE).nullable(),
  startWeightKg: bodyWeightKgSchema.nullable(),
  startWeightDate: localDateSchema.nullable(),
  goalWeightKg: bodyWeightKgSchema.nullable(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  fitnessLevel: z.enum(FITNESS_LEVELS).nullable(),
  /** Null when the user skipped the question; empty when they have no equipment. */
  equipment: z.array(z.enum(EQUIPMENT_TYPES)).max(EQUIPMENT_TYPES.length).nullable(),
  location: z.enum(WORKOUT_LOCATIONS).nullable(),
  /** The user's own target; null selects the calculated one. */
  proteinTargetG: z
    .number()
    .min(MIN_PROTEIN_TARGET_G, PROTEIN_MESSAGE)
    .max(MAX_PROTEIN_TARGET_G, PROTEIN_MESSAGE)
    .nullable(),
  /** The user's own target; null selects the calculated one. */
  calorieTargetKcal: z
    .number()
    .min(MIN_CALORIE_TARGET_KCAL, CALORIE_MESSAGE)
    .max(10_000, CALORIE_MESSAGE)
    .nullable(),
  enabledSites: z
    .array(z.enum(INJECTION_SITES))
    .min(1, 'Keep at least one site.')
    .max(INJECTION_SITES.length),
});
export type Profile = SyncedRecord<typeof profileSchema>;
