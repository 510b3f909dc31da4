import type { Reminders } from './Reminders.ts';

export function createNativeReminders(): Reminders {
  return { cancelReminders: async () => {} };
}
