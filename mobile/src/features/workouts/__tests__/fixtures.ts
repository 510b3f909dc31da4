import {
  createMilestone,
  createPlannedExercise,
  createSetLog,
  createWorkoutPlan,
  enterText,
  renderApp,
} from '../../../../test/index.ts';

/** Day 1 is squats of 3 × 8-10 at 40 kg, and day 2 is wall push-ups. */
const PLAN_RECORDS = {
  workoutPlan: [createWorkoutPlan({ createdAt: '2026-12-01T09:00:00.000Z' })],
  plannedExercise: [
    createPlannedExercise({ id: 'exercise-1' }),
    createPlannedExercise({
      id: 'exercise-2',
      day: 2,
      exerciseId: 'wall_push_up',
      name: 'Wall push-up',
      targetWeightKg: 0,
    }),
  ],
  milestone: [createMilestone({ kind: 'first_workout' })],
};

export function renderPlan({ records = {}, ...options } = {}) {
  return renderApp({ route: '/workouts', records: { ...PLAN_RECORDS, ...records }, ...options });
}

export function createSquatLogs(sessionDate, repCounts) {
  return repCounts.map((reps, setIndex) => createSetLog({ sessionDate, setIndex, reps }));
}

export async function enterSquatReps(...repTexts) {
  for (const [index, text] of repTexts.entries())
    await enterText(`Barbell squat, set ${index + 1}, reps`, text);
}
