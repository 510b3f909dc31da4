import {
  createDailySchedule,
  createDoseLog,
  createWeeklySchedule,
} from '../../../test/factories.ts';

// Both start on Monday 2027-01-04.
export const MONDAYS = [createWeeklySchedule()];
export const DAILY = [createDailySchedule()];

/** Takes `MM-DD` (at 09:00) or `MM-DD HH:mm` in 2027 UTC. Each text becomes the log's id. */
export function createLogs(...times) {
  return times.map((id) => {
    const [date, time = '09:00'] = id.split(' ');
    return createDoseLog({ id, takenAt: `2027-${date}T${time}:00.000Z` });
  });
}
