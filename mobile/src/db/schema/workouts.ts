import type { WorkoutPlan } from '@evenstep/core';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, RECORD_COLUMNS } from './recordTable.ts';

export const workoutPlans = sqliteTable(
  'workout_plans',
  {
    ...RECORD_COLUMNS,
    name: text().notNull(),
    createdAt: text().notNull(),
    weeks: integer().notNull(),
    daysPerWeek: integer().notNull(),
    status: text().$type<WorkoutPlan['status']>().notNull(),
  },
  (table) => [createUnsyncedIndex('workout_plans', table)],
);

export const plannedExercises = sqliteTable(
  'planned_exercises',
  {
    ...RECORD_COLUMNS,
    planId: text().notNull(),
    day: integer().notNull(),
    exerciseIndex: integer().notNull(),
    exerciseId: text().notNull(),
    name: text().notNull(),
    sets: integer().notNull(),
    repMin: integer().notNull(),
    repMax: integer().notNull(),
    targetWeightKg: real().notNull(),
  },
  (table) => [
    createUnsyncedIndex('planned_exercises', table),
    index('planned_exercises_plan_id').on(table.planId),
  ],
);

export const setLogs = sqliteTable(
  'set_logs',
  {
    ...RECORD_COLUMNS,
    plannedExerciseId: text().notNull(),
    sessionDate: text().notNull(),
    setIndex: integer().notNull(),
    reps: integer().notNull(),
    weightKg: real().notNull(),
  },
  (table) => [
    createUnsyncedIndex('set_logs', table),
    index('set_logs_exercise_date').on(table.plannedExerciseId, table.sessionDate),
    index('set_logs_session_date').on(table.sessionDate),
  ],
);
