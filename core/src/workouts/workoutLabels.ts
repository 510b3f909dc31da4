import { formatCount } from '../numbers/index.ts';
import type { PlannedExercise, SetLog, UnitSystem } from '../records/index.ts';
import { WEIGHT_UNITS } from '../weight/index.ts';
import { findExercise } from './exerciseCatalog.ts';
import type { MuscleGroup } from './exercises/Exercise.ts';
import { getBaseWeight } from './progressiveOverload.ts';
import { toLiftedWeight } from './weightRounding.ts';

type RepRange = Pick<PlannedExercise, 'repMin' | 'repMax'>;
type SetResult = Pick<SetLog, 'reps' | 'weightKg'>;

const DAY_LETTERS = 'ABCDEF';

const BODY_REGION_LABELS: Record<MuscleGroup, string | null> = {
  legs: 'Lower body',
  hips: 'Lower body',
  chest: 'Upper body',
  back: 'Upper body',
  shoulders: 'Upper body',
  arms: 'Upper body',
  abdominals: null,
};

/** Returns `Full body A` or `Upper body B`. */
export function formatWorkoutTitle(day: number, exercises: { exerciseId: string }[]): string {
  const regions = exercises.flatMap(({ exerciseId }) => {
    const exercise = findExercise(exerciseId);
    return (exercise && BODY_REGION_LABELS[exercise.muscleGroup]) ?? [];
  });
  return `${new Set(regions).size === 1 ? regions[0] : 'Full body'} ${DAY_LETTERS[day - 1]}`;
}

/** Returns `40 kg`, `11.25 kg` or `25 lb`. */
function formatLiftedWeight(weightKg: number, unitSystem: UnitSystem): string {
  return `${toLiftedWeight(weightKg, unitSystem)} ${WEIGHT_UNITS[unitSystem]}`;
}

export function formatRepRange({ repMin, repMax }: RepRange): string {
  return repMin === repMax ? String(repMin) : `${repMin}–${repMax}`;
}

function appendWeight(text: string, weightKg: number, unitSystem: UnitSystem): string {
  return weightKg > 0 ? `${text} at ${formatLiftedWeight(weightKg, unitSystem)}` : text;
}

/** Returns `3 × 8–10 at 40 kg`, or `3 × 8–10` without a weight. */
export function formatExerciseTarget(
  exercise: RepRange & { sets: number },
  weightKg: number,
  unitSystem: UnitSystem,
): string {
  return appendWeight(`${exercise.sets} × ${formatRepRange(exercise)}`, weightKg, unitSystem);
}

/** Returns `10, 9 reps at 40 kg`, or `10 at 40 kg, 9 at 35 kg` when the weights differ. */
export function formatSetResults(sets: SetResult[], unitSystem: UnitSystem): string {
  const firstWeightKg = sets[0]?.weightKg ?? 0;
  return sets.every(({ weightKg }) => weightKg === firstWeightKg)
    ? appendWeight(`${sets.map(({ reps }) => reps).join(', ')} reps`, firstWeightKg, unitSystem)
    : sets.map(({ reps, weightKg }) => appendWeight(String(reps), weightKg, unitSystem)).join(', ');
}

/** Returns `Up 2.5 kg` or `Down 4 kg` from the lightest of `lastSets`, or null for no change. */
export function formatTargetChange(
  target: { weightKg: number; lastSets: SetResult[] },
  unitSystem: UnitSystem,
): string | null {
  if (target.lastSets.length === 0) return null;
  const changeKg = target.weightKg - getBaseWeight(target.lastSets);
  if (changeKg === 0) return null;
  return `${changeKg > 0 ? 'Up' : 'Down'} ${formatLiftedWeight(Math.abs(changeKg), unitSystem)}`;
}

/** Returns `8 weeks · 2 days a week`. */
export function formatPlanLength(weekCount: number, daysPerWeek: number): string {
  return `${formatCount(weekCount, 'week')} · ${formatCount(daysPerWeek, 'day')} a week`;
}
