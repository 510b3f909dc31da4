import { addDays, type Instant, type LocalDate } from '../dates/index.ts';

export type ReminderKind = 'dose' | 'followUp';

export interface ReminderOccurrence {
  kind: ReminderKind;
  doseDate: LocalDate;
  fireAt: Instant;
}

/** The system reports a notification by its id alone, so the id encodes `occurrence`. */
export function formatReminderId(occurrence: ReminderOccurrence, accountId: string): string {
  const { doseDate, kind, fireAt } = occurrence;
  return [accountId, doseDate, kind, Date.parse(fireAt)].join('_');
}

/** Returns null unless `id` was formatted for `accountId`. Ignores a suffix. */
export function parseReminderId(id: string, accountId: string): ReminderOccurrence | null {
  const [ownerId, doseDate, kind, fireAtMs] = id.split('_');
  if (ownerId !== accountId || !doseDate || (kind !== 'dose' && kind !== 'followUp')) return null;
  return { kind, doseDate, fireAt: new Date(Number(fireAtMs)).toISOString() };
}

/** Returns the date on which the reminder appears. */
export function getReminderDate({ kind, doseDate }: ReminderOccurrence): LocalDate {
  return kind === 'followUp' ? addDays(doseDate, 1) : doseDate;
}
