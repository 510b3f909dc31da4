import type { Reminders } from '../../src/services/reminders/Reminders.ts';

export function createFakeReminders(): Reminders {
  return { cancelReminders: async () => {} };
}
