import type { z } from 'zod';
import type { LocalDate } from '../dates/index.ts';
import type { DecimalSeparator } from '../numbers/index.ts';
import { createBirthYearSchema } from '../profile/index.ts';
import {
  getWeightEntryId,
  profileSchema,
  toDeleteWrite,
  toSaveWrite,
  type Profile,
  type RecordWrite,
  type UnitSystem,
} from '../records/index.ts';
import {
  createHeightSchema,
  createOptionalWeightSchema,
  formatHeightText,
  formatWeightText,
  type HeightText,
} from '../weight/index.ts';

export interface BodyAnswersText extends Pick<Profile, 'unitSystem' | 'sex'> {
  height: HeightText;
  currentWeight: string;
  goalWeight: string;
  birthYear: string;
}

export interface BodyAnswers extends Pick<
  Profile,
  'unitSystem' | 'sex' | 'heightCm' | 'goalWeightKg' | 'birthYear'
> {
  currentWeightKg: number | null;
}

export function createBodyAnswersSchema(options: {
  unitSystem: UnitSystem;
  decimalSeparator: DecimalSeparator;
  today: LocalDate;
}): z.ZodType<BodyAnswers, BodyAnswersText> {
  return profileSchema
    .pick({ unitSystem: true, sex: true })
    .extend({
      height: createHeightSchema(options),
      currentWeight: createOptionalWeightSchema(options),
      goalWeight: createOptionalWeightSchema(options),
      birthYear: createBirthYearSchema(options.today),
    })
    .transform(({ height, currentWeight, goalWeight, ...answers }) => ({
      ...answers,
      heightCm: height,
      currentWeightKg: currentWeight,
      goalWeightKg: goalWeight,
    }));
}

export function toBodyAnswersText({
  profile,
  decimalSeparator,
  today,
}: {
  profile: Profile;
  decimalSeparator: DecimalSeparator;
  today: LocalDate;
}): BodyAnswersText {
  const { unitSystem, sex } = profile;
  const currentWeightKg = profile.startWeightDate === today ? profile.startWeightKg : null;
  return {
    unitSystem,
    sex,
    height: formatHeightText({ storedCm: profile.heightCm, decimalSeparator }),
    currentWeight: formatWeightText({ storedKg: currentWeightKg, unitSystem, decimalSeparator }),
    goalWeight: formatWeightText({ storedKg: profile.goalWeightKg, unitSystem, decimalSeparator }),
    birthYear: String(profile.birthYear ?? ''),
  };
}

/** The current weight becomes today's entry, and the start weight unless an earlier one exists. */
export function getBodyAnswerWrites({
  answers,
  profile,
  today,
}: {
  answers: BodyAnswers;
  profile: Profile;
  today: LocalDate;
}): RecordWrite[] {
  const { currentWeightKg, ...profileFields } = answers;
  const wasAnsweredToday = profile.startWeightDate === today;
  const hasEarlierStartWeight = profile.startWeightKg !== null && !wasAnsweredToday;
  const startWeight = hasEarlierStartWeight
    ? {}
    : { startWeightKg: currentWeightKg, startWeightDate: currentWeightKg === null ? null : today };
  const writes = [toSaveWrite('profile', { ...profile, ...profileFields, ...startWeight })];

  const entryKey = { date: today, source: 'manual' } as const;
  const id = getWeightEntryId(entryKey);
  if (currentWeightKg !== null)
    writes.push(toSaveWrite('weightEntry', { id, ...entryKey, weightKg: currentWeightKg }));
  else if (wasAnsweredToday) writes.push(toDeleteWrite('weightEntry', id));
  return writes;
}
