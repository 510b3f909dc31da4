import { listObsoleteReminderIds, planReminders, type PlannedReminder } from '@evenstep/core';
import { shallow } from 'zustand/shallow';
import { doseLoggingQuery } from '../../db/treatment.ts';
import type { ReminderPermission } from '../../services/reminders/Reminders.ts';
import type { Services } from '../../services/Services.ts';
import type { AccountSession } from '../session/accountSession.ts';
import { remindersEnabledSetting } from './reminderSettings.ts';

/**
 * Returns the function that makes the system's pending list equal to the plan. Runs never overlap,
 * and the requests made during one run share the next.
 */
export function createReminderReconciler(
  { reminders, crashReporter, getNow }: Services,
  { accountId, database, signal }: AccountSession,
): () => void {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let previousPermission: ReminderPermission | null = null;

  async function scheduleReminders(plan: PlannedReminder[]): Promise<void> {
    for (const reminder of plan) {
      if (signal.aborted) return;
      await reminders.scheduleReminder(reminder).catch(crashReporter.recordError);
      // Sign-out may have cancelled everything before this call completed.
      if (signal.aborted) await reminders.cancelReminders([reminder.id]);
    }
  }

  async function reconcileReminders(): Promise<void> {
    isRunQueued = false;
    const [permission, pendingIds, deliveredIds] = await Promise.all([
      reminders.getPermission(),
      reminders.listPendingIds(),
      reminders.listDeliveredIds(),
    ]);
    if (signal.aborted) return;

    if (!remindersEnabledSetting.loadResult(database)) {
      return reminders.cancelReminders([...pendingIds, ...deliveredIds]);
    }

    const input = { ...doseLoggingQuery.loadResult(database), accountId, now: getNow() };
    const plan = planReminders(input);
    await reminders
      .cancelReminders(listObsoleteReminderIds({ ...input, plan, pendingIds, deliveredIds }))
      .catch(crashReporter.recordError);

    // Android still lists the alarms that a force stop cleared, and an alarm stays inexact until it
    // is scheduled again. The first run and a permission change therefore schedule the whole plan.
    const currentIds = shallow(permission, previousPermission) ? pendingIds : [];
    previousPermission = permission;
    if (permission.status !== 'granted') return;
    await scheduleReminders(plan.filter(({ id }) => !currentIds.includes(id)));
  }

  return () => {
    if (isRunQueued) return;
    isRunQueued = true;
    lastRun = lastRun.then(reconcileReminders).catch(crashReporter.recordError);
  };
}
