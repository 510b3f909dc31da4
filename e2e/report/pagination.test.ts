import { PAGE_MARGIN_PT } from '@evenstep/core';
import { expect, test } from '@playwright/test';
import { extractImages, extractTextItems } from 'unpdf';
import { createLongHistory } from '../../server/dev/sampleAccounts/index.ts';
import { printPdf, renderCaseHtml } from './printReport.ts';
import { readPageTexts } from './readPdf.ts';
import { createSampleCases } from './sampleCases.ts';
import { createWorstCase } from './worstCase.ts';

const TODAY = '2027-01-11';

// The free height below the footer absorbs differences between fonts and print engines.
const MIN_RESERVE_PT = 30;

const CASES = {
  ...createSampleCases(TODAY),
  'one year of tablets': {
    records: createLongHistory({ today: TODAY, dayCount: 365, scheduleType: 'daily' }),
    today: TODAY,
  },
  'Japanese text': createWorstCase(TODAY, '昼食の後、「吐き気」がありました。'),
  'Cyrillic text': createWorstCase(TODAY, 'ТОШНОТА ЖЖЕНИЕ '),
  'one wide word': createWorstCase(TODAY, 'W'),
  'emoji text': createWorstCase(TODAY, '🤢'),
  'many newlines': createWorstCase(TODAY, 'a\n'),
  'ten long lines': createWorstCase(TODAY, `${'吐'.repeat(49)}\n`),
};

// A PDF can map an ideograph's glyph to the identical Kangxi radical, which NFKC maps back.
const normalizeText = (text: string) => text.normalize('NFKC').replace(/\s/g, '');

for (const [name, reportCase] of Object.entries(CASES)) {
  for (const paperName of ['letter', 'a4'] as const) {
    test(`${name} on ${paperName} has one sheet for each numbered page`, async ({ page }) => {
      const pdf = await printPdf(page, renderCaseHtml(reportCase, paperName), paperName);
      const { items: sheets } = await extractTextItems(new Uint8Array(pdf));

      for (const [index, items] of sheets.entries()) {
        const footer = items.find((item) => item.str.startsWith('Page '));
        expect(footer.str).toBe(`Page ${index + 1} of ${sheets.length}`);
        expect(footer.y).toBeGreaterThan(PAGE_MARGIN_PT + MIN_RESERVE_PT);
      }
    });
  }
}

test('an engine whose CSS pixel is 15% larger prints the same pages', async ({ page }) => {
  expect(await readPageTexts(page, CASES.tablets, 1.15)).toEqual(
    await readPageTexts(page, CASES.tablets),
  );
});

test('every page has the name, and a continued table repeats its header', async ({ page }) => {
  const pageTexts = await readPageTexts(page, CASES['two-years']);
  const dosePageTexts = pageTexts.filter((text) => /belly On time/.test(text));

  expect(dosePageTexts.length).toBeGreaterThan(1);
  for (const text of dosePageTexts) expect(text).toContain('Date Time Medication Dose Site Status');
  for (const text of pageTexts) expect(text).toContain('Sample Patient');
});

for (const name of ['worst-case', 'Japanese text']) {
  test(`${name} prints every note, the questions and the name in full`, async ({ page }) => {
    const { records, options } = CASES[name];
    const text = normalizeText((await readPageTexts(page, CASES[name])).join(''));
    const countMatches = (part: string) => text.split(normalizeText(part)).length - 1;
    const startedLevelCount = 7;

    expect(countMatches(`Note: ${options.questions}`)).toBe(
      startedLevelCount + records.doseLog.length + records.symptom.length,
    );
    expect(countMatches(`QUESTIONS ${options.questions}`)).toBe(1);
    expect(countMatches(`summary ${options.patientName}`)).toBe(countMatches('Created with'));
  });
}

test('page 1 has no raster image and no text below 8 pt', async ({ page }) => {
  const pdf = await printPdf(page, renderCaseHtml(CASES['worst-case'], 'a4'), 'a4');
  const { items } = await extractTextItems(new Uint8Array(pdf));
  const fontSizes = items[0].filter((item) => item.str.trim()).map((item) => item.fontSize);

  expect(fontSizes.length).toBeGreaterThan(100);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(8);
  expect(await extractImages(new Uint8Array(pdf), 1)).toEqual([]);
});
