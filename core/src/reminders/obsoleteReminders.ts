import { getDeviceDate } from '../dates/index.ts';
import { getNextDoseDate } from '../doses/index.ts';
import { isSchedulable, type PlannedReminder, type ReminderInput } from './planReminders.ts';
import { parseReminderId, type ReminderOccurrence } from './reminderId.ts';

interface ObsoleteReminderInput extends ReminderInput {
  plan: readonly PlannedReminder[];
  pendingIds: readonly string[];
  deliveredIds: readonly string[];
}

/** Returns the pending ids that left `plan`, and the delivered ids whose dose is no longer due. */
export function listObsoleteReminderIds(input: ObsoleteReminderInput): string[] {
  const { accountId, now } = input;
  const plannedIds = new Set(input.plan.map(({ id }) => id));
  const nextDoseDate = getNextDoseDate({ ...input, today: getDeviceDate(now) });

  function findDueOccurrence(id: string): ReminderOccurrence | null {
    const occurrence = parseReminderId(id, accountId);
    return occurrence?.doseDate === nextDoseDate ? occurrence : null;
  }

  // An inexact Android alarm stays pending for an hour or more after its time has left the plan.
  function isAwaitingDelivery(id: string): boolean {
    const occurrence = findDueOccurrence(id);
    return occurrence !== null && !isSchedulable(occurrence, now);
  }

  return [
    ...input.pendingIds.filter((id) => !plannedIds.has(id) && !isAwaitingDelivery(id)),
    ...input.deliveredIds.filter((id) => !findDueOccurrence(id)),
  ];
}
