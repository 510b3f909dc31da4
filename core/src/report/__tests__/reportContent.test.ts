import { describe, expect, it } from 'vitest';
import {
  createDailySchedule,
  createDoseLevel,
  createDoseLog,
  createFoodItem,
  createHealthDaily,
  createMeal,
  createProfile,
  createSymptom,
  createWeeklySchedule,
  createWeightEntry,
} from '../../../test/factories.ts';
import { addDays } from '../../dates/index.ts';
import { REPORT_SECTIONS } from '../index.ts';
import { renderHtml, renderText } from './renderReport.ts';

const createLog = (monthDay, fields = {}) =>
  createDoseLog({ takenAt: `2026-${monthDay}T09:00:00.000Z`, ...fields });

const PROFILE = createProfile({ heightCm: 170, startWeightKg: 100, startWeightDate: '2026-03-02' });

const RECORDS = {
  profile: [PROFILE],
  doseSchedule: [createWeeklySchedule({ startDate: '2026-03-02' })],
  doseLevel: [
    createDoseLevel({ startDate: '2026-03-02', changeReason: 'cost', note: 'March note' }),
    createDoseLevel({ startDate: '2026-06-15', amountMg: 0.5, note: 'June note' }),
    createDoseLevel({ startDate: '2026-07-13', amountMg: 1 }),
  ],
  doseLog: [
    createLog('05-25'),
    createLog('06-01'),
    createLog('06-02', { note: 'Forgot the first one' }),
    createLog('06-11'),
    createLog('06-22', { amountMg: 0.5 }),
  ],
  weightEntry: Object.entries({
    '04-20': 95,
    '05-28': 93.3,
    '06-01': 92,
    '06-15': 91,
    '06-29': 90,
  }).map(([monthDay, weightKg]) => createWeightEntry({ date: `2026-${monthDay}`, weightKg })),
  symptom: [
    createSymptom({ type: 'reflux', occurredAt: '2026-05-31T23:59:00.000Z' }),
    createSymptom({ occurredAt: '2026-06-23T12:00:00.000Z', severity: 4 }),
  ],
  meal: [createMeal({ id: 'meal-1', eatenAt: '2026-06-03T12:00:00.000Z' })],
  foodItem: [createFoodItem()],
  healthDaily: [createHealthDaily({ date: '2026-06-03', steps: 4200 })],
};

const createPausedRecords = (endDate) => ({
  ...RECORDS,
  doseSchedule: [
    createWeeklySchedule({ startDate: '2026-03-02', endDate, pauseReason: 'surgery' }),
  ],
});

describe('the summary', () => {
  it.each([
    'Recorded by the patient. Treatment began Mar 2, 2026.',
    'Wegovy 0.5 mg semaglutide injection · Mondays Since Jun 15, 2026 (2 weeks)',
    'Last dose 0.5 mg, Jun 22, 2026 Planned: 1 mg from Jul 13, 2026',
    '−10.0 kg (−10.0%) Baseline 100.0 kg, BMI 34.6, Mar 2, 2026',
    'Latest 90.0 kg, BMI 31.1, Jun 29, 2026 5% loss first reached Apr 20, 2026',
    '3 of 4 logged 2 on time, 1 late Not logged: Jun 15 Plus 1 unscheduled Longest interval 11 days',
    '0.5 mg Since Jun 15, 2026 2 1 of 2 −1.0 kg in 14 days −0.50 kg 1 of 16, worst 4 Increased',
    'Nausea 1 4.0 4 · 1 · · · · · ·',
    'Steps 4,200 1 of 30',
  ])('contains "%s"', (expectedText) => {
    expect(renderText(RECORDS)).toContain(expectedText);
  });

  it('describes the last day of a past range', () => {
    const text = renderText(RECORDS, { range: { startDate: '2026-06-01', endDate: '2026-06-10' } });

    expect(text).toContain('At period end Wegovy 0.25 mg');
    expect(text).toContain('Last dose 0.25 mg, Jun 2, 2026 Later: 0.5 mg from Jun 15, 2026');
    expect(text).toContain('Latest 92.0 kg');
  });

  it.each([
    ['2026-06-24', 'Paused since Jun 25, 2026 (surgery)'],
    ['2026-05-20', 'Paused since before this period (surgery)'],
    ['2026-07-05', 'Planned: pause from Jul 6, 2026 (surgery)'],
  ])('reports a pause after %s', (endDate, expectedText) => {
    expect(renderText(createPausedRecords(endDate))).toContain(expectedText);
  });

  it('has no days after the dose for daily dosing', () => {
    const doseSchedule = [createDailySchedule({ startDate: '2026-03-02' })];

    expect(renderText({ ...RECORDS, doseSchedule })).not.toContain('Days after the dose');
  });

  it('lists the latest five dose periods, and a later page lists all', () => {
    const doseLevel = [1, 2, 3, 4, 5, 6].map((day) =>
      createDoseLevel({ startDate: `2026-06-0${day}`, amountMg: day }),
    );
    const [firstPage, laterPages] = renderText({ ...RECORDS, doseLevel }).split('Page 1 of');

    expect(firstPage).toContain('Latest 5 of 6');
    expect(firstPage).not.toContain('1 mg Jun 1, 2026');
    expect(laterPages).toContain('1 mg Wegovy Jun 1, 2026');
  });

  it('keeps a rare severe symptom when not all symptoms fit', () => {
    const occurredAt = '2026-06-23T12:00:00.000Z';
    const mildSymptoms = Array.from({ length: 40 }, (_, index) =>
      createSymptom({ type: 'other', customText: `Mild ${index % 20}`, severity: 1, occurredAt }),
    );
    const symptom = [...mildSymptoms, createSymptom({ type: 'vomiting', severity: 5, occurredAt })];

    expect(renderText({ ...RECORDS, symptom }).split('Page 1 of')[0]).toContain('Vomiting 1 5.0 5');
  });
});

it('prints kg beside every weight in lb', () => {
  const text = renderText({ ...RECORDS, profile: [{ ...PROFILE, unitSystem: 'imperial' }] });

  expect(text).toContain('Latest, Jun 29, 2026: 198.4 lb (90.0 kg)');
  expect(text).not.toMatch(/\d lb(?! \([−+]?[\d.]+ kg\))/);
});

it('lists one weigh-in a week when there are more than 31', () => {
  const weightEntry = Array.from({ length: 32 }, (_, index) =>
    createWeightEntry({ date: addDays('2026-05-30', index) }),
  );
  const range = { startDate: '2026-05-30', endDate: '2026-06-30' };

  expect(renderText({ weightEntry }, { range }).match(/Typed in/g)).toHaveLength(6);
});

it.each(REPORT_SECTIONS)('says "None recorded" for an empty %s section', (section) => {
  expect(renderText({}, { sections: [section] })).toContain('None recorded');
});

describe('disclosure', () => {
  it.each(['May', '93.3', 'Reflux', 'March note', 'Cost'])(
    'omits "%s" from before the range',
    (text) => {
      expect(renderText(RECORDS)).not.toContain(text);
    },
  );

  it('omits a pause that starts after a past range', () => {
    expect(renderText(createPausedRecords('2026-07-05'), { today: '2026-07-02' })).not.toMatch(
      /pause/i,
    );
  });

  it.each(['June note', 'Forgot the first one'])('prints the note "%s" only on request', (note) => {
    expect(renderText(RECORDS)).toContain(`Note: ${note}`);
    expect(renderHtml(RECORDS, { includesNotes: false })).not.toContain(note);
  });

  describe.each([
    [
      'doses',
      /\bdose|wegovy|mg/i,
      { medication: [], doseSchedule: [], doseLevel: [], doseLog: [] },
    ],
    ['weight', /weigh|kg|BMI/i, { weightEntry: [], profile: [createProfile()] }],
    ['symptoms', /symptom|severity/i, { symptom: [] }],
    ['nutrition', /nutrition|protein|kcal/i, { meal: [], foodItem: [] }],
    ['health', /health|steps/i, { healthDaily: [] }],
  ])('without the %s section', (section, vocabularyPattern, emptyRecords) => {
    const options = { sections: REPORT_SECTIONS.filter((name) => name !== section) };

    it('the HTML does not depend on its records', () => {
      expect(renderHtml(RECORDS, options)).toBe(
        renderHtml({ ...RECORDS, ...emptyRecords }, options),
      );
    });

    it('no text mentions it', () => {
      expect(renderText(RECORDS, options)).not.toMatch(vocabularyPattern);
    });
  });
});

it('sets no page margin for a print engine that applies its own', () => {
  expect(renderHtml(RECORDS)).not.toContain('@page');
});
