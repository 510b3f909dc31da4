import { addDays, getDeviceDate, toDeviceDateTime, type LocalDate } from '../dates/index.ts';
import { findPrescription, type Treatment } from '../doseLogging/index.ts';
import {
  findScheduleInForce,
  listScheduledDates,
  matchDoseLogs,
  type TimedDoseLog,
} from '../doses/index.ts';
import type { DoseSchedule } from '../records/index.ts';
import { formatReminderId, type ReminderKind, type ReminderOccurrence } from './reminderId.ts';

/** iOS keeps 64 pending notifications and discards the rest without an error. */
export const MAX_REMINDER_COUNT = 60;

// The system discards or rejects a trigger whose time passes while it is being scheduled.
const MIN_LEAD_TIME_MS = 5000;

const REMINDER_TEXTS: Record<ReminderKind, { title: string; body: string }> = {
  dose: { title: 'Your dose is due today', body: 'Log it once you’ve taken it.' },
  followUp: { title: 'Yesterday’s dose isn’t logged', body: 'Open Evenstep to check your log.' },
};

const LAST_REMINDER_BODY = 'Open Evenstep to keep your reminders coming.';

export interface PlannedReminder extends ReminderOccurrence {
  /** Encodes every other field, so that two reminders with one id are equal. */
  id: string;
  title: string;
  body: string;
}

export interface ReminderInput extends Treatment {
  accountId: string;
  doseLogs: readonly TimedDoseLog[];
  now: Date;
}

/** Starts yesterday, whose follow-up is due today, and covers more than `MAX_REMINDER_COUNT` doses. */
function listDoseDates(schedules: DoseSchedule[], today: LocalDate): LocalDate[] {
  const cycleDays = Math.max(7, ...schedules.map(({ intervalDays }) => intervalDays ?? 0));
  const lastStartDate = schedules.reduce(
    (latestDate, { startDate }) => (startDate > latestDate ? startDate : latestDate),
    today,
  );
  const endDate = addDays(lastStartDate, cycleDays * (MAX_REMINDER_COUNT + 1));
  return listScheduledDates({ schedules, range: { startDate: addDays(today, -1), endDate } });
}

function* generateOccurrences(input: ReminderInput): Generator<ReminderOccurrence> {
  const { schedules, doseLogs, now } = input;
  const today = getDeviceDate(now);
  const loggedDates = matchDoseLogs({ schedules, doseLogs, today })
    .scheduledDoses.filter(({ doseLogId }) => doseLogId !== null)
    .map(({ date }) => date);
  const loggedDateSet = new Set(loggedDates);
  const doseDates = listDoseDates(schedules, today);
  const findSchedule = (date: LocalDate): DoseSchedule | null =>
    findScheduleInForce({ schedules, date });

  for (const [index, doseDate] of doseDates.entries()) {
    const time = findPrescription(input, doseDate)?.medication.reminderTime;
    if (!time || loggedDateSet.has(doseDate)) continue;
    yield { kind: 'dose', doseDate, fireAt: toDeviceDateTime(doseDate, time).toISOString() };

    // The next dose, a pause or a new schedule supersedes an unlogged dose.
    const nextDate = addDays(doseDate, 1);
    if (doseDates[index + 1] !== nextDate && findSchedule(nextDate) === findSchedule(doseDate)) {
      yield { kind: 'followUp', doseDate, fireAt: toDeviceDateTime(nextDate, time).toISOString() };
    }
  }
}

export function isSchedulable({ fireAt }: ReminderOccurrence, now: Date): boolean {
  return Date.parse(fireAt) >= now.getTime() + MIN_LEAD_TIME_MS;
}

function toLastReminder(reminder: PlannedReminder): PlannedReminder {
  return { ...reminder, id: `${reminder.id}_last`, body: LAST_REMINDER_BODY };
}

/** Returns the one-shot notifications to keep pending, soonest first, in the device's time zone. */
export function planReminders(input: ReminderInput): PlannedReminder[] {
  const reminders: PlannedReminder[] = [];
  for (const occurrence of generateOccurrences(input)) {
    if (!isSchedulable(occurrence, input.now)) continue;
    const id = formatReminderId(occurrence, input.accountId);
    const reminder = { id, ...occurrence, ...REMINDER_TEXTS[occurrence.kind] };
    if (reminders.length === MAX_REMINDER_COUNT - 1)
      return [...reminders, toLastReminder(reminder)];
    reminders.push(reminder);
  }
  return reminders;
}
