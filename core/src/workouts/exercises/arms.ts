import { defineExercises } from './Exercise.ts';

export const ARM_EXERCISES = defineExercises('arms', [
  {
    id: 'dumbbell_curl',
    name: 'Dumbbell curl',
    equipment: ['dumbbells'],
    isGentle: true,
    instruction: 'Keep your elbows at your sides and curl the weights up, palms facing you.',
  },
  {
    id: 'hammer_curl',
    name: 'Hammer curl',
    equipment: ['dumbbells'],
    isGentle: true,
    instruction: 'Curl the weights up with your palms facing each other.',
  },
  {
    id: 'triceps_kickback',
    name: 'Triceps kickback',
    equipment: ['dumbbells'],
    isGentle: true,
    instruction: 'Lean on a counter and straighten your arm behind you. Count reps for each arm.',
  },
  {
    id: 'band_curl',
    name: 'Band curl',
    equipment: ['resistance_bands'],
    isGentle: true,
    instruction: 'Stand on the band and curl your hands toward your shoulders.',
  },
  {
    id: 'cable_pushdown',
    name: 'Cable triceps pushdown',
    equipment: ['machines'],
    isGentle: true,
    instruction:
      'Keep your elbows at your sides and push the handle down until your arms are straight.',
  },
]);
