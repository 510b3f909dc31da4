import { z } from 'zod';
import type { LocalDate } from '../dates/index.ts';
import { createDoseTextSchema, parseField } from '../forms/index.ts';
import { formatDecimalText, formatDose, type DecimalSeparator } from '../numbers/index.ts';
import { doseLevelSchema, profileSchema, type Profile } from '../records/index.ts';
import { createOptionalWeightSchema, formatWeightText } from '../weight/index.ts';
import { createBoundedDateSchema, createDateBounds } from './dateBounds.ts';
import {
  findEarlierStartWeightKg,
  type EarlierHistory,
  type UntrackedLevels,
} from './earlierHistory.ts';
import type { LevelText } from './levelEdits.ts';

export interface EarlierHistoryText extends Pick<Profile, 'unitSystem'> {
  lastLevelDate: LocalDate;
  earlierLevels: LevelText[];
  startWeight: string;
  startWeightDate: LocalDate;
}

interface FormOptions {
  untracked: UntrackedLevels;
  profile: Profile;
  decimalSeparator: DecimalSeparator;
  today: LocalDate;
}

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
      .map(({ amountMg, startDate, changeReason, note }) => ({
        amountText: formatDecimalText(amountMg, decimalSeparator),
        startDate,
        changeReason,
        note,
      }))
      .reverse(),
    unitSystem,
    startWeight: formatWeightText({ storedKg, unitSystem, decimalSeparator }),
    startWeightDate: storedDate ?? (earlierLevels[0] ?? lastLevel).startDate,
  };
}

export function createEarlierHistorySchema(
  options: FormOptions,
): z.ZodType<EarlierHistory, EarlierHistoryText> {
  const { untracked, profile, decimalSeparator, today } = options;
  const storedKg = findEarlierStartWeightKg(profile, untracked);
  const levelSchema = doseLevelSchema
    .pick({ startDate: true, changeReason: true, note: true })
    .extend({ amountText: createDoseTextSchema(untracked.medication.productId, decimalSeparator) })
    .transform(({ amountText: amountMg, ...fields }) => ({ ...fields, amountMg }));

  return z
    .object({
      lastLevelDate: createBoundedDateSchema(untracked.lastLevelBounds),
      earlierLevels: z.array(levelSchema),
      unitSystem: profileSchema.shape.unitSystem,
      startWeight: z.string(),
      startWeightDate: createBoundedDateSchema(createDateBounds(today, { through: [today] })),
    })
    .transform(({ unitSystem, startWeight, ...answers }, context) => {
      const dates = answers.earlierLevels.map(({ startDate }) => startDate);
      for (const [index, date] of dates.entries()) {
        const addIssue = (message: string): void =>
          context.addIssue({
            code: 'custom',
            path: ['earlierLevels', index, 'startDate'],
            message,
          });
        if (date >= answers.lastLevelDate)
          addIssue(`Choose a date before you started ${formatDose(untracked.lastLevel.amountMg)}.`);
        else if (dates.indexOf(date) < index) addIssue('Another dose already starts on this date.');
      }
      const weightSchema = createOptionalWeightSchema({ storedKg, unitSystem, decimalSeparator });
      return {
        ...answers,
        startWeightKg: parseField(context, 'startWeight', weightSchema, startWeight),
      };
    });
}
