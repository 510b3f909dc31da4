import type { HrvMethod, MilestoneKind, SymptomType, WeightSource } from '@evenstep/core';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, RECORD_COLUMNS } from './recordTable.ts';

export const weightEntries = sqliteTable(
  'weight_entries',
  {
    ...RECORD_COLUMNS,
    date: text().notNull(),
    weightKg: real().notNull(),
    source: text().$type<WeightSource>().notNull(),
  },
  (table) => [
    createUnsyncedIndex('weight_entries', table),
    index('weight_entries_date').on(table.date),
  ],
);

export const symptoms = sqliteTable(
  'symptoms',
  {
    ...RECORD_COLUMNS,
    type: text().$type<SymptomType>().notNull(),
    customText: text(),
    severity: integer().notNull(),
    occurredAt: text().notNull(),
    utcOffsetMinutes: integer().notNull(),
    note: text(),
  },
  (table) => [
    createUnsyncedIndex('symptoms', table),
    index('symptoms_occurred_at').on(table.occurredAt),
  ],
);

export const healthDailies = sqliteTable(
  'health_dailies',
  {
    ...RECORD_COLUMNS,
    date: text().notNull(),
    steps: integer(),
    sleepMinutes: integer(),
    hrvMs: real(),
    hrvMethod: text().$type<HrvMethod>(),
    restingHr: integer(),
  },
  (table) => [
    createUnsyncedIndex('health_dailies', table),
    index('health_dailies_date').on(table.date),
  ],
);

export const milestones = sqliteTable('milestones', {
  ...RECORD_COLUMNS,
  kind: text().$type<MilestoneKind>().notNull(),
  achievedAt: text().notNull(),
  shown: integer({ mode: 'boolean' }).notNull(),
});

export const reportLogs = sqliteTable(
  'report_logs',
  {
    ...RECORD_COLUMNS,
    createdAt: text().notNull(),
    startDate: text().notNull(),
    endDate: text().notNull(),
  },
  (table) => [createUnsyncedIndex('report_logs', table)],
);
