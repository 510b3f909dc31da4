import { z } from 'zod';
import type { LocalDate } from '../dates/index.ts';
import {
  createOptionalDecimalSchema,
  formatDecimalText,
  type DecimalSeparator,
} from '../numbers/index.ts';
import {
  EQUIPMENT_TYPES,
  localDateSchema,
  profileSchema,
  type Equipment,
  type RecordFields,
} from '../records/index.ts';
import {
  createHeightSchema,
  createOptionalWeightSchema,
  formatHeightText,
  formatWeightText,
  listDailyWeights,
  type DatedWeight,
  type HeightText,
} from '../weight/index.ts';
import { createBirthYearSchema } from './birthYear.ts';

export type ProfileEdits = Omit<RecordFields<'profile'>, 'unitSystem' | 'enabledSites'>;

export interface ProfileFormText extends Pick<
  ProfileEdits,
  'displayName' | 'sex' | 'fitnessLevel' | 'location'
> {
  height: HeightText;
  birthYear: string;
  startWeight: string;
  startWeightDate: LocalDate;
  goalWeight: string;
  /** Blank text selects the calculated target. */
  proteinTargetG: string;
  /** Blank text selects the calculated target. */
  calorieTargetKcal: string;
  equipment: Equipment[];
}

interface ProfileFormOptions {
  profile: RecordFields<'profile'>;
  decimalSeparator: DecimalSeparator;
  today: LocalDate;
}

export function toProfileFormText({
  profile,
  decimalSeparator,
  today,
  weightEntries,
}: ProfileFormOptions & { weightEntries: readonly DatedWeight[] }): ProfileFormText {
  const { displayName, sex, fitnessLevel, location, unitSystem } = profile;
  const units = { unitSystem, decimalSeparator };
  return {
    displayName,
    sex,
    fitnessLevel,
    location,
    equipment: profile.equipment ?? [],
    height: formatHeightText({ storedCm: profile.heightCm, decimalSeparator }),
    birthYear: String(profile.birthYear ?? ''),
    startWeight: formatWeightText({ ...units, storedKg: profile.startWeightKg }),
    // A later default would exclude the existing entries from the loss to date.
    startWeightDate: profile.startWeightDate ?? listDailyWeights(weightEntries)[0]?.date ?? today,
    goalWeight: formatWeightText({ ...units, storedKg: profile.goalWeightKg }),
    proteinTargetG: formatDecimalText(profile.proteinTargetG, decimalSeparator),
    calorieTargetKcal: formatDecimalText(profile.calorieTargetKcal, decimalSeparator),
  };
}

export function createProfileFormSchema({
  profile,
  decimalSeparator,
  today,
}: ProfileFormOptions): z.ZodType<ProfileEdits, ProfileFormText> {
  const units = { unitSystem: profile.unitSystem, decimalSeparator };
  const targetSchema = createOptionalDecimalSchema(decimalSeparator);
  return profileSchema
    .pick({ displayName: true, sex: true, fitnessLevel: true, location: true })
    .extend({
      height: createHeightSchema({ ...units, storedCm: profile.heightCm }),
      birthYear: createBirthYearSchema(today),
      startWeight: createOptionalWeightSchema({ ...units, storedKg: profile.startWeightKg }),
      startWeightDate: localDateSchema.refine(
        (date) => date <= today || date === profile.startWeightDate,
        'Choose today or an earlier date.',
      ),
      goalWeight: createOptionalWeightSchema({ ...units, storedKg: profile.goalWeightKg }),
      proteinTargetG: targetSchema.pipe(profileSchema.shape.proteinTargetG),
      calorieTargetKcal: targetSchema.pipe(profileSchema.shape.calorieTargetKcal),
      equipment: z.array(z.enum(EQUIPMENT_TYPES)),
    })
    .transform(({ height, startWeight, startWeightDate, goalWeight, equipment, ...fields }) => ({
      ...fields,
      heightCm: height,
      startWeightKg: startWeight,
      startWeightDate: startWeight === null ? null : startWeightDate,
      goalWeightKg: goalWeight,
      equipment: equipment.length === 0 && profile.equipment === null ? null : equipment,
    }));
}

/** Parses a form during typing. A field that is invalid in `values` is read from `defaultValues`. */
export function parseValidProfileFields(input: {
  schema: z.ZodType<ProfileEdits, ProfileFormText>;
  values: ProfileFormText;
  defaultValues: ProfileFormText;
}): ProfileEdits | undefined {
  const { schema, values, defaultValues } = input;
  const invalidNames = new Set(schema.safeParse(values).error?.issues.map(({ path }) => path[0]));
  const validEntries = Object.entries(values).filter(([name]) => !invalidNames.has(name));
  return schema.safeParse({ ...defaultValues, ...Object.fromEntries(validEntries) }).data;
}

/** Omits the fields that equal those of `profile`, so that a save keeps another phone's edits. */
export function getChangedProfileFields(
  profile: ProfileEdits,
  edits: ProfileEdits,
): Partial<ProfileEdits> {
  const changedNames = (Object.keys(edits) as (keyof ProfileEdits)[]).filter(
    (name) => JSON.stringify(edits[name]) !== JSON.stringify(profile[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, edits[name]]));
}
