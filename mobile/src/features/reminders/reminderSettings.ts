import { defineSetting } from '../../db/settings.ts';
import type { ReminderPermission } from '../../services/reminders/Reminders.ts';

export const remindersEnabledSetting = defineSetting('areRemindersEnabled', true);

/** The system permission as last read, or null before the first read. */
export const reminderPermissionSetting = defineSetting<ReminderPermission | null>(
  'reminderPermission',
  null,
);

/** The most recent reminders whose "Log dose" action has run. */
export const handledReminderIdsSetting = defineSetting<string[]>('handledReminderIds', []);
