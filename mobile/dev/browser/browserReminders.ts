import type { ReminderPermission, Reminders } from '../../src/services/reminders/Reminders.ts';

const STORAGE_KEY = 'reminderPermission';

function readPermission(): ReminderPermission {
  const overrides = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  return { status: 'granted', allowsExactAlarms: true, ...overrides };
}

async function updatePermission(fields: Partial<ReminderPermission>): Promise<void> {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readPermission(), ...fields }));
}

/** Delivers nothing. Set `localStorage.reminderPermission` to preview another permission state. */
export function createBrowserReminders(): Reminders {
  return {
    getPermission: async () => readPermission(),
    requestPermission: () => updatePermission({ status: 'granted' }),
    requestExactAlarms: () => updatePermission({ allowsExactAlarms: true }),
    openSettings: () => updatePermission({ status: 'granted' }),
    scheduleReminder: async () => {},
    listPendingIds: async () => [],
    listDeliveredIds: async () => [],
    cancelReminders: async () => {},
    addResponseListener: () => () => {},
  };
}
