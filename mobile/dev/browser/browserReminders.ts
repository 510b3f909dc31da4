import type { Reminders } from '../../src/services/reminders/Reminders.ts';

export function createBrowserReminders(): Reminders {
  return { cancelReminders: async () => {} };
}
