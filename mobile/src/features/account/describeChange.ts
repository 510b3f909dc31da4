import {
  formatDayLabel,
  formatDose,
  getLocalDate,
  getSymptomLabel,
  type LocalDate,
  type RecordChange,
  type RecordType,
} from '@evenstep/core';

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

function getRecordDetails({ type, id, fields }: RecordChange): {
  detail?: string;
  date?: LocalDate;
  editorPath?: string;
} {
  if (!fields) return { detail: 'deleted' };
  switch (type) {
    case 'profile':
      return { editorPath: '/profile' };
    case 'medication':
      return { detail: fields.name, editorPath: '/medication' };
    case 'doseSchedule':
      return { date: fields.startDate, editorPath: '/medication' };
    case 'doseLevel':
      return {
        detail: formatDose(fields.amountMg),
        date: fields.startDate,
        editorPath: '/medication',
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
      return { date: fields.sessionDate, editorPath: '/workouts' };
    case 'healthDaily':
      return { date: fields.date };
    case 'milestone':
    case 'reportLog':
      return {};
  }
}

export function describeChange(change: RecordChange, today: LocalDate): ChangeDescription {
  const { detail, date, editorPath = null } = getRecordDetails(change);
  const recordName = RECORD_NAMES[change.type];
  return {
    title: detail ? `${recordName}: ${detail}` : recordName,
    dateText: date ? formatDayLabel(date, today) : null,
    editorPath,
  };
}
