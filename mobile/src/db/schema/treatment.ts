import type {
  DoseChangeReason,
  InjectionSite,
  MedicationForm,
  PauseReason,
  ScheduleType,
} from '@evenstep/core';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, RECORD_COLUMNS } from './recordTable.ts';

export const medications = sqliteTable(
  'medications',
  {
    ...RECORD_COLUMNS,
    name: text().notNull(),
    productId: text(),
    form: text().$type<MedicationForm>().notNull(),
    reminderTime: text().notNull(),
  },
  (table) => [createUnsyncedIndex('medications', table)],
);

export const doseSchedules = sqliteTable(
  'dose_schedules',
  {
    ...RECORD_COLUMNS,
    medicationId: text().notNull(),
    scheduleType: text().$type<ScheduleType>().notNull(),
    doseWeekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    intervalDays: integer(),
    startDate: text().notNull(),
    endDate: text(),
    pauseReason: text().$type<PauseReason>(),
  },
  (table) => [createUnsyncedIndex('dose_schedules', table)],
);

export const doseLevels = sqliteTable(
  'dose_levels',
  {
    ...RECORD_COLUMNS,
    medicationId: text().notNull(),
    amountMg: real().notNull(),
    startDate: text().notNull(),
    changeReason: text().$type<DoseChangeReason>(),
    note: text(),
  },
  (table) => [createUnsyncedIndex('dose_levels', table)],
);

export const doseLogs = sqliteTable(
  'dose_logs',
  {
    ...RECORD_COLUMNS,
    medicationId: text().notNull(),
    takenAt: text().notNull(),
    utcOffsetMinutes: integer().notNull(),
    amountMg: real().notNull(),
    site: text().$type<InjectionSite>(),
    note: text(),
  },
  (table) => [
    createUnsyncedIndex('dose_logs', table),
    index('dose_logs_taken_at').on(table.takenAt),
    index('dose_logs_site').on(table.site, table.takenAt),
  ],
);
