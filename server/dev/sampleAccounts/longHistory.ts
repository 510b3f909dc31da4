import { MAX_NOTE_LENGTH, type AccountRecords, type LocalDate } from '@evenstep/core';
import { addMeals } from './mealRecords.ts';
import { addShownMilestones } from './milestoneRecords.ts';
import { addHealthDays, addSymptoms, addWeights } from './progressRecords.ts';
import { listDays, SampleHistory } from './sampleHistory.ts';
import { addDoseLogs, addMedication } from './treatmentRecords.ts';

const DEFAULT_LEVEL_DAYS = 56;

// The amounts rise and fall in a cycle, so that consecutive levels always differ.
const PRODUCTS = {
  weekly: { productId: 'zepbound', amountsMg: [2.5, 5, 7.5, 10, 12.5, 15, 12.5, 10, 7.5, 5] },
  daily: { productId: 'wegovy_tablets', amountsMg: [1.5, 4, 9, 25, 9, 4] },
} as const;

const WEEKLY_SYMPTOM_TYPES = ['nausea', 'fatigue', 'constipation'] as const;

const LONG_NOTE = 'Felt queasy after lunch, so I ate a small dinner and went to bed early. '
  .repeat(8)
  .slice(0, MAX_NOTE_LENGTH)
  .trim();

interface LongHistoryOptions {
  today: LocalDate;
  dayCount: number;
  scheduleType: 'weekly' | 'daily';
  /** Defaults to one level for every 8 weeks. */
  levelCount?: number;
  hasLongNotes?: boolean;
}

/** Returns an account with complete records on each of the `dayCount` days before `today`. */
export function createLongHistory(options: LongHistoryOptions): AccountRecords {
  const { today, dayCount, levelCount = Math.ceil(dayCount / DEFAULT_LEVEL_DAYS) } = options;
  const { productId, amountsMg } = PRODUCTS[options.scheduleType];
  const note = options.hasLongNotes ? LONG_NOTE : null;
  const lastDay = dayCount - 1;
  const days = listDays(0, lastDay);

  const history = new SampleHistory(today, dayCount);
  history.addProfile({
    displayName: 'Sample Patient',
    birthYear: 1980,
    heightCm: 175,
    startWeightKg: 120,
    goalWeightKg: 85,
  });
  addMedication(history, {
    productId,
    schedules: [{ startDay: 0 }],
    levels: Array.from({ length: levelCount }, (_, index) => ({
      day: Math.floor((index * dayCount) / levelCount),
      amountMg: amountsMg[index % amountsMg.length] ?? amountsMg[0],
      changeReason: index === 0 ? undefined : 'other',
      note,
    })),
  });
  addDoseLogs(history, options.scheduleType === 'daily' ? days : listDays(0, lastDay, 7), { note });
  addWeights(history, {
    days,
    points: [
      [0, 120],
      [dayCount, Math.max(120 - dayCount * 0.06, 90)],
    ],
  });
  for (const day of days) {
    const type = WEEKLY_SYMPTOM_TYPES[day % 7];
    if (type) addSymptoms(history, type, { [day]: (day % 5) + 1 }, { note });
  }
  addMeals(history, days);
  addHealthDays(history, days);
  addShownMilestones(history);
  return history.records;
}
