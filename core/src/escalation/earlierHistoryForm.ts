import { z } from 'zod';
import { formatShortDate, type LocalDate } from '../dates/index.ts';
import { createDoseTextSchema, parseField } from '../forms/index.ts';
import { formatDecimalText, formatDose, type DecimalSeparator } from '../numbers/index.ts';
import {
  doseLevelSchema,
  localDateSchema,
  medicationSchema,
  profileSchema,
  type Profile,
} from '../records/index.ts';
import { createOptionalWeightSchema, formatWeightText } from '../weight/index.ts';
import { createBoundedDateSchema } from './dateBounds.ts';
import type { EarlierHistory, EarlierMedication, UntrackedLevels } from './earlierHistory.ts';
import { findEarlierStartWeightKg } from './earlierWeight.ts';
import type { LevelText } from './levelEdits.ts';

export interface EarlierHistoryText extends Pick<Profile, 'unitSystem'> {
  lastLevelDate: LocalDate;
  /** Grouped by medication, the latest medication first. */
  earlierLevels: (LevelText & { medication: EarlierMedication })[];
  startWeight: string;
  startWeightDate: LocalDate;
}

interface FormOptions {
  untracked: UntrackedLevels;
  profile: Profile;
  decimalSeparator: DecimalSeparator;
  today: LocalDate;
}

const earlierMedicationSchema = z.object({
  id: z.string(),
  name: medicationSchema.shape.name,
  productId: medicationSchema.shape.productId,
  form: medicationSchema.shape.form,
});

/** The earlier levels are newest first. */
export function toEarlierHistoryText({
  untracked,
  profile,
  decimalSeparator,
}: FormOptions): EarlierHistoryText {
  const { lastLevel, earlierLevels } = untracked;
  const { unitSystem } = profile;
  const storedKg = findEarlierStartWeightKg(profile, untracked);
  const storedDate = storedKg === null ? null : profile.startWeightDate;
  return {
    lastLevelDate: lastLevel.startDate,
    earlierLevels: earlierLevels
      .map(({ medication, level: { amountMg, startDate, changeReason, note } }) => ({
        medication,
        amountText: formatDecimalText(amountMg, decimalSeparator),
        startDate,
        changeReason,
        note,
      }))
      .reverse(),
    unitSystem,
    startWeight: formatWeightText({ storedKg, unitSystem, decimalSeparator }),
    startWeightDate: storedDate ?? (earlierLevels[0]?.level ?? lastLevel).startDate,
  };
}

/** Returns the error of each earlier level's date, or null where it has none. */
function listDateErrors(
  { lastLevelDate, earlierLevels }: Pick<EarlierHistory, 'lastLevelDate' | 'earlierLevels'>,
  { lastLevel }: UntrackedLevels,
): (string | null)[] {
  return earlierLevels.map(({ medication, startDate }, index) => {
    if (startDate >= lastLevelDate)
      return `Choose a date before you started ${formatDose(lastLevel.amountMg)}.`;

    const levelsAbove = earlierLevels.slice(0, index);
    const overlappedLevel = levelsAbove.find(
      (level) => level.medication.id !== medication.id && level.startDate <= startDate,
    );
    if (overlappedLevel)
      return `Choose a date before you started ${overlappedLevel.medication.name}.`;
    return levelsAbove.some((level) => level.startDate === startDate)
      ? 'Another dose already starts on this date.'
      : null;
  });
}

export function createEarlierHistorySchema(
  options: FormOptions,
): z.ZodType<EarlierHistory, EarlierHistoryText> {
  const { untracked, profile, decimalSeparator, today } = options;
  const { trackingDate } = untracked;
  const storedKg = findEarlierStartWeightKg(profile, untracked);
  const levelSchema = doseLevelSchema
    .pick({ startDate: true, changeReason: true, note: true })
    .extend({ medication: earlierMedicationSchema, amountText: z.string() })
    .transform(({ amountText, ...fields }, context) => {
      const amountSchema = createDoseTextSchema(fields.medication.productId, decimalSeparator);
      return { ...fields, amountMg: parseField(context, 'amountText', amountSchema, amountText) };
    });

  return z
    .object({
      lastLevelDate: createBoundedDateSchema(untracked.lastLevelBounds),
      earlierLevels: z.array(levelSchema),
      unitSystem: profileSchema.shape.unitSystem,
      startWeight: z.string(),
      startWeightDate: localDateSchema,
    })
    .transform(({ unitSystem, startWeight, ...answers }, context) => {
      const addIssue = (path: (string | number)[], message: string): void =>
        context.addIssue({ code: 'custom', path, message });
      for (const [index, message] of listDateErrors(answers, untracked).entries())
        if (message) addIssue(['earlierLevels', index, 'startDate'], message);

      // In tracked time, it would replace that day's weigh-in or be replaced by it.
      if (startWeight.trim() && answers.startWeightDate >= trackingDate)
        addIssue(
          ['startWeightDate'],
          `Choose the day you weighed this, before ${formatShortDate(trackingDate, today)}.`,
        );

      const weightSchema = createOptionalWeightSchema({ storedKg, unitSystem, decimalSeparator });
      return {
        ...answers,
        startWeightKg: parseField(context, 'startWeight', weightSchema, startWeight),
      };
    });
}
