import type { PlannedExercise, SetLog, UnitSystem } from '../records/index.ts';
import { findExercise } from './exerciseCatalog.ts';
import type { PlanDraft } from './planDraft.ts';
import type { PlanProgress } from './planProgress.ts';
import { calculateNextTargetWeight, getBaseWeight } from './progressiveOverload.ts';
import { roundAdjustedWeight, roundStartingWeight } from './weightRounding.ts';

export interface ExerciseTarget {
  plannedExercise: PlannedExercise;
  /** The weight for the next workout. */
  weightKg: number;
  /** The sets of the exercise's latest workout; empty before the first one. */
  lastSets: SetLog[];
}

function groupBySession(setLogs: SetLog[]): SetLog[][] {
  const sessionDates = [...new Set(setLogs.map(({ sessionDate }) => sessionDate))].sort();
  return sessionDates.map((date) =>
    setLogs
      .filter(({ sessionDate }) => sessionDate === date)
      .sort((first, second) => first.setIndex - second.setIndex),
  );
}

/** Returns the target that follows `setLogs` for each exercise. */
export function listExerciseTargets(input: {
  exercises: PlannedExercise[];
  setLogs: SetLog[];
  unitSystem: UnitSystem;
}): ExerciseTarget[] {
  return input.exercises.map((plannedExercise) => {
    const sessions = groupBySession(
      input.setLogs.filter(({ plannedExerciseId }) => plannedExerciseId === plannedExercise.id),
    );
    const isArmIsolation = findExercise(plannedExercise.exerciseId)?.isArmIsolation ?? false;
    const exactKg = calculateNextTargetWeight({
      plannedExercise: { ...plannedExercise, isArmIsolation },
      sessions,
    });
    const lastSets = sessions.at(-1) ?? [];
    const weightKg =
      lastSets.length === 0
        ? roundStartingWeight(exactKg, input.unitSystem)
        : roundAdjustedWeight(exactKg, getBaseWeight(lastSets), input.unitSystem);
    return { plannedExercise, weightKg, lastSets };
  });
}

/** Returns a copy of a plan that starts at the weights that the user has reached. */
export function createRepeatDraft(input: {
  progress: PlanProgress;
  setLogs: SetLog[];
  unitSystem: UnitSystem;
}): PlanDraft {
  const { progress, setLogs, unitSystem } = input;
  return {
    name: progress.plan.name,
    weeks: progress.plan.weeks,
    days: progress.days.map(({ exercises }) => ({
      exercises: listExerciseTargets({ exercises, setLogs, unitSystem }).map(
        ({ plannedExercise, weightKg }) => ({ ...plannedExercise, targetWeightKg: weightKg }),
      ),
    })),
  };
}
