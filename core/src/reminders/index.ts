export * from './planReminders.ts';
export * from './reminderTime.ts';
