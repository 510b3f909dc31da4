import {
  BEGINNER_ROUTINES,
  calculateNextTargetWeight,
  findExercise,
  type DraftExercise,
} from '@evenstep/core';
import type { SampleHistory } from './sampleHistory.ts';

function addSetLogs(
  history: SampleHistory,
  exercise: DraftExercise & { id: string },
  days: number[],
): void {
  const isArmIsolation = findExercise(exercise.exerciseId)?.isArmIsolation ?? false;
  const sessions: { reps: number; weightKg: number }[][] = [];
  for (const day of days) {
    const weightKg = calculateNextTargetWeight({
      plannedExercise: { ...exercise, isArmIsolation },
      sessions,
    });
    // The reps climb to repMax over three workouts.
    const reps = exercise.repMax - 2 + (sessions.length % 3);
    const sets = Array.from({ length: exercise.sets }, (_, setIndex) => ({
      setIndex,
      reps,
      weightKg,
    }));
    for (const set of sets) {
      history.addRecord('setLog', {
        ...set,
        plannedExerciseId: exercise.id,
        sessionDate: history.getDate(day),
      });
    }
    sessions.push(sets);
  }
}

/** Starts the dumbbell routine on `startDay`, with a workout on that day and twice in each week. */
export function addWorkoutPlan(
  history: SampleHistory,
  { startDay, workoutCount }: { startDay: number; workoutCount: number },
): void {
  const routine = BEGINNER_ROUTINES.find(({ id }) => id === 'dumbbells');
  if (!routine) throw new Error('Expected BEGINNER_ROUTINES to have the id "dumbbells"');

  for (const plan of history.records.workoutPlan) plan.status = 'archived';
  const planId = history.addRecord('workoutPlan', {
    name: routine.name,
    createdAt: history.getInstant(startDay, '00:00'),
    weeks: routine.weeks,
    daysPerWeek: routine.days.length,
    status: 'active',
  });

  const workoutDays = Array.from(
    { length: workoutCount },
    (_, index) => startDay + Math.floor(index * 3.5),
  );
  for (const [dayIndex, { exercises }] of routine.days.entries()) {
    const days = workoutDays.filter((_, index) => index % routine.days.length === dayIndex);
    for (const [exerciseIndex, exercise] of exercises.entries()) {
      const id = history.addRecord('plannedExercise', {
        ...exercise,
        planId,
        day: dayIndex + 1,
        exerciseIndex,
      });
      addSetLogs(history, { ...exercise, id }, days);
    }
  }
}
