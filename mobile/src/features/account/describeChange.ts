import {
  formatDayLabel,
  formatDose,
  getLocalDate,
  getSymptomLabel,
  type LocalDate,
  type RecordChange,
  type RecordFields,
  type RecordType,
} from '@evenstep/core';
import { findRecord } from '../../db/records.ts';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';

interface ChangeDescription {
  title: string;
  dateText: string | null;
  /** Null for a deletion, and for a record that the user does not enter. */
  editorPath: string | null;
}

const RECORD_NAMES: Record<RecordType, string> = {
  profile: 'Profile',
  medication: 'Medication',
  doseSchedule: 'Dose schedule',
  doseLevel: 'Dose change',
  doseLog: 'Dose',
  weightEntry: 'Weight',
  symptom: 'Side effect',
  meal: 'Meal',
  foodItem: 'Food',
  workoutPlan: 'Workout plan',
  plannedExercise: 'Exercise',
  setLog: 'Workout set',
  healthDaily: 'Health data',
  milestone: 'Milestone',
  reportLog: 'Report dates',
};

function findWorkoutPath(database: Database, setLog: RecordFields<'setLog'>): string | undefined {
  const exercise = findRecord(database, 'plannedExercise', setLog.plannedExerciseId);
  if (!exercise) return undefined;
  return `/workout/session?planId=${exercise.planId}&day=${exercise.day}&sessionDate=${setLog.sessionDate}`;
}

function getRecordDetails(
  database: Database,
  { type, id, fields }: RecordChange,
): {
  detail?: string;
  date?: LocalDate;
  editorPath?: string;
} {
  if (!fields) return { detail: 'deleted' };
  switch (type) {
    case 'profile':
      return { editorPath: '/profile' };
    case 'medication':
      return { detail: fields.name, editorPath: `/treatment/medication?id=${id}` };
    case 'doseSchedule':
      return { date: fields.startDate, editorPath: `/treatment/schedule?id=${id}` };
    case 'doseLevel':
      return {
        detail: formatDose(fields.amountMg),
        date: fields.startDate,
        editorPath: `/treatment/dose?id=${id}`,
      };
    case 'doseLog':
      return {
        detail: formatDose(fields.amountMg),
        date: getLocalDate(fields.takenAt, fields.utcOffsetMinutes),
        editorPath: `/log/dose?id=${id}`,
      };
    case 'weightEntry':
      return { date: fields.date, editorPath: `/log/weight?id=${id}` };
    case 'symptom':
      return {
        detail: getSymptomLabel(fields),
        date: getLocalDate(fields.occurredAt, fields.utcOffsetMinutes),
        editorPath: `/log/symptom?id=${id}`,
      };
    case 'meal':
      return {
        date: getLocalDate(fields.eatenAt, fields.utcOffsetMinutes),
        editorPath: `/meal?id=${id}`,
      };
    case 'foodItem':
      return { detail: fields.name, editorPath: `/meal?id=${fields.mealId}` };
    case 'workoutPlan':
    case 'plannedExercise':
      return { detail: fields.name, editorPath: '/workouts' };
    case 'setLog':
      return { date: fields.sessionDate, editorPath: findWorkoutPath(database, fields) };
    case 'healthDaily':
      return { date: fields.date };
    case 'milestone':
    case 'reportLog':
      return {};
  }
}

export function describeChange(
  database: Database,
  change: RecordChange,
  today: LocalDate,
): ChangeDescription {
  const { detail, date, editorPath = null } = getRecordDetails(database, change);
  const recordName = RECORD_NAMES[change.type];
  return {
    title: detail ? `${recordName}: ${detail}` : recordName,
    dateText: date ? formatDayLabel(date, today) : null,
    editorPath,
  };
}
