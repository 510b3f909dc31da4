import type {
  Equipment,
  FitnessLevel,
  InjectionSite,
  Sex,
  UnitSystem,
  WorkoutLocation,
} from '@evenstep/core';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { RECORD_COLUMNS } from './recordTable.ts';

export const profiles = sqliteTable('profiles', {
  ...RECORD_COLUMNS,
  displayName: text(),
  birthYear: integer(),
  sex: text().$type<Sex>(),
  heightCm: real(),
  startWeightKg: real(),
  startWeightDate: text(),
  goalWeightKg: real(),
  unitSystem: text().$type<UnitSystem>().notNull(),
  fitnessLevel: text().$type<FitnessLevel>(),
  equipment: text({ mode: 'json' }).$type<Equipment[]>(),
  location: text().$type<WorkoutLocation>(),
  proteinTargetG: real(),
  calorieTargetKcal: real(),
  enabledSites: text({ mode: 'json' }).$type<InjectionSite[]>().notNull(),
});
