import {
  findNewestPlan,
  getPlanProgress,
  listExerciseTargets,
  type PlannedExercise,
  type SetLog,
} from '@evenstep/core';
import { listPlannedExercises } from '../../db/plannedExercises.ts';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { listRecords } from '../../db/records.ts';
import {
  findLatestSessionDate,
  listAllWorkouts,
  listPlanDaySetLogs,
  listPlanWorkouts,
} from '../../db/setLogs.ts';
import { listActivePlans } from '../../db/workoutPlans.ts';

interface PlanDayRecords {
  exercises: PlannedExercise[];
  setLogs: SetLog[];
}

const WORKOUT_SOURCES = ['workoutPlan', 'plannedExercise', 'setLog'] as const;

export const planProgressQuery = defineQuery(WORKOUT_SOURCES, (database) => {
  const plan = findNewestPlan(listActivePlans(database));
  if (!plan) return null;
  return getPlanProgress({
    plan,
    exercises: listPlannedExercises(database, plan.id),
    workouts: listPlanWorkouts(database, plan.id),
  });
});

export const planDayQuery = defineQuery(
  ['plannedExercise', 'setLog'],
  (database, planId: string, day: number): PlanDayRecords => ({
    exercises: listPlannedExercises(database, planId).filter((exercise) => exercise.day === day),
    setLogs: listPlanDaySetLogs(database, planId, day),
  }),
);

export const exerciseTargetsQuery = defineQuery(
  [...planDayQuery.sources, 'profile'],
  (database, planId: string, day: number) =>
    listExerciseTargets({
      ...planDayQuery.loadResult(database, planId, day),
      unitSystem: getProfile(database).unitSystem,
    }),
);

export const latestWorkoutDateQuery = defineQuery(['setLog'], findLatestSessionDate);

export const workoutHistoryQuery = defineQuery(WORKOUT_SOURCES, (database) => {
  const planNames = new Map(listRecords(database, 'workoutPlan').map(({ id, name }) => [id, name]));
  return listAllWorkouts(database).map((workout) => ({
    ...workout,
    planName: planNames.get(workout.planId) ?? 'Workout',
  }));
});
