import type { Equipment } from '../records/index.ts';
import { ABDOMINAL_EXERCISES } from './exercises/abdominals.ts';
import { ARM_EXERCISES } from './exercises/arms.ts';
import { BACK_EXERCISES } from './exercises/back.ts';
import { CHEST_EXERCISES } from './exercises/chest.ts';
import type { Exercise } from './exercises/Exercise.ts';
import { HIP_EXERCISES } from './exercises/hips.ts';
import { LEG_EXERCISES } from './exercises/legs.ts';
import { SHOULDER_EXERCISES } from './exercises/shoulders.ts';

const EXERCISES = [
  ...LEG_EXERCISES,
  ...HIP_EXERCISES,
  ...CHEST_EXERCISES,
  ...BACK_EXERCISES,
  ...SHOULDER_EXERCISES,
  ...ARM_EXERCISES,
  ...ABDOMINAL_EXERCISES,
];

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns null for an unknown id, as in a plan synced from a newer version of the app. */
export function findExercise(exerciseId: string): Exercise | null {
  return EXERCISES_BY_ID.get(exerciseId) ?? null;
}

export function listAvailableExercises(equipment: readonly Equipment[]): Exercise[] {
  return EXERCISES.filter((exercise) =>
    exercise.equipment.every((item) => equipment.includes(item)),
  );
}
