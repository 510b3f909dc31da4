import { defineExercises } from './Exercise.ts';

export const HIP_EXERCISES = defineExercises('hips', [
  {
    id: 'hip_hinge',
    name: 'Standing hip hinge',
    equipment: [],
    isGentle: true,
    instruction: 'With soft knees and a long back, push your hips behind you, then stand tall.',
  },
  {
    id: 'side_leg_raise',
    name: 'Side leg raise',
    equipment: [],
    isGentle: true,
    instruction: 'Hold a counter and lift one leg out to the side. Count reps for each leg.',
  },
  {
    id: 'standing_kickback',
    name: 'Standing leg kickback',
    equipment: [],
    isGentle: true,
    instruction: 'Hold a counter and lift one straight leg behind you. Count reps for each leg.',
  },
  {
    id: 'glute_bridge',
    name: 'Glute bridge',
    equipment: [],
    isOnFloor: true,
    instruction: 'Lie on your back with knees bent. Lift your hips, pause, and lower.',
  },
  {
    id: 'band_side_step',
    name: 'Band side step',
    equipment: ['resistance_bands'],
    isGentle: true,
    instruction: 'With a band above your knees, step sideways. Count steps in each direction.',
  },
  {
    id: 'dumbbell_romanian_deadlift',
    name: 'Dumbbell Romanian deadlift',
    equipment: ['dumbbells'],
    instruction: 'Push your hips back and slide the weights just past your knees, then stand.',
  },
  {
    id: 'kettlebell_deadlift',
    name: 'Kettlebell deadlift',
    equipment: ['kettlebell'],
    instruction: 'With the kettlebell between your feet, keep your back long and stand up with it.',
  },
  {
    id: 'barbell_deadlift',
    name: 'Barbell deadlift',
    equipment: ['barbell'],
    instruction: 'Keep the bar near your legs and your back flat. Push the floor away to stand.',
  },
  {
    id: 'barbell_hip_thrust',
    name: 'Barbell hip thrust',
    equipment: ['barbell', 'bench'],
    isOnFloor: true,
    instruction:
      'With your shoulders on the bench and the bar across your hips, lift your hips level.',
  },
]);
