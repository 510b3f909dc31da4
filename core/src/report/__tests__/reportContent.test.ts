import { describe, expect, it } from 'vitest';
import {
  createDailySchedule,
  createDoseLevel,
  createSymptom,
  createWeeklySchedule,
  createWeightEntry,
} from '../../../test/factories.ts';
import { addDays } from '../../dates/index.ts';
import { REPORT_SECTIONS } from '../index.ts';
import { createLog, PROFILE, RECORDS } from './juneRecords.ts';
import { renderHtml, renderText } from './renderReport.ts';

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

  it('says that the period has no weigh-in when all are earlier', () => {
    const range = { startDate: '2026-06-02', endDate: '2026-06-10' };

    expect(renderText(RECORDS, { range })).toContain('Mar 2, 2026 No weigh-in in this period');
  });

  it.each([
    ['2026-06-15', true],
    ['2026-06-29', false],
  ])(
    'after daily dosing until %s, has days after the dose for Jun 23: %s',
    (startDate, expected) => {
      const doseSchedule = [
        createDailySchedule({ startDate: '2026-03-02' }),
        createWeeklySchedule({ startDate }),
      ];

      expect(renderText({ ...RECORDS, doseSchedule }).includes('Days after the dose')).toBe(
        expected,
      );
    },
  );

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

describe('a treatment that began before the first schedule', () => {
  const records = {
    doseLevel: RECORDS.doseLevel,
    doseSchedule: [createWeeklySchedule({ startDate: '2026-06-22' })],
    doseLog: [createLog('06-08')],
  };

  it('claims no symptom-free days for an untracked level', () => {
    expect(renderText(records)).toContain('Too few weigh-ins – Not tracked Started');
  });

  it('states when tracking began', () => {
    expect(renderText(records)).toContain('Tracking began Jun 22, 2026');
  });

  it('does not call an earlier log unscheduled', () => {
    expect(renderText(records)).not.toMatch(/unscheduled/i);
  });
});

it('starts the timeline at the first record of a mostly empty range', () => {
  const records = {
    doseLevel: [createDoseLevel({ startDate: '2026-06-01' })],
    doseLog: [createLog('06-01')],
  };
  const renderTimeline = (startDate) =>
    renderHtml(records, { range: { startDate, endDate: '2026-06-30' } }).match(
      /<svg class="timeline".*?<\/svg>/s,
    )[0];

  expect(renderTimeline('2026-04-02')).toBe(renderTimeline('2026-06-01'));
});

it('prints kg beside every weight in lb', () => {
  const text = renderText({ ...RECORDS, profile: [{ ...PROFILE, unitSystem: 'imperial' }] });

  expect(text).toContain('Latest, Jun 29, 2026: 198.4 lb (90.0 kg)');
  expect(text).toContain('198.4 (90.0)');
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

it('sets no page margin for a print engine that applies its own', () => {
  expect(renderHtml(RECORDS)).not.toContain('@page');
});
