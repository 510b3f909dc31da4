import { addDays } from '@evenstep/core';
import {
  createDoseLevel,
  createDoseLog,
  createFoodItem,
  createMeal,
  createSymptom,
  createWeeklySchedule,
} from '@evenstep/core/test';
import { expect, test } from '@playwright/test';
import { readPageTexts } from './readPdf.ts';
import { createSampleCases } from './sampleCases.ts';
import { createWorstCase } from './worstCase.ts';

const MONDAY = '2026-06-01';

async function readText(page, records, options = {}, today = MONDAY) {
  const treatment = {
    doseSchedule: [createWeeklySchedule({ startDate: MONDAY })],
    doseLevel: [createDoseLevel({ startDate: MONDAY })],
  };
  const pageTexts = await readPageTexts(page, {
    records: { ...treatment, ...records },
    options,
    today,
  });
  return pageTexts.join(' ');
}

test('page 1 of six months of treatment has the figures that a prescriber needs', async ({
  page,
}) => {
  const [firstPageText] = await readPageTexts(page, createSampleCases('2027-01-11').pro);

  for (const expectedText of [
    'Zepbound 5 mg',
    'Planned: 7.5 mg from Jan 25, 2027',
    '−8.3 kg (−8.7%)',
    'Baseline 95.0 kg, BMI 32.9, Jul 20, 2026',
    '5% loss first reached Oct 10, 2026',
    '22 of 23 logged',
    '7.5 mg Oct 12 – Nov 8, 2026 4 3 of 4 −2.4 kg in 28 days −0.60 kg 9 of 28, worst 5',
    'Nausea 14 2.9 5',
    'Nausea was bad on 7.5 mg.',
  ])
    expect(firstPageText).toContain(expectedText);
});

test('a 0.25 mg dose is never rounded', async ({ page }) => {
  const text = await readText(page, {
    doseLog: [createDoseLog({ takenAt: `${MONDAY}T09:00:00.000Z` })],
  });

  expect(new Set(text.match(/[\d.]+ mg/g))).toEqual(new Set(['0.25 mg']));
});

test('12 Mondays before the first level and schedule are all listed', async ({ page }) => {
  const doseLog = Array.from({ length: 12 }, (_, index) =>
    createDoseLog({ takenAt: `${addDays('2026-03-09', index * 7)}T09:00:00.000Z` }),
  );

  const text = await readText(page, { doseLog });

  expect(text).toContain('Treatment began Mar 9, 2026');
  expect(text).toContain('12 logged, 0 due 12 before tracking began');
  expect(new Set(text.match(/Mon, \w+ \d+, 2026 9:00 AM Wegovy 0.25 mg Left belly/g)).size).toBe(
    12,
  );
});

test('markup and non-Latin text are printed literally', async ({ page }) => {
  const note = 'тошнота, 吐き気, <b>after</b> & before';
  const symptom = [createSymptom({ occurredAt: `${MONDAY}T09:00:00.000Z`, note })];

  const text = await readText(
    page,
    { symptom },
    { patientName: 'Sample <!--', includesNotes: true },
  );

  expect(text).toContain('Sample <!--');
  expect(text).toContain(note);
});

test('markup in any text field creates no element and no request', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await readPageTexts(
    page,
    createWorstCase(MONDAY, '<u></title></svg>"><img src="a.png"><script>'),
  );

  await expect(page.locator('u, script, [src], [href]')).toHaveCount(0);
  expect(requestUrls).toEqual([]);
});

test('nutrition averages count 0 g, and skip a day without meals', async ({ page }) => {
  const records = {
    meal: [
      createMeal({ id: 'monday', eatenAt: '2026-06-01T12:00:00.000Z' }),
      createMeal({ id: 'wednesday', eatenAt: '2026-06-03T12:00:00.000Z' }),
    ],
    foodItem: [
      createFoodItem({ mealId: 'monday', kcal: 1400, carbsG: 0 }),
      createFoodItem({ mealId: 'wednesday', kcal: 1600, carbsG: 100 }),
    ],
  };

  const text = await readText(page, records, {}, '2026-06-03');

  expect(text).toContain('Calories 1,500 kcal 2 of 3');
  expect(text).toContain('Carbs, fat 50 g, 1 g 2 of 3');
});
