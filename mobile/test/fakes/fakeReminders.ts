import type { PlannedReminder } from '@evenstep/core';
import type {
  ReminderPermission,
  ReminderResponse,
} from '../../src/services/reminders/Reminders.ts';

export function createFakeReminders() {
  const pendingReminders = new Map<string, PlannedReminder>();
  const deliveredIds = new Set<string>();
  const listeners = new Set<(response: ReminderResponse) => void>();
  let lastResponse: ReminderResponse | null = null;

  const reminders = {
    pendingReminders,
    deliveredIds,
    permission: { status: 'granted', allowsExactAlarms: true } as ReminderPermission,
    /** The status after the user answers the system prompt. */
    promptResult: 'granted' as ReminderPermission['status'],

    getPermission: async () => ({ ...reminders.permission }),
    requestPermission: jest.fn(async () => {
      reminders.permission.status = reminders.promptResult;
    }),
    async requestExactAlarms() {
      reminders.permission.allowsExactAlarms = true;
    },
    openSettings: jest.fn(async () => {}),
    scheduleReminder: jest.fn(async (reminder: PlannedReminder) => {
      pendingReminders.set(reminder.id, reminder);
    }),
    listPendingIds: async () => [...pendingReminders.keys()],
    listDeliveredIds: async () => [...deliveredIds],
    async cancelReminders(ids?: string[]) {
      if (!ids) lastResponse = null;
      for (const id of ids ?? [...pendingReminders.keys(), ...deliveredIds]) {
        pendingReminders.delete(id);
        deliveredIds.delete(id);
      }
    },
    /** Replays the last response to every new listener, which is the system's worst case. */
    addResponseListener(listener: (response: ReminderResponse) => void) {
      listeners.add(listener);
      if (lastResponse) listener(lastResponse);
      return () => void listeners.delete(listener);
    },

    listPendingTimes: () => [...pendingReminders.values()].map(({ fireAt }) => fireAt).sort(),
    /** Moves the soonest pending reminder to the notification centre, and returns its id. */
    deliverNextReminder() {
      const [{ id }] = [...pendingReminders.values()].sort((first, second) =>
        first.fireAt.localeCompare(second.fireAt),
      );
      pendingReminders.delete(id);
      deliveredIds.add(id);
      return id;
    },
    emitResponse(response: ReminderResponse) {
      lastResponse = response;
      for (const listener of listeners) listener(response);
    },
  };
  return reminders;
}
