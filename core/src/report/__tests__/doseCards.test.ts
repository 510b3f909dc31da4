import { describe, expect, it } from 'vitest';
import { createIntervalSchedule, createWeeklySchedule } from '../../../test/factories.ts';
import { createLog, createPausedRecords, RECORDS } from './juneRecords.ts';
import { renderText } from './renderReport.ts';

function addSchedule(records, schedule) {
  return { ...records, doseSchedule: [...records.doseSchedule, schedule] };
}

describe('the current dose card', () => {
  it.each([
    ['2026-06-24', 'Paused since Jun 25, 2026 (surgery)'],
    ['2026-05-20', 'Paused since before this period (surgery)'],
    ['2026-07-05', 'Planned: pause from Jul 6, 2026 (surgery)'],
  ])('reports a pause after %s', (endDate, expectedText) => {
    expect(renderText(createPausedRecords(endDate))).toContain(expectedText);
  });

  it('reports a planned schedule', () => {
    const schedule = createIntervalSchedule({ startDate: '2026-07-06', intervalDays: 10 });

    expect(renderText(addSchedule(RECORDS, schedule))).toContain(
      'Planned: Every 10 days from Jul 6, 2026',
    );
  });

  it('reports the end of a pause once', () => {
    const schedule = createWeeklySchedule({ startDate: '2026-07-06' });
    const text = renderText(addSchedule(createPausedRecords('2026-06-24'), schedule));

    expect(text.match(/\w+ Jul 6, 2026/g)).toEqual(['resumes Jul 6, 2026']);
  });

  it('omits a schedule that ended before its replacement starts', () => {
    const doseSchedule = [
      createWeeklySchedule({ startDate: '2026-03-02', endDate: '2026-06-28' }),
      createWeeklySchedule({ startDate: '2026-07-02', doseWeekdays: [4] }),
    ];

    expect(renderText({ ...RECORDS, doseSchedule })).not.toContain('Mondays');
  });
});

describe('the adherence card', () => {
  it('counts a late log whose scheduled date precedes the range', () => {
    const range = { startDate: '2026-06-10', endDate: '2026-06-30' };

    expect(renderText(RECORDS, { range })).toContain(
      '1 of 2 logged 1 on time, 0 late Not logged: Jun 15 Plus 1 due outside this period',
    );
  });

  it('counts the logs whose amount differs from their level', () => {
    const doseLog = [createLog('06-08'), createLog('06-15'), createLog('06-22', { amountMg: 0.5 })];

    expect(renderText({ ...RECORDS, doseLog })).toContain('1 at a different amount');
  });

  it('reports the days since the last log when they exceed the longest interval', () => {
    const doseLog = [createLog('06-01'), createLog('06-08')];

    expect(renderText({ ...RECORDS, doseLog })).toContain(
      'Longest interval 7 days None in the last 22 days',
    );
  });

  it('omits the days since the last log otherwise', () => {
    expect(renderText(RECORDS)).not.toContain('None in the last');
  });

  it.each([
    ['2026-06-03', 'Paused Jun 4 – Jun 21 (surgery)'],
    ['2026-05-20', 'Paused through Jun 21 (surgery)'],
  ])('reports a pause after %s that has ended', (endDate, expectedText) => {
    const schedule = createWeeklySchedule({ startDate: '2026-06-22' });

    expect(renderText(addSchedule(createPausedRecords(endDate), schedule))).toContain(expectedText);
  });

  it('gives a current pause no end date', () => {
    expect(renderText(createPausedRecords('2026-06-24'))).not.toContain('Paused Jun 25 – Jun 30');
  });
});
