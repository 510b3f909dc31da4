import type { LocalDate } from '../dates/index.ts';
import type { PlannedExercise, WorkoutPlan } from '../records/index.ts';
import { formatWorkoutTitle } from './workoutLabels.ts';

export interface PlanDay {
  planId: string;
  day: number;
  title: string;
  exercises: PlannedExercise[];
  /** The dates on which the day was done. Index 0 is week 1. */
  sessionDates: LocalDate[];
}

export interface PlanProgress {
  plan: WorkoutPlan;
  days: PlanDay[];
  /** The first week that has a workout left, from 1; the last week when the plan is complete. */
  currentWeek: number;
  /** Null when the plan is complete. */
  nextDay: PlanDay | null;
  doneCount: number;
  totalCount: number;
}

/** Two offline phones can each leave an active plan. Both then select the newest. */
export function findNewestPlan(plans: WorkoutPlan[]): WorkoutPlan | null {
  const getSortKey = ({ createdAt, id }: WorkoutPlan): string => createdAt + id;
  return (
    [...plans].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1))[0] ?? null
  );
}

/**
 * A plan advances by workouts done, not by the calendar, so a week of nausea skips nothing.
 * Returns null while a sync has delivered `plan` but none of its exercises.
 */
export function getPlanProgress(input: {
  plan: WorkoutPlan;
  /** Sorted by `day`, then `exerciseIndex`. */
  exercises: PlannedExercise[];
  workouts: { day: number; sessionDate: LocalDate }[];
}): PlanProgress | null {
  const { plan, workouts } = input;
  const days = [...new Set(input.exercises.map(({ day }) => day))].map((day) => {
    const exercises = input.exercises.filter((exercise) => exercise.day === day);
    const sessionDates = workouts
      .filter((workout) => workout.day === day)
      .map(({ sessionDate }) => sessionDate)
      .sort();
    const title = formatWorkoutTitle(day, exercises);
    return { planId: plan.id, day, title, exercises, sessionDates };
  });
  if (days.length === 0) return null;

  const doneCounts = days.map(({ sessionDates }) => Math.min(sessionDates.length, plan.weeks));
  const currentWeek = Math.min(Math.min(...doneCounts) + 1, plan.weeks);
  return {
    plan,
    days,
    currentWeek,
    nextDay: days.find(({ sessionDates }) => sessionDates.length < currentWeek) ?? null,
    doneCount: doneCounts.reduce((sum, count) => sum + count, 0),
    totalCount: plan.weeks * days.length,
  };
}
