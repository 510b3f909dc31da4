import { describe, expect, it } from 'vitest';
import { createDoseLevel, createDoseLog, createReportLog } from '../../../test/factories.ts';
import {
  createReportFormSchema,
  findFirstTreatmentDate,
  findLastReportDate,
  formatReportFileName,
  getDefaultReportFormValues,
  getPaperName,
} from '../index.ts';

const CONTEXT = {
  today: '2026-06-30',
  treatmentStartDate: '2025-11-03',
  lastReportDate: '2026-05-12',
};

function parseForm(values, context = CONTEXT) {
  return createReportFormSchema(context).safeParse({
    ...getDefaultReportFormValues('Sam Lee', context),
    ...values,
  });
}

describe('the form', () => {
  it.each([
    ['days_30', '2026-06-01'],
    ['days_90', '2026-04-02'],
    ['since_last_report', '2026-05-12'],
    ['whole_treatment', '2025-11-03'],
  ])('starts the %s range on %s', (preset, startDate) => {
    expect(parseForm({ preset }).data.range).toEqual({ startDate, endDate: '2026-06-30' });
  });

  it('covers only today when the treatment starts later', () => {
    const { data } = parseForm(
      { preset: 'whole_treatment' },
      { ...CONTEXT, treatmentStartDate: '2026-07-06' },
    );

    expect(data.range).toEqual({ startDate: '2026-06-30', endDate: '2026-06-30' });
  });

  it.each([
    [{ preset: 'custom', endDate: '2026-07-01' }, 'Choose today or an earlier date.'],
    [{ preset: 'custom', endDate: '2026-04-01' }, 'Choose a date on or before the last day.'],
    [{ sections: [] }, 'Include at least one section.'],
    [{ patientName: '  ' }, 'Enter a name.'],
    [{ questions: 'x'.repeat(501) }, 'Use at most 500 characters.'],
  ])('rejects input %#', (values, message) => {
    expect(parseForm(values).error.issues).toMatchObject([{ message }]);
  });
});

it('starts the treatment at a log that precedes the first level', () => {
  const doseLevel = [createDoseLevel({ startDate: '2026-06-01' })];
  const doseLog = [createDoseLog({ takenAt: '2026-03-10T02:00:00.000Z', utcOffsetMinutes: -420 })];

  expect(findFirstTreatmentDate({ doseLevel, doseLog })).toBe('2026-03-09');
});

it('finds the last date that a report from an earlier day covered', () => {
  const reportLogs = [
    createReportLog({ createdAt: '2026-05-12T12:00:00.000Z', endDate: '2026-05-12' }),
    createReportLog({ createdAt: '2026-06-01T12:00:00.000Z', endDate: '2026-02-28' }),
    createReportLog({ createdAt: '2026-06-30T12:00:00.000Z', endDate: '2026-06-30' }),
  ];

  expect(findLastReportDate(reportLogs, '2026-06-30')).toBe('2026-05-12');
});

it.each([
  ['Zoë O’Neil', 'GLP-1-report-Zoë-O-Neil-2026-06-30.pdf'],
  ['山田 花子', 'GLP-1-report-山田-花子-2026-06-30.pdf'],
  ['../A/B: 100%?', 'GLP-1-report-A-B-100-2026-06-30.pdf'],
  ['🙂', 'GLP-1-report-2026-06-30.pdf'],
])('names the file for the patient %s', (patientName, expectedName) => {
  const range = { startDate: '2026-06-01', endDate: '2026-06-30' };

  expect(formatReportFileName({ patientName, range })).toBe(expectedName);
});

it.each([
  ['CA', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('selects the paper of region %s', (regionCode, expectedPaperName) => {
  expect(getPaperName(regionCode)).toBe(expectedPaperName);
});
