import type { Equipment } from '../records/index.ts';
import { findExercise } from './exerciseCatalog.ts';
import type { PlanDraft } from './planDraft.ts';

interface BeginnerRoutine extends PlanDraft {
  id: 'home' | 'dumbbells' | 'gym';
  description: string;
  equipment: Equipment[];
}

function defineDay(startWeightsKg: Record<string, number>): PlanDraft['days'][number] {
  return {
    exercises: Object.entries(startWeightsKg).map(([exerciseId, targetWeightKg]) => {
      const exercise = findExercise(exerciseId);
      if (!exercise) throw new Error(`exerciseId "${exerciseId}" is not in the catalog`);
      return { exerciseId, name: exercise.name, sets: 2, repMin: 8, repMax: 12, targetWeightKg };
    }),
  };
}

export const BEGINNER_ROUTINES: BeginnerRoutine[] = [
  {
    id: 'home',
    name: 'Home, no equipment',
    description: 'Gentle moves with a chair and a wall',
    equipment: [],
    weeks: 6,
    days: [
      defineDay({
        chair_stand: 0,
        wall_push_up: 0,
        shoulder_blade_squeeze: 0,
        side_leg_raise: 0,
        seated_knee_lift: 0,
      }),
      defineDay({
        hip_hinge: 0,
        wall_slide: 0,
        standing_kickback: 0,
        calf_raise: 0,
        standing_cross_crunch: 0,
      }),
      defineDay({
        chair_stand: 0,
        counter_push_up: 0,
        hip_hinge: 0,
        shoulder_blade_squeeze: 0,
        seated_knee_lift: 0,
      }),
    ],
  },
  {
    id: 'dumbbells',
    name: 'Home with dumbbells',
    description: 'Light weights, all standing or seated',
    equipment: ['dumbbells'],
    weeks: 8,
    days: [
      defineDay({
        goblet_squat: 5,
        counter_push_up: 0,
        one_arm_dumbbell_row: 5,
        dumbbell_curl: 2.5,
        seated_knee_lift: 0,
      }),
      defineDay({
        dumbbell_romanian_deadlift: 5,
        dumbbell_shoulder_press: 2.5,
        chair_stand: 0,
        bent_over_dumbbell_row: 2.5,
        triceps_kickback: 1.25,
      }),
    ],
  },
  {
    id: 'gym',
    name: 'Gym basics',
    description: 'Machines that guide each movement',
    equipment: ['machines'],
    weeks: 8,
    days: [
      defineDay({
        leg_press: 20,
        machine_chest_press: 10,
        seated_row: 15,
        seated_leg_curl: 10,
        seated_knee_lift: 0,
      }),
      defineDay({
        leg_extension: 10,
        lat_pulldown: 15,
        machine_shoulder_press: 5,
        hip_hinge: 0,
        cable_pushdown: 5,
      }),
    ],
  },
];
