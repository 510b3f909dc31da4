import { addDays, getWeekday, type LocalDate } from '@evenstep/core';
import { createDoseLevel, createDoseLog, createWeeklySchedule } from '@evenstep/core/test';
import { createLongHistory, createSampleAccounts } from '../../server/dev/sampleAccounts/index.ts';
import type { ReportCase } from './printReport.ts';
import { createWorstCase } from './worstCase.ts';

const QUESTIONS_BY_EMAIL: Record<string, string> = {
  'pro@example.com':
    'Nausea was bad on 7.5 mg. Is there anything I can take for it before we try again?',
};

/** Returns the reports that `npm run report:samples` writes, by file name. */
export function createSampleCases(today: LocalDate): Record<string, ReportCase> {
  const defaultRange = { startDate: addDays(today, -89), endDate: today };
  const accountCases = createSampleAccounts(today).flatMap(({ email, records }) => {
    const [name] = email.split('@');
    const questions = QUESTIONS_BY_EMAIL[email] ?? null;
    return [
      [name, { records, today, options: { questions } }],
      [`${name}-90-days`, { records, today, options: { questions, range: defaultRange } }],
    ];
  });
  return {
    ...Object.fromEntries(accountCases),
    'one-dose': {
      records: {
        doseSchedule: [
          createWeeklySchedule({ startDate: today, doseWeekdays: [getWeekday(today)] }),
        ],
        doseLevel: [createDoseLevel({ startDate: today })],
        doseLog: [createDoseLog({ takenAt: `${today}T00:00:00.000Z` })],
      },
      today,
      options: { range: defaultRange },
    },
    'two-years': {
      records: createLongHistory({
        today,
        dayCount: 730,
        scheduleType: 'weekly',
        hasLongNotes: true,
      }),
      today,
      options: { includesNotes: true },
    },
    'worst-case': createWorstCase(today, 'Maximiliana Wolfeschlegel-Montgomery '),
  };
}
