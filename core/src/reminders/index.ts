export * from './obsoleteReminders.ts';
export { MAX_REMINDER_COUNT, planReminders, type PlannedReminder } from './planReminders.ts';
export { getReminderDate, parseReminderId, type ReminderOccurrence } from './reminderId.ts';
export * from './reminderTime.ts';
