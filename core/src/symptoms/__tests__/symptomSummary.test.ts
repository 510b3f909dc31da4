import { expect, test } from 'vitest';
import { createDoseLog, createSymptom } from '../../../test/factories.ts';
import {
  getSeverityLabel,
  SEVERITIES,
  summarizeSymptomPatterns,
  summarizeSymptoms,
} from '../index.ts';

const doseLogs = ['2027-01-11T09:00:00Z', '2027-01-04T09:00:00Z'].map((takenAt) =>
  createDoseLog({ takenAt }),
);

const symptoms = [
  createSymptom({ type: 'fatigue', severity: 1, occurredAt: '2027-01-05T08:00:00Z' }),
  createSymptom({ severity: 2, occurredAt: '2027-01-05T08:00:00Z' }),
  createSymptom({ severity: 3, occurredAt: '2027-01-05T20:00:00Z' }),
  createSymptom({ severity: 4, occurredAt: '2027-01-13T08:00:00Z' }),
];

test('summarizes each symptom, the most frequent first', () => {
  expect(summarizeSymptoms({ symptoms, doseLogs })).toMatchObject([
    { label: 'Nausea', entryCount: 3, dayCount: 2, meanSeverity: 3, worstSeverity: 4 },
    { label: 'Fatigue', entryCount: 1, dayCount: 1, meanSeverity: 1, worstSeverity: 1 },
  ]);
});

test('buckets one symptom by days since the dose', () => {
  expect(summarizeSymptoms({ symptoms, doseLogs })[0].byDaysSinceDose.slice(0, 3)).toEqual([
    { label: '0', entryCount: 0, meanSeverity: null },
    { label: '1', entryCount: 2, meanSeverity: 2.5 },
    { label: '2', entryCount: 1, meanSeverity: 4 },
  ]);
});

test('buckets all symptoms together', () => {
  expect(summarizeSymptomPatterns({ symptoms, doseLogs }).byDaysSinceDose[1]).toEqual({
    label: '1',
    entryCount: 3,
    meanSeverity: 2,
  });
});

test.each([
  ['before the first dose', '2027-01-04T08:00:00Z', 0, undefined],
  ['at the time of a dose', '2027-01-11T09:00:00Z', 0, '0'],
  ['on a dose date before the dose', '2027-01-11T08:00:00Z', 0, '7+'],
  ['weeks after the last dose', '2027-02-11T08:00:00Z', 0, '7+'],
  ['on an earlier local date after travel', '2027-01-11T09:30:00Z', -600, '0'],
])('buckets a symptom %s', (_title, occurredAt, utcOffsetMinutes, expectedLabel) => {
  const { byDaysSinceDose: buckets } = summarizeSymptomPatterns({
    symptoms: [createSymptom({ occurredAt, utcOffsetMinutes })],
    doseLogs,
  });
  expect(buckets.find((bucket) => bucket.entryCount > 0)?.label).toBe(expectedLabel);
});

test('groups custom texts regardless of case and spacing', () => {
  const customSymptoms = ['dry  mouth', 'Dry mouth', 'Hiccups', null].map((customText) =>
    createSymptom({ type: 'other', customText }),
  );
  expect(summarizeSymptoms({ symptoms: customSymptoms, doseLogs })).toMatchObject([
    { label: 'Dry mouth', entryCount: 2 },
    { label: 'Hiccups', entryCount: 1 },
    { label: 'Other', entryCount: 1 },
  ]);
});

test('each severity has a label', () => {
  expect(SEVERITIES.map(getSeverityLabel)).toEqual([
    'Very mild',
    'Mild',
    'Moderate',
    'Severe',
    'Very severe',
  ]);
});
