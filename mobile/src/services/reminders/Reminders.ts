import type { PlannedReminder } from '@evenstep/core';

export interface ReminderPermission {
  /** `requestable` can show the system prompt; `blocked` changes only in the system settings. */
  status: 'granted' | 'requestable' | 'blocked';
  /** False when Android may deliver a reminder late. */
  allowsExactAlarms: boolean;
}

export interface ReminderResponse {
  reminderId: string;
  action: 'open' | 'logDose';
}

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<void>;
  /** Opens Android's "Alarms & reminders" screen, and resolves when the user returns. */
  requestExactAlarms(): Promise<void>;
  openSettings(): Promise<void>;
  /** Replaces a pending reminder that has the same id. */
  scheduleReminder(reminder: PlannedReminder): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Lists the reminders that are in the notification centre. */
  listDeliveredIds(): Promise<string[]>;
  /** Removes pending and delivered reminders: those in `ids`, or all of them. */
  cancelReminders(ids?: string[]): Promise<void>;
  /**
   * Also reports the response that launched the app. The system can report a response more than
   * once. Returns the function that removes `listener`.
   */
  addResponseListener(listener: (response: ReminderResponse) => void): () => void;
}
