import type { LocalTime, RecordFields } from '@evenstep/core';
import type { SampleHistory } from './sampleHistory.ts';

type SampleFood = Omit<RecordFields<'foodItem'>, 'mealId' | 'itemIndex' | 'barcode'>;

interface SampleMeal {
  time: LocalTime;
  /** Just after midnight UTC, so that today's meal is not in the future; null omits it today. */
  timeToday: LocalTime | null;
  /** Served on alternating days. */
  foods: [SampleFood, SampleFood];
}

const SAMPLE_MEALS: SampleMeal[] = [
  {
    time: '07:30',
    timeToday: '00:00',
    foods: [
      { name: 'Greek yogurt bowl', grams: 300, kcal: 320, proteinG: 26, carbsG: 36, fatG: 8 },
      { name: 'Eggs on toast', grams: 190, kcal: 360, proteinG: 22, carbsG: 26, fatG: 19 },
    ],
  },
  {
    time: '12:30',
    timeToday: '00:01',
    foods: [
      { name: 'Chicken quinoa salad', grams: 380, kcal: 500, proteinG: 38, carbsG: 42, fatG: 20 },
      { name: 'Turkey wrap', grams: 260, kcal: 460, proteinG: 30, carbsG: 44, fatG: 18 },
    ],
  },
  {
    time: '18:45',
    timeToday: null,
    foods: [
      { name: 'Salmon with rice', grams: 350, kcal: 580, proteinG: 35, carbsG: 52, fatG: 26 },
      { name: 'Beef and bean chili', grams: 400, kcal: 540, proteinG: 33, carbsG: 50, fatG: 23 },
    ],
  },
];

export function addMeals(history: SampleHistory, days: number[]): void {
  for (const day of days) {
    for (const { time, timeToday, foods } of SAMPLE_MEALS) {
      const mealTime = day === history.todayDay ? timeToday : time;
      if (mealTime === null) continue;

      const mealId = history.addRecord('meal', {
        eatenAt: history.getInstant(day, mealTime),
        utcOffsetMinutes: 0,
        method: 'manual',
        photoPath: null,
      });
      const food = (history.todayDay - day) % 2 === 0 ? foods[0] : foods[1];
      history.addRecord('foodItem', { ...food, mealId, itemIndex: 0, barcode: null });
    }
  }
}
