import { describe, expect, it } from 'vitest';
import { createPlannedExercise, createWorkoutPlan } from '../../../test/factories.ts';
import { addDays, findNewestPlan, formatWorkoutTitle, getPlanProgress } from '../../index.ts';

describe('getPlanProgress', () => {
  const plan = createWorkoutPlan({ weeks: 2 });
  const exercises = [createPlannedExercise({ day: 1 }), createPlannedExercise({ day: 2 })];

  it.each([
    [[], { currentWeek: 1, nextDay: { day: 1 }, doneCount: 0, totalCount: 4 }],
    [[1], { currentWeek: 1, nextDay: { day: 2 }, doneCount: 1 }],
    [[2], { currentWeek: 1, nextDay: { day: 1 }, doneCount: 1 }],
    [[1, 2], { currentWeek: 2, nextDay: { day: 1 }, doneCount: 2 }],
    [[1, 1, 1], { currentWeek: 1, nextDay: { day: 2 }, doneCount: 2 }],
    [[1, 2, 1, 2], { currentWeek: 2, nextDay: null, doneCount: 4 }],
  ])('after the days %j, a month apart', (days, expectedProgress) => {
    const workouts = days.map((day, index) => ({
      day,
      sessionDate: addDays('2027-01-04', index * 30),
    }));

    expect(getPlanProgress({ plan, exercises, workouts })).toMatchObject(expectedProgress);
  });

  it('returns null before the exercises have synced', () => {
    expect(getPlanProgress({ plan, exercises: [], workouts: [] })).toBeNull();
  });
});

it('findNewestPlan selects by createdAt, then by id, in any order', () => {
  const plans = [
    createWorkoutPlan({ id: 'c', createdAt: '2027-01-01T00:00:00.000Z' }),
    createWorkoutPlan({ id: 'b' }),
    createWorkoutPlan({ id: 'a' }),
  ];

  expect([findNewestPlan(plans).id, findNewestPlan(plans.toReversed()).id]).toEqual(['b', 'b']);
});

it.each([
  [1, ['barbell_squat', 'push_up'], 'Full body A'],
  [2, ['barbell_squat', 'glute_bridge', 'dead_bug'], 'Lower body B'],
  [6, ['push_up', 'dumbbell_curl'], 'Upper body F'],
])('formatWorkoutTitle names day %d of %j', (day, exerciseIds, expectedTitle) => {
  const exercises = exerciseIds.map((exerciseId) => ({ exerciseId }));

  expect(formatWorkoutTitle(day, exercises)).toBe(expectedTitle);
});
