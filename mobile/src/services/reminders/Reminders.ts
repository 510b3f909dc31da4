export interface Reminders {
  cancelReminders(): Promise<void>;
}
